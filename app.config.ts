import type { ExpoConfig } from 'expo/config';

import englishLocale from './assets/locales/en.json';
import packageJson from './package.json';

const APPLICATION_ID = 'app.mastlight.journal';
/** The stores require a higher number for each upload. */
const BUILD_NUMBER = 1;
const LANGUAGES = ['en', 'fr', 'de'];

const LIGHT_BACKGROUND = '#F5F5FA';
const DARK_BACKGROUND = '#0E0F1E';
const NOTIFICATION_TINT = '#D27E00';

/** Permissions that the template or a library declares for a feature that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Push messages and the install referrer, through expo-notifications.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, through expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const permissionText = englishLocale.ios;

const config: ExpoConfig = {
  name: 'Mastlight',
  slug: 'mastlight',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./assets/locales/${language}.json`])),
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    requireFullScreen: false,
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    // Without it, Android 14 delays a reminder by up to an hour.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
  },
  plugins: [
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-local-authentication', { faceIDPermission: permissionText.NSFaceIDUsageDescription }],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionText.NSCameraUsageDescription,
        // Never prompted for. App Store Connect requires the text because the module links PhotoKit.
        photosPermission: permissionText.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: NOTIFICATION_TINT,
        // The default adds the push entitlement.
        enableRemoteNotifications: false,
      },
    ],
    // No supported language is written from right to left, so the layout is never mirrored.
    ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    '@react-native-community/datetimepicker',
    './plugins/withAndroidCamera.ts',
    './plugins/withAndroidPrivacy.ts',
    './plugins/withIosSourceMap.ts',
  ],
};

export default config;
