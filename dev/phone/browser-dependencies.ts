import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Dependencies } from '../../apps/phone/src/dependencies.ts';
import { openBrowserBurstDirectory } from './browser-burst-directory.ts';
import { browserFileStorage } from './browser-file-storage.ts';
import { browserMediaPicker } from './browser-media-picker.ts';
import { browserSharing } from './browser-sharing.ts';

/** Replaces the adapters whose native modules have no browser implementation. */
export const browserDependencies = {
  fileStorage: browserFileStorage,
  mediaPicker: browserMediaPicker,
  openBurstDirectory: openBrowserBurstDirectory,
  secureStorage: AsyncStorage,
  sharing: browserSharing,
} satisfies Partial<Dependencies>;
