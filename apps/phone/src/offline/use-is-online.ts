import { useStore } from 'zustand';
import { useDependencies } from '../dependencies.ts';

export function useIsOnline(): boolean {
  return useStore(useDependencies().deviceStatus, (status) => status.isOnline);
}
