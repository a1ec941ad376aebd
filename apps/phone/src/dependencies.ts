import type { ApiClientOptions } from '@music-discovery/contract';
import { createContext, use } from 'react';
import type { Analytics } from './features/analytics/analytics.ts';
import type { FileStorage } from './features/files/file-storage.ts';
import type { MediaPicker } from './features/files/media-picker.ts';
import type { AudioPlayer } from './features/playback/audio-player.ts';
import type { BurstDirectory } from './features/playback/burst-cache.ts';
import type { PushNotifications } from './features/push/push-notifications.ts';
import type { Sharing } from './features/sharing/sharing.ts';
import type { AuthBrowser } from './features/sign-in/auth-browser.ts';
import type { DeviceStatusStore } from './offline/device-status.ts';
import type { KeyValueStorage } from './offline/stored-value.ts';

/** The values that an entry point injects. Production, development and tests each supply their own. */
export interface Dependencies {
  /** The server's origin. */
  apiBaseUrl: string;
  /** Null in a build without a Mixpanel token. */
  analytics: Analytics | null;
  audioPlayer: AudioPlayer;
  authBrowser: AuthBrowser;
  createUuid: () => string;
  createWebSocket: (url: string) => WebSocket;
  deviceStatus: DeviceStatusStore;
  fetch: ApiClientOptions['fetch'];
  fileStorage: FileStorage;
  mediaPicker: MediaPicker;
  openBurstDirectory: (userId: string) => BurstDirectory;
  pushNotifications: PushNotifications;
  secureStorage: KeyValueStorage;
  sharing: Sharing;
  storage: KeyValueStorage;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies must be called inside DependenciesContext');
  return dependencies;
}
