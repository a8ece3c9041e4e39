import type { BackgroundScheduler } from '@/services/types';

export class FakeBackgroundScheduler implements BackgroundScheduler {
  isRegistered = false;

  private task: (() => Promise<void>) | null = null;

  defineTask(task: () => Promise<void>): void {
    this.task = task;
  }

  register(): Promise<void> {
    this.isRegistered = true;
    return Promise.resolve();
  }

  unregister(): Promise<void> {
    this.isRegistered = false;
    return Promise.resolve();
  }

  /** Runs the task as the operating system would: only while it is registered. */
  async runTask(): Promise<void> {
    if (this.isRegistered) {
      await this.task?.();
    }
  }
}
