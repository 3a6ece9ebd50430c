import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useServices } from '@/providers/services-provider';

/** Checked again on each return to the foreground. */
export function useHasTimeZoneChanged(): boolean {
  const { timeZone } = useServices();
  return useSyncExternalStore(focusManager.subscribe, timeZone.hasChanged);
}
