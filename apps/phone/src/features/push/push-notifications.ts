import type { PushToken } from '@music-discovery/contract';

interface PushPermission {
  isGranted: boolean;
  /** False once only the system's settings can grant it. */
  canAskAgain: boolean;
}

/** The device's notification service. `data` is the custom data of a notification. */
export interface PushNotifications {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<void>;
  /** Can reject while the device is offline. */
  getPushToken: () => Promise<PushToken>;
  /** Reports each tap once, including one that launched the app. Returns a function that stops listening. */
  addTapListener: (listener: (data: unknown) => void) => () => void;
  /** Decides whether a notification that arrives in the foreground is shown. */
  setForegroundFilter: (shouldShow: (data: unknown) => boolean) => void;
  dismissNotifications: () => Promise<void>;
}
