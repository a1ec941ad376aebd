import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { DeviceStatus, DeviceStatusStore } from '../offline/device-status.ts';

export function createDeviceStatusStore(apiBaseUrl: string): DeviceStatusStore {
  const store = createStore<DeviceStatus>(() => ({
    isOnline: true,
    isForeground: AppState.currentState !== 'background',
  }));

  // The default check on iOS calls a Google host. Android reports its own, which needs no timer.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  // Both values are null until they are known.
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    store.setState({ isOnline: isConnected !== false && isInternetReachable !== false });
  });
  AppState.addEventListener('change', (appState) => {
    // iOS reports `inactive` under system dialogs, while the app is still visible.
    store.setState({ isForeground: appState !== 'background' });
    // A suspended iOS app receives no network changes.
    if (appState === 'active') void NetInfo.refresh();
  });
  return store;
}
