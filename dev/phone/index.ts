import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { BackHandler, LogBox, Platform } from 'react-native';
import { createDeviceDependencies } from '../../apps/phone/src/adapters/device-dependencies.ts';
import { registerApp } from '../../apps/phone/src/register-app.tsx';
import { browserDependencies } from './browser-dependencies.ts';
import { applyNativeTextLayout } from './browser-text-layout.ts';
import { fakePushNotifications } from './fake-push-notifications.ts';

const isBrowser = Platform.OS === 'web';

// A phone cannot reach `localhost`, so the API is on the host that serves the bundle.
const apiHost = isBrowser ? location.hostname : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const apiPort = Number(process.env.EXPO_PUBLIC_API_PORT ?? 3000);

// expo-notifications warns on import that Expo Go receives no pushes. The fake replaces it there.
LogBox.ignoreLogs([/expo-notifications.*Expo Go/]);

// Expo Go on Android has no service for the lock screen, and expo-audio logs that for every track.
if (isRunningInExpoGo()) LogBox.ignoreLogs([/expo-audio playback service|lock screen (controls|metadata)/]);

// In a browser, a social sign-in returns to a pop-up window, which must pass its URL to the app's window.
maybeCompleteAuthSession();

if (isBrowser) applyNativeTextLayout();

// A browser has no Back button event. react-native-web's error for each listener would scroll the sign-in code away.
if (isBrowser) BackHandler.addEventListener = () => ({ remove: () => undefined });

registerApp({
  ...createDeviceDependencies(`http://${apiHost}:${apiPort}`),
  ...(isBrowser && browserDependencies),
  ...((isBrowser || isRunningInExpoGo()) && { pushNotifications: fakePushNotifications }),
  analytics: { recordEvent: (eventName, properties) => console.info('Analytics:', eventName, properties) },
});
