import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Dependencies } from '../dependencies.ts';
import { deviceAuthBrowser } from './device-auth-browser.ts';
import { deviceFileStorage } from './device-file-storage.ts';
import { deviceMediaPicker } from './device-media-picker.ts';
import { devicePushNotifications } from './device-push-notifications.ts';
import { deviceSharing } from './device-sharing.ts';
import { createDeviceStatusStore } from './device-status-store.ts';
import { createExpoAudioPlayer } from './expo-audio-player.ts';
import { openExpoBurstDirectory } from './expo-burst-directory.ts';

/** The dependencies that the production and development entry points share. */
export function createDeviceDependencies(apiBaseUrl: string): Omit<Dependencies, 'analytics'> {
  return {
    apiBaseUrl,
    audioPlayer: createExpoAudioPlayer(),
    authBrowser: deviceAuthBrowser,
    createUuid: randomUUID,
    createWebSocket: (url) => new WebSocket(url),
    deviceStatus: createDeviceStatusStore(apiBaseUrl),
    fetch: (url, init) => fetch(url, init),
    fileStorage: deviceFileStorage,
    mediaPicker: deviceMediaPicker,
    openBurstDirectory: openExpoBurstDirectory,
    pushNotifications: devicePushNotifications,
    secureStorage: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
    sharing: deviceSharing,
    storage: AsyncStorage,
  };
}
