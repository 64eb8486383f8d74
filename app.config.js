const APPLICATION_ID = 'app.loadbay.staff';
const LAUNCH_BACKGROUND_COLOR = '#0F131C';
const BRAND_COLOR = '#0066FF';
const CAMERA_PURPOSE = 'Loadbay uses the camera to scan barcodes and photograph deliveries.';

/** `imageDirectory` is relative to the Expo project root. */
export function createAppConfig(imageDirectory) {
  return {
    name: 'Loadbay',
    slug: 'loadbay',
    scheme: 'loadbay',
    version: '0.1.0',
    platforms: ['ios', 'android', 'web'],
    icon: `${imageDirectory}/icon.png`,
    userInterfaceStyle: 'automatic',
    backgroundColor: LAUNCH_BACKGROUND_COLOR,
    ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
    android: {
      package: APPLICATION_ID,
      // A restored backup would resend another device's outbox.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptive-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    web: {
      output: 'single',
      lang: 'en-GB',
      favicon: `${imageDirectory}/favicon.png`,
      themeColor: LAUNCH_BACKGROUND_COLOR,
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: `${imageDirectory}/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: LAUNCH_BACKGROUND_COLOR,
        },
      ],
      [
        'expo-camera',
        { cameraPermission: CAMERA_PURPOSE, microphonePermission: false, recordAudioAndroid: false },
      ],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Loadbay uses your location to confirm that you are at a delivery stop.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_PURPOSE,
          photosPermission: 'Loadbay uses the photo that you choose for a product or a delivery.',
          microphonePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-notifications', { icon: `${imageDirectory}/notification-icon.png`, color: BRAND_COLOR }],
      'expo-background-task',
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
    ],
    // A phone build needs an absolute API_URL. The web build defaults to the server that serves it.
    extra: {
      apiBaseUrl: process.env.API_URL || '/api',
      hasAndroidMapKey: Boolean(process.env.ANDROID_MAPS_API_KEY),
    },
  };
}

export default function createProductionConfig() {
  const config = createAppConfig('./assets/images');
  const { apiBaseUrl } = config.extra;
  if (!/^(https:\/)?\//.test(apiBaseUrl)) throw new Error(`API_URL ${apiBaseUrl} must start with https://`);
  config.ios.infoPlist = {
    ...config.ios.infoPlist,
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
  };
  return config;
}
