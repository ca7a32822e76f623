// Expo compiles only this file; tsx compiles the TypeScript modules that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { development } from './environments/development';
import {
  blockedAndroidPermissions,
  usageDescriptions,
} from './environments/permissions';
import { production } from './environments/production';
import { staging } from './environments/staging';
import type {
  Environment,
  RuntimeSettings,
  Variant,
} from './environments/types';
import { version } from './package.json';
import { lightColors } from './src/theme/colors';

const ENVIRONMENTS: Record<Variant, Environment> = {
  development,
  staging,
  production,
};

const variant = (process.env.APP_VARIANT ?? 'development') as Variant;
const environment = ENVIRONMENTS[variant];
if (!environment) {
  throw new Error(
    `APP_VARIANT=${variant} is not one of ${Object.keys(ENVIRONMENTS).join(', ')}`,
  );
}
const apiUrl = process.env.API_URL || environment.defaultApiUrl;
if (!apiUrl || (!environment.defaultApiUrl && !apiUrl.startsWith('https://'))) {
  throw new Error(
    `API_URL must be an https:// address for APP_VARIANT=${variant}`,
  );
}

// Google's map view crashes the app when the manifest has no key.
if (
  process.env.EAS_BUILD_PLATFORM === 'android' &&
  !process.env.GOOGLE_MAPS_API_KEY
) {
  throw new Error('GOOGLE_MAPS_API_KEY is required for an Android build');
}

const settings: RuntimeSettings = {
  variant,
  apiUrl,
  sentryDsn: process.env.SENTRY_DSN,
  appleMerchantId: `merchant.${environment.applicationId}`,
};
const usage = usageDescriptions.en;

const config: ExpoConfig = {
  name: environment.appName.en,
  slug: 'anamel',
  scheme: environment.scheme,
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: settings,
  locales: Object.fromEntries(
    (['ar', 'en'] as const).map((language) => [
      language,
      {
        ios: {
          CFBundleDisplayName: environment.appName[language],
          ...usageDescriptions[language],
        },
        android: { app_name: environment.appName[language] },
      },
    ]),
  ),
  ios: {
    bundleIdentifier: environment.applicationId,
    infoPlist: {
      ...usage,
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: variant === 'development',
      },
      ITSAppUsesNonExemptEncryption: false,
    },
  },
  android: {
    package: environment.applicationId,
    allowBackup: false,
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.VIBRATE',
    ],
    blockedPermissions: blockedAndroidPermissions,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: lightColors.heroStart,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: lightColors.heroStart,
      },
    ],
    // The app sets its own direction, so the system's must not mirror it again.
    [
      'expo-localization',
      { supportsRTL: false, supportedLocales: ['ar', 'en'] },
    ],
    [
      'expo-secure-store',
      { faceIDPermission: false, configureAndroidBackup: false },
    ],
    ['expo-camera', { barcodeScannerEnabled: false }],
    [
      'expo-audio',
      { enableBackgroundPlayback: false, enableBackgroundRecording: false },
    ],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-media-library', { granularPermissions: [] }],
    [
      'expo-build-properties',
      {
        android: {
          extraMavenRepos: [
            '../../node_modules/@notifee/react-native/android/libs',
          ],
        },
      },
    ],
    [
      '@stripe/stripe-react-native',
      { merchantIdentifier: settings.appleMerchantId, enableGooglePay: true },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY },
    ],
    '@config-plugins/react-native-webrtc',
    '@react-native-community/datetimepicker',
    '@sentry/react-native',
    'expo-image-picker',
    'expo-speech-recognition',
    'expo-video',
  ],
};

export default config;
