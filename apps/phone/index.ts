import { createDeviceDependencies } from './src/adapters/device-dependencies.ts';
import { createMixpanelAnalytics } from './src/adapters/mixpanel-analytics.ts';
import { registerApp } from './src/register-app.tsx';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error(`EXPO_PUBLIC_API_URL must be the server's origin, received ${apiUrl}`);
const mixpanelToken = process.env.EXPO_PUBLIC_MIXPANEL_TOKEN;

registerApp({
  ...createDeviceDependencies(new URL(apiUrl).origin),
  analytics: mixpanelToken
    ? createMixpanelAnalytics(mixpanelToken, process.env.EXPO_PUBLIC_MIXPANEL_URL)
    : null,
});
