import { withAndroidManifest, withDangerousMod, withGradleProperties } from 'expo/config-plugins.js';

const APPLICATION_ID = 'app.loadbay.staff';
const LAUNCH_BACKGROUND_COLOR = '#0F131C';
const BRAND_COLOR = '#0066FF';
const CAMERA_PURPOSE = 'Loadbay uses the camera to scan barcodes and photograph products and deliveries.';

/** Before Android 10 (API 29), expo-image-picker does not open the camera without this permission. */
function withLegacyCameraStorage(config) {
  const name = 'android.permission.WRITE_EXTERNAL_STORAGE';
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== name),
      {
        $: { 'android:name': name, 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' },
      },
    ];
    return modConfig;
  });
}

/** A Bluetooth scanner that connects or sleeps changes `navigation`, for which Android restarts the activity. */
function withScannerConfigChanges(config) {
  return withAndroidManifest(config, (modConfig) => {
    const [{ activity: activities }] = modConfig.modResults.manifest.application;
    const { $: attributes } = activities.find(({ $ }) => $['android:name'] === '.MainActivity');
    const configChanges = new Set(attributes['android:configChanges'].split('|')).add('navigation');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });
}

/** Android's default of 6 MB would make a long outbox evict the offline cache. */
function withStorageSize(config) {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(config, (modConfig) => {
    const otherItems = modConfig.modResults.filter((item) => item.key !== key);
    return { ...modConfig, modResults: [...otherItems, { type: 'property', key, value: '64' }] };
  });
}

/** A dangerous mod runs only in `expo prebuild`, so the web build keeps its relative default. */
function withRequiredApiUrl(config, platform) {
  return withDangerousMod(config, [
    platform,
    (modConfig) => {
      if (config.extra.apiBaseUrl.startsWith('https://')) return modConfig;
      throw new Error('a phone build requires an absolute API_URL, such as https://loadbay.example.com/api');
    },
  ]);
}

/** `imageDirectory` is relative to the Expo project root. */
export function createAppConfig(imageDirectory) {
  return {
    name: 'Loadbay',
    slug: 'loadbay',
    scheme: 'loadbay',
    version: '0.3.1',
    platforms: ['ios', 'android', 'web'],
    icon: `${imageDirectory}/icon.png`,
    userInterfaceStyle: 'automatic',
    backgroundColor: LAUNCH_BACKGROUND_COLOR,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      infoPlist: {
        NSLocalNetworkUsageDescription: "Loadbay connects to your company's server on this network.",
      },
    },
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
          // App Store Connect rejects a build without this text, because expo-location links Core Motion.
          motionUsagePermission: 'Loadbay does not read your motion or fitness activity.',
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
      withLegacyCameraStorage,
      withScannerConfigChanges,
      withStorageSize,
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-notifications', { icon: `${imageDirectory}/notification-icon.png`, color: BRAND_COLOR }],
      'expo-background-task',
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
    ],
    extra: {
      apiBaseUrl: process.env.API_URL?.replace(/\/$/, '') || '/api',
      hasAndroidMapKey: Boolean(process.env.ANDROID_MAPS_API_KEY),
    },
  };
}

export default function createProductionConfig() {
  const config = createAppConfig('./assets/images');
  const { apiBaseUrl } = config.extra;
  if (!/^(https:\/\/.+)?\/api$/.test(apiBaseUrl))
    throw new Error(`API_URL ${apiBaseUrl} must start with https:// and end with /api`);
  config.plugins.push([withRequiredApiUrl, 'ios'], [withRequiredApiUrl, 'android']);
  config.ios.infoPlist = {
    ...config.ios.infoPlist,
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
  };
  return config;
}
