import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/providers/services-provider';

/** Reports the phone's foreground and network state to TanStack Query's managers. */
export function useAppActivity(): void {
  const { networkState } = useServices();

  useEffect(() => {
    const setIsOnline = (isOnline: boolean): void => onlineManager.setOnline(isOnline);
    void networkState.getIsOnline().then(setIsOnline);
    return networkState.subscribe(setIsOnline);
  }, [networkState]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}

/** Calls `callback` on mount, on each return to the foreground and on each reconnection. */
export function useResumeEffect(callback: () => void): void {
  useEffect(() => {
    const handleChange = (isActive: boolean): void => {
      if (isActive) callback();
    };
    const cleanups = [focusManager.subscribe(handleChange), onlineManager.subscribe(handleChange)];
    callback();
    return () => cleanups.forEach((unsubscribe) => unsubscribe());
  }, [callback]);
}
