import { useEffect, useEffectEvent } from 'react';

import { api, CACHE_TAGS, CASE_DEPENDENT_TAGS } from '@/api/api';
import type { UserEvent } from '@/api/generated';
import { useAppDispatch } from '@/store/hooks';

import { POLLING_INTERVAL_MS, useSocket } from './useSocket';

/**
 * Keeps the API cache current from `WS /events`, or by polling while that socket is down.
 * The socket reconnects on foreground and when the network returns, which refetches everything.
 */
export function useUserEvents(onNotificationsPending: () => void): void {
  const dispatch = useAppDispatch();

  function synchronizeAll() {
    dispatch(api.util.invalidateTags([...CACHE_TAGS]));
    onNotificationsPending();
  }

  const isPollingRequired = useSocket<UserEvent>('/events', ({ type, caseId }) => {
    switch (type) {
      case 'connected':
        synchronizeAll();
        break;
      case 'accountChanged':
        dispatch(api.util.invalidateTags(['Profile', 'Energy']));
        break;
      case 'caseChanged':
        dispatch(
          api.util.invalidateTags([
            ...CASE_DEPENDENT_TAGS,
            { type: 'Case', id: caseId ?? undefined },
          ]),
        );
        break;
      case 'notificationCreated':
        onNotificationsPending();
        break;
    }
  });

  const handlePollingTick = useEffectEvent(synchronizeAll);
  useEffect(() => {
    if (!isPollingRequired) return;
    const timer = setInterval(() => handlePollingTick(), POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPollingRequired]);
}
