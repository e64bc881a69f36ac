import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

/** Each variant is a separate app, so only the release can open a patient's diary. */
const VARIANTS = [
  { id: 'release', name: 'Dose Diary', appId: 'org.anticoagulantdiary.app' },
  { id: 'development', name: 'Diary Dev', appId: 'org.anticoagulantdiary.dev' },
  { id: 'detox', name: 'Diary Detox', appId: 'org.anticoagulantdiary.detox' },
];

const variantId = String(process.env.APP_VARIANT ?? 'release');
const variant = VARIANTS.find(({ id }) => id === variantId);
if (!variant) {
  throw new Error(`APP_VARIANT is "${variantId}"; expected release, development or detox`);
}

const ACCENT_COLOUR = '#0B5138';

/** The development and Detox variants need these to reach Metro and the test runner. */
const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];

const UNUSED_PERMISSIONS = [
  // From Expo's template and expo-file-system.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // From expo-screen-capture. Its DETECT_SCREEN_CAPTURE must stay: from Android 14 the module
  // registers a callback that needs it as soon as it loads.
  'android.permission.READ_MEDIA_IMAGES',
  // From Play Install Referrer, a dependency of expo-application.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // From Firebase Messaging and ShortcutBadger, dependencies of expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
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

/** Expo derives `error.code` from the exception's class name, which R8 would obfuscate. */
const PROGUARD_RULES = '-keep class * extends expo.modules.kotlin.exception.CodedException';

/** iOS shows this the first time that the app lock uses Face ID. */
const FACE_ID_REASONS = {
  en: 'Face ID unlocks your diary.',
  es: 'Face ID desbloquea su diario.',
  it: 'Face ID sblocca il diario.',
  de: 'Face ID entsperrt Ihr Tagebuch.',
  fr: 'Face ID déverrouille votre carnet.',
  pt: 'O Face ID desbloqueia o seu diário.',
  nl: 'Face ID ontgrendelt uw dagboek.',
};

const config: ExpoConfig = {
  name: variant.name,
  slug: 'anticoagulant-dose-tracker',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(FACE_ID_REASONS).map(([language, reason]) => [
      language,
      { ios: { NSFaceIDUsageDescription: reason } },
    ]),
  ),
  ios: {
    bundleIdentifier: variant.appId,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: variant.appId,
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      ...UNUSED_PERMISSIONS,
      ...(variant.id === 'release' ? NETWORK_PERMISSIONS : []),
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOUR,
    },
  },
  plugins: [
    ['expo-build-properties', { android: { extraProguardRules: PROGUARD_RULES } }],
    ['expo-dev-client', { addGeneratedScheme: variant.id === 'development' }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_REASONS.en }],
    [
      'expo-localization',
      { supportedLocales: ['en', 'es', 'it', 'de', 'fr', 'pt', 'nl'], supportsRTL: false },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: ACCENT_COLOUR,
        enableRemoteNotifications: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#EDF2EE',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#090F0C' },
      },
    ],
    './plugins/withDataExtractionRules',
    ...(variant.id === 'detox' ? ['./test/detox/withDetox'] : []),
  ],
};

export default config;
