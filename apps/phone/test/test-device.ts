import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { FakeAudioPlayer } from './fake-audio-player.ts';
import { FakeAuthBrowser } from './fake-auth-browser.ts';
import { FakeMediaPicker } from './fake-media-picker.ts';
import { FakeNetwork } from './fake-network.ts';
import { FakePushNotifications } from './fake-push-notifications.ts';
import { FakeSharing } from './fake-sharing.ts';
import { InMemoryBurstDirectory } from './in-memory-burst-directory.ts';
import { InMemoryFileStorage } from './in-memory-file-storage.ts';
import { createInMemoryStorage } from './in-memory-storage.ts';
import { serverUrl } from './test-server.ts';

/** The app's `Dependencies` as fakes, plus `network` and `burstDirectory`. Its storage outlives a restart of the app. */
export function createTestDevice() {
  const deviceStatus = createStore(() => ({ isOnline: true, isForeground: true }));
  const network = new FakeNetwork(deviceStatus);
  const fileStorage = new InMemoryFileStorage(network.fetch);
  const burstDirectory = new InMemoryBurstDirectory(network.downloadBytes);
  return {
    apiBaseUrl: serverUrl,
    analytics: { recordEvent: jest.fn() },
    audioPlayer: new FakeAudioPlayer(),
    burstDirectory,
    authBrowser: new FakeAuthBrowser(),
    createUuid: randomUUID,
    createWebSocket: network.createWebSocket,
    deviceStatus,
    fetch: network.fetch,
    fileStorage,
    mediaPicker: new FakeMediaPicker(fileStorage),
    network,
    openBurstDirectory: () => burstDirectory,
    pushNotifications: new FakePushNotifications(),
    secureStorage: createInMemoryStorage(),
    sharing: new FakeSharing(network.downloadBytes),
    storage: createInMemoryStorage(),
  };
}
