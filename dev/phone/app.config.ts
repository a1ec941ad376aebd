import type { ExpoConfig } from 'expo/config';
import appConfig from '../../apps/phone/app.config.ts';

const config: ExpoConfig = {
  ...appConfig,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: appConfig.icon },
};

export default config;
