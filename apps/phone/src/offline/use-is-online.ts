import { useStore } from 'zustand';
import { useDependencies } from '../dependencies.ts';
import { isOnlineInForeground } from './device-status.ts';

export function useIsOnline(): boolean {
  return useStore(useDependencies().deviceStatus, (status) => status.isOnline);
}

export function useIsOnlineInForeground(): boolean {
  return useStore(useDependencies().deviceStatus, isOnlineInForeground);
}
