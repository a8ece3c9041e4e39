import { useAppDispatch } from '@/store/hooks';

import { deliverNotifications } from './deliverNotifications';

/** Returns a function that starts a delivery. What a failed one leaves, the next one presents. */
export function useNotificationDelivery(): () => void {
  const dispatch = useAppDispatch();

  return () => {
    dispatch(deliverNotifications()).catch(() => undefined);
  };
}
