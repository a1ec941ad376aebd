import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { DeviceStatus, DeviceStatusStore } from '../offline/device-status.ts';

export function createDeviceStatusStore(apiBaseUrl: string): DeviceStatusStore {
  const store = createStore<DeviceStatus>(() => ({
    isOnline: true,
    isForeground: AppState.currentState !== 'background',
  }));

  // NetInfo's default reachability check calls a Google host.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  // Both values are null until they are known.
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    store.setState({ isOnline: isConnected !== false && isInternetReachable !== false });
  });
  // iOS reports `inactive` under system dialogs, while the app is still visible.
  AppState.addEventListener('change', (appState) =>
    store.setState({ isForeground: appState !== 'background' }),
  );
  return store;
}
