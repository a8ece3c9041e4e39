import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { backgroundScheduler } from '../backgroundScheduler';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function defineTask(task) {
  backgroundScheduler.defineTask(task);
  const [name, executor] = jest.mocked(TaskManager.defineTask).mock.lastCall;
  return { name, executor };
}

test('reports success when the task resolves', async () => {
  const { executor } = defineTask(() => Promise.resolve());

  expect(await executor()).toBe(BackgroundTask.BackgroundTaskResult.Success);
});

test('reports failure when the task rejects', async () => {
  const { executor } = defineTask(() => Promise.reject(new Error('Network error')));

  expect(await executor()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});

test('registers the defined task with a 15-minute interval', async () => {
  const { name } = defineTask(jest.fn());

  await backgroundScheduler.register();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
});

test('unregisters the defined task', async () => {
  const { name } = defineTask(jest.fn());

  await backgroundScheduler.unregister();

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(name);
});
