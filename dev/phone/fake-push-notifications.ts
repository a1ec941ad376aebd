import { randomUUID } from 'expo-crypto';
import type { PushNotifications } from '../../apps/phone/src/features/push/push-notifications.ts';

const token = randomUUID();

/** For Expo Go and the browser, which receive no pushes. The dev server prints those for this token. */
export const fakePushNotifications: PushNotifications = {
  getPermission: () => Promise.resolve({ isGranted: true, canAskAgain: true }),
  requestPermission: () => Promise.resolve(),
  getPushToken: () => Promise.resolve({ platform: 'android', token }),
  addTapListener: () => () => {},
  setForegroundFilter: () => {},
  dismissNotifications: () => Promise.resolve(),
};
