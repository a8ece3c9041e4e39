import type {
  CaseNotification,
  NotificationPermission,
  NotificationPresenter,
} from '@/services/types';

import type { FakeSettings } from './FakeSettings';

export class FakeNotificationPresenter implements NotificationPresenter {
  /** The simulated notification centre, oldest first. */
  presentedNotifications: CaseNotification[] = [];
  permissionPromptCount = 0;
  onPresent?: (notification: CaseNotification) => void;

  private readonly tapListeners = new Set<(caseId: string) => void>();
  private launchCaseId: string | null = null;

  constructor(private readonly settings: FakeSettings) {}

  getPermission(): Promise<NotificationPermission> {
    return Promise.resolve(this.settings.values.notificationPermission);
  }

  requestPermission(): Promise<NotificationPermission> {
    const { notificationPermission, permissionPromptOutcome } = this.settings.values;
    if (notificationPermission === 'undetermined') {
      this.permissionPromptCount += 1;
      this.settings.update({ notificationPermission: permissionPromptOutcome });
    }
    return this.getPermission();
  }

  present(notification: CaseNotification): Promise<void> {
    if (this.settings.values.notificationPermission === 'granted') {
      this.presentedNotifications.push(notification);
      this.onPresent?.(notification);
    }
    return Promise.resolve();
  }

  dismissAll(): Promise<void> {
    this.presentedNotifications = [];
    return Promise.resolve();
  }

  subscribeToTaps(listener: (caseId: string) => void): () => void {
    this.tapListeners.add(listener);
    if (this.launchCaseId !== null) {
      this.tapNotification(this.launchCaseId);
    }
    return () => {
      this.tapListeners.delete(listener);
    };
  }

  /** A tap with no subscriber is kept for the next one, like the tap that launches the app. */
  tapNotification(caseId: string): void {
    this.launchCaseId = this.tapListeners.size === 0 ? caseId : null;
    this.tapListeners.forEach((listener) => {
      listener(caseId);
    });
  }
}
