import { useEffect, useEffectEvent, useState } from 'react';

import { ReconnectingSocket } from '@/api/ReconnectingSocket';
import { getTokenManager } from '@/features/auth/session';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/store/hooks';

export const POLLING_INTERVAL_MS = 10_000;

/**
 * Keeps a socket to `path` open while the app is in the foreground and online.
 * Returns whether the caller must poll, which is while the socket should be open but is not.
 */
export function useSocket<Message>(path: string, onMessage: (message: Message) => void): boolean {
  const { apiUrl } = useServices();
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  const isEnabled = isForeground && !isOffline;
  const [isConnected, setIsConnected] = useState(false);

  const handleMessage = useEffectEvent((message: Message) => {
    setIsConnected(true);
    onMessage(message);
  });

  useEffect(() => {
    if (!isEnabled) return;
    const socket = new ReconnectingSocket<Message>({
      url: apiUrl.replace(/^http/, 'ws') + path,
      tokenManager: dispatch(getTokenManager()),
      onMessage: (message) => handleMessage(message),
      onDisconnect: () => setIsConnected(false),
    });
    socket.connect();
    return () => {
      socket.close();
      setIsConnected(false);
    };
  }, [apiUrl, path, dispatch, isEnabled]);

  return isEnabled && !isConnected;
}
