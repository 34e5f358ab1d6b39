import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'org.durus.app';
const GREEN = '#2E7D32';
/** Google Play takes an update only under a higher number: 1.1.0 is 10100. */
const VERSION_CODE = version.split('.').reduce((code, part) => code * 100 + parseInt(part, 10), 0);

/** Gradle merges these in from libraries under expo-notifications and expo-application. */
const MERGED_PERMISSIONS = [
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, which the app never sets.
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

const config: ExpoConfig = {
  name: 'الدروس العلمية',
  slug: 'islamic-scholarly-course',
  version,
  scheme: 'durus',
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Lets the Fajr alarm sound through a Focus, such as Sleep.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      CFBundleDevelopmentRegion: 'ar',
      // Otherwise iOS offers the precise location, and Fajr needs only the town.
      NSLocationDefaultAccuracyReduced: true,
      // HTTPS only, but for a development server on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    versionCode: VERSION_CODE,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/glyph.png',
      monochromeImage: './assets/glyph.png',
      backgroundColor: GREEN,
    },
    permissions: [
      // Without these, Android delays the Fajr alarm and says nothing.
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
    ],
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      ...MERGED_PERMISSIONS,
    ],
  },
  web: { output: 'single', lang: 'ar' },
  plugins: [
    // Plugins change a file in reverse order, so this one has the last word.
    './plugins/withoutPush',
    ['./plugins/withStorageRoom', { megabytes: 128 }],
    './plugins/withPatches',
    './plugins/withReleaseCheck',
    // iOS 27 stops an app without scenes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportsRTL: true, forcesRTL: true, supportedLocales: ['ar'] }],
    [
      'expo-splash-screen',
      { image: './assets/glyph.png', imageWidth: 220, backgroundColor: GREEN },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    // Given any option, this one removes the background audio mode.
    'expo-video',
    [
      'expo-notifications',
      { icon: './assets/notification.png', color: GREEN, sounds: ['./assets/fajr_alarm.wav'] },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'يُستعمل موقعك التقريبي مرة واحدة لحساب وقت الفجر، ولا يغادر جهازك.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown. The library links the motion API, so the App Store demands a text for it.
        motionUsagePermission: 'لا يستعمل التطبيق بيانات الحركة، ولا يطلبها.',
      },
    ],
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
  ],
};

export default config;
