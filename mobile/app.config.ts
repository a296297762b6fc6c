import type { ExpoConfig } from 'expo/config';

// Expo loads this file alone, so it cannot import the theme.
const CANVAS = '#0B0F19';
const BLUE = '#1E3A8A';
const APP_ID = process.env.APP_ID ?? 'app.smarthome.installation';
const CAMERA = 'The camera scans device labels and photographs finished work.';

const config: ExpoConfig = {
  name: 'Smart Home Installation',
  slug: 'smart-home-installation',
  version: '0.1.0',
  scheme: 'smarthomeinstall',
  orientation: 'portrait',
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: CANVAS,
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BLUE },
    // Expo's template asks for these. WRITE_EXTERNAL_STORAGE stays: the camera needs it before Android 10.
    blockedPermissions: ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: BLUE }],
    ['expo-camera', { cameraPermission: CAMERA, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA,
        photosPermission: 'Photos that you choose are attached to the task for review.',
        microphonePermission: false,
      },
    ],
  ],
  experiments: { typedRoutes: true },
  extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '' },
};

export default config;
