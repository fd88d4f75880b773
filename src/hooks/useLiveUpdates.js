import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getPlatform } from '../services/platform';
import { startLiveUpdates } from '../store/liveUpdates';
import { queryClient } from '../store/queryClient';
import { useIsOnline } from './useServerData';

/** While mounted, refetches server data on realtime events, on reconnect and on foreground. */
export function useLiveUpdates() {
  const isOnline = useIsOnline();

  useEffect(() => {
    queryClient.mount();
    const unsubscribe = getPlatform().appState.subscribe((isForeground) =>
      focusManager.setFocused(isForeground),
    );
    return () => {
      unsubscribe();
      queryClient.unmount();
      focusManager.setFocused(undefined);
    };
  }, []);

  useEffect(() => (isOnline ? startLiveUpdates() : undefined), [isOnline]);
}
