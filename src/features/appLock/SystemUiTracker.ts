import type { Services } from '@/services/types';

/** Android's text share resolves when the chooser is requested, before it covers the app. */
const CHOOSER_LAUNCH_MS = 1500;

/** Knows whether system UI that the app opened, such as a share sheet or a prompt, is showing. */
export class SystemUiTracker {
  /** The services, with each call that opens system UI tracked. */
  readonly services: Services;

  private openCount = 0;
  private chooserDeadline = 0;

  constructor(services: Services) {
    const { shareSheet, deviceLock, notificationPresenter, adProvider, billing } = services;

    this.services = {
      ...services,
      shareSheet: {
        shareText: (message) => {
          this.chooserDeadline = Date.now() + CHOOSER_LAUNCH_MS;
          return this.trackCall(shareSheet.shareText(message));
        },
        shareImage: (uri) => this.trackCall(shareSheet.shareImage(uri)),
        shareJsonFile: (name, contents) => this.trackCall(shareSheet.shareJsonFile(name, contents)),
      },
      deviceLock: {
        isAvailable: () => deviceLock.isAvailable(),
        authenticate: (message) => this.trackCall(deviceLock.authenticate(message)),
        setAppSwitcherProtection: (isEnabled) => deviceLock.setAppSwitcherProtection(isEnabled),
      },
      notificationPresenter: {
        getPermission: () => notificationPresenter.getPermission(),
        requestPermission: () => this.trackCall(notificationPresenter.requestPermission()),
        present: (notification) => notificationPresenter.present(notification),
        dismissAll: () => notificationPresenter.dismissAll(),
        subscribeToTaps: (listener) => notificationPresenter.subscribeToTaps(listener),
      },
      adProvider: adProvider && { showRewarded: () => this.trackCall(adProvider.showRewarded()) },
      billing: billing && {
        getPrice: (productId) => billing.getPrice(productId),
        listUnfinishedTransactions: () => billing.listUnfinishedTransactions(),
        finishTransaction: (id) => billing.finishTransaction(id),
        buy: (productId) => this.trackCall(billing.buy(productId)),
      },
    };
  }

  isOpen(): boolean {
    return this.openCount > 0 || Date.now() < this.chooserDeadline;
  }

  private trackCall<Result>(call: Promise<Result>): Promise<Result> {
    this.openCount += 1;
    return call.finally(() => {
      this.openCount -= 1;
    });
  }
}
