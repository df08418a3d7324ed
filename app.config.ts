import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_VARIANTS = ['development', 'preview', 'production'];
const APPLICATION_ID = 'app.plumbline.toolkit';
const BACKGROUND_COLOR = '#0a0a0a';

const CAMERA_USAGE =
  'Plumbline uses the camera to read meters and nameplates. Photos stay on this device.';
const MICROPHONE_USAGE =
  'Plumbline uses the microphone to measure sound level and frequency. No audio is saved.';
const MOTION_USAGE = 'Plumbline reads the barometer to show air pressure and changes in height.';
const PHOTOS_USAGE =
  'Plumbline reads meters and nameplates from the photo you choose. Photos stay on this device.';

const ADMOB_APP_ID_PATTERN = /^ca-app-pub-\d{16}~\d{10}$/;
const ADMOB_UNIT_ID_PATTERN = /^ca-app-pub-\d{16}\/\d{10}$/;

// The ads SDK crashes at launch on a malformed app id, such as an ad unit id in its place.
const STORE_ID_PATTERNS = {
  ADMOB_ANDROID_APP_ID: ADMOB_APP_ID_PATTERN,
  ADMOB_IOS_APP_ID: ADMOB_APP_ID_PATTERN,
  ADMOB_ANDROID_BANNER_ID: ADMOB_UNIT_ID_PATTERN,
  ADMOB_IOS_BANNER_ID: ADMOB_UNIT_ID_PATTERN,
  REMOVE_ADS_PRODUCT_ID: /^[a-z0-9][a-z0-9_.]*$/,
};

type StoreIds = Record<keyof typeof STORE_ID_PATTERNS, string>;

const readProductionStoreIds = (environment: NodeJS.ProcessEnv): StoreIds => {
  const problems = Object.entries(STORE_ID_PATTERNS).flatMap(([name, pattern]) => {
    const value = environment[name];
    if (!value) return `${name} is not set`;
    return pattern.test(value) ? [] : `${name} must match ${pattern}, received "${value}"`;
  });
  if (problems.length > 0) {
    throw new Error(`Invalid environment for APP_VARIANT=production: ${problems.join('; ')}`);
  }
  return environment as NodeJS.ProcessEnv & StoreIds;
};

// Read on demand, so that a production build does not depend on dev/.
const readSampleStoreIds = (): StoreIds =>
  JSON.parse(readFileSync(path.join(__dirname, 'dev/sampleStoreIds.json'), 'utf8'));

const variant = process.env.APP_VARIANT ?? 'development';
if (!APP_VARIANTS.includes(variant)) {
  throw new RangeError(
    `APP_VARIANT must be one of ${APP_VARIANTS.join(', ')}, received "${variant}"`,
  );
}

const storeIds =
  variant === 'production' ? readProductionStoreIds(process.env) : readSampleStoreIds();

// A development client installs beside the store app, so sample data never mixes with real data.
const applicationId = variant === 'development' ? `${APPLICATION_ID}.dev` : APPLICATION_ID;

const config: ExpoConfig = {
  name: 'Plumbline',
  slug: 'plumbline',
  description: 'Engineering field toolkit',
  version,
  scheme: 'plumbline',
  icon: './assets/icon.png',
  // iPads, and Android 16 tablets, ignore this. Older Android tablets are unlocked at launch.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  updates: { enabled: false },
  experiments: { typedRoutes: false },
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      // The ads and text recognition SDKs declare what they collect in manifests of their own.
      NSPrivacyCollectedDataTypes: [],
      // The union of the reasons that React Native and the Expo modules declare.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
          NSPrivacyAccessedAPITypeReasons: ['0A2A.1', '3B52.1', 'C617.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
          NSPrivacyAccessedAPITypeReasons: ['85F4.1', 'E174.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
        },
      ],
    },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Without it, Android 12 and later deliver about 5 sensor events a second.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: [
      'android.permission.ACCESS_ADSERVICES_AD_ID',
      'android.permission.ACCESS_ADSERVICES_ATTRIBUTION',
      'android.permission.ACCESS_ADSERVICES_TOPICS',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  plugins: [
    'expo-router',
    'expo-iap',
    ['expo-dev-client', { addGeneratedScheme: variant === 'development' }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-sensors', { motionPermission: MOTION_USAGE }],
    // All three write the microphone key, and `false` in any one removes it for the whole app.
    ['expo-audio', { microphonePermission: MICROPHONE_USAGE, enableBackgroundPlayback: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USAGE,
        microphonePermission: MICROPHONE_USAGE,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_USAGE,
        microphonePermission: MICROPHONE_USAGE,
        photosPermission: PHOTOS_USAGE,
      },
    ],
    [
      'react-native-google-mobile-ads',
      {
        androidAppId: storeIds.ADMOB_ANDROID_APP_ID,
        iosAppId: storeIds.ADMOB_IOS_APP_ID,
        delayAppMeasurementInit: true,
      },
    ],
    './plugins/withoutAndroidBackup',
    './plugins/withoutMlKitMetrics',
    './plugins/withOptionalHardware',
  ],
  extra: {
    bannerUnitIds: { android: storeIds.ADMOB_ANDROID_BANNER_ID, ios: storeIds.ADMOB_IOS_BANNER_ID },
    removeAdsProductId: storeIds.REMOVE_ADS_PRODUCT_ID,
  },
};

export default config;
