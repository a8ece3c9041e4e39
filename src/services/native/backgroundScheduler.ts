import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundScheduler } from '../types';

const TASK_NAME = 'deliver-notifications';
/** Android's lower limit. Both systems treat it as a minimum, not a schedule. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundScheduler: BackgroundScheduler = {
  defineTask(task) {
    TaskManager.defineTask(TASK_NAME, async () => {
      try {
        await task();
        return BackgroundTask.BackgroundTaskResult.Success;
      } catch {
        return BackgroundTask.BackgroundTaskResult.Failed;
      }
    });
  },
  register: () =>
    BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
