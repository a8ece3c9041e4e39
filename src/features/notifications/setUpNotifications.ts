import type { Services } from '@/services/types';
import type { AppStore } from '@/store/createStore';
import { linkOpened } from '@/store/sessionSlice';

import { deliverNotifications } from './deliverNotifications';

/**
 * Connects the background task and notification taps to the store, outside React because a
 * background launch renders no component. Returns a function that disconnects them.
 */
export function setUpNotifications(
  store: AppStore,
  { backgroundScheduler, notificationPresenter }: Services,
): () => void {
  let wasSignedIn: boolean | undefined;

  function handleSessionChange() {
    const isSignedIn = store.getState().session.userId !== null;
    if (isSignedIn === wasSignedIn) return;
    wasSignedIn = isSignedIn;
    // A failure costs only background delivery, and each launch tries again.
    void Promise.allSettled(
      isSignedIn
        ? [backgroundScheduler.register()]
        : [backgroundScheduler.unregister(), notificationPresenter.dismissAll()],
    );
  }

  backgroundScheduler.defineTask(() => store.dispatch(deliverNotifications()));
  handleSessionChange();
  const unsubscribeFromStore = store.subscribe(handleSessionChange);
  const unsubscribeFromTaps = notificationPresenter.subscribeToTaps((caseId) => {
    store.dispatch(linkOpened({ type: 'case', caseId }));
  });

  return () => {
    unsubscribeFromStore();
    unsubscribeFromTaps();
  };
}
