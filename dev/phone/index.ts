import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDeviceDependencies } from '../../apps/phone/src/adapters/device-dependencies.ts';
import { registerApp } from '../../apps/phone/src/register-app.tsx';
import { browserDependencies } from './browser-dependencies.ts';

const isBrowser = Platform.OS === 'web';

// A phone cannot reach `localhost`, so the API is on the host that serves the bundle.
const apiHost = isBrowser ? location.hostname : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const apiPort = Number(process.env.EXPO_PUBLIC_API_PORT ?? 3000);

registerApp({
  ...createDeviceDependencies(`http://${apiHost}:${apiPort}`),
  ...(isBrowser && browserDependencies),
  analytics: { recordEvent: (eventName, properties) => console.info('Analytics:', eventName, properties) },
});
