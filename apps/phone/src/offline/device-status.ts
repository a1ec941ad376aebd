import type { StoreApi } from 'zustand/vanilla';

export interface DeviceStatus {
  isOnline: boolean;
  isForeground: boolean;
}

export type DeviceStatusStore = StoreApi<DeviceStatus>;

export function isOnlineInForeground({ isOnline, isForeground }: DeviceStatus): boolean {
  return isOnline && isForeground;
}
