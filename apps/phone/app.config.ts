import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const applicationId = 'social.musicdiscovery.app';
const backgroundColor = '#0F0E0D';
const accentColor = '#FFDD33';

// Relative to the Expo project's root. This form is valid from both apps/phone and dev/phone.
const assetDirectory = '../../apps/phone/assets';

// Universal links work only over https, and release builds refuse http.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHost = apiUrl?.startsWith('https://') ? new URL(apiUrl).hostname : undefined;
if (process.env.EAS_BUILD_PROFILE === 'production' && linkHost === undefined) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https URL in a store build, received ${apiUrl}`);
}

const config: ExpoConfig = {
  name: 'Music Discovery',
  slug: 'music-discovery-social',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  scheme: 'musicdiscovery',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor,
  primaryColor: accentColor,
  icon: `${assetDirectory}/icon.png`,
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: applicationId,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    // The share sheet's Save Video action needs this text.
    infoPlist: { NSPhotoLibraryAddUsageDescription: 'Save the video of a song to your photos.' },
  },
  android: {
    package: applicationId,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: `${assetDirectory}/adaptive-icon.png`,
      monochromeImage: `${assetDirectory}/monochrome-icon.png`,
      backgroundColor,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: ['/t/', '/u/'].map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
          },
        ]
      : undefined,
  },
  plugins: [
    'expo-router',
    'expo-asset',
    'expo-font',
    'expo-image',
    'expo-web-browser',
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo for your profile or for the cover of a track.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: `${assetDirectory}/notification-icon.png`, color: accentColor }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: `${assetDirectory}/splash-icon.png`, imageWidth: 120, backgroundColor }],
  ],
};

// The app is in English. Android would otherwise mirror it, seek bars included, for a right-to-left system language.
export default withAndroidManifest(config, (manifestConfig) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
  application.$['android:supportsRtl'] = 'false';
  return manifestConfig;
});
