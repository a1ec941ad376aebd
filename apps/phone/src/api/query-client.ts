import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { DeviceStatus } from '../offline/device-status.ts';

export function createQueryClient(): QueryClient {
  // With `always`, a request made offline fails at once, so a screen shows cached data or its error state.
  // Nothing is garbage-collected, because a list of ids needs its tracks after their rows unmount.
  const sharedOptions = { networkMode: 'always', retry: false, gcTime: Infinity } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...sharedOptions, refetchOnReconnect: true },
      mutations: sharedOptions,
    },
  });
}

/** Makes the queries on screen refetch when the phone reconnects or the app returns to the foreground. */
export function reportDeviceStatusToQueries({ isOnline, isForeground }: DeviceStatus): void {
  onlineManager.setOnline(isOnline);
  focusManager.setFocused(isForeground);
}
