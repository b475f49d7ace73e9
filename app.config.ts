import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const APPLICATION_ID = 'app.ledgerline';
const BRAND_COLOR = '#1A73E8';
const DARK_BACKGROUND_COLOR = '#202124';

/** Android's default of 6 MB is too small for a studio with years of history. */
const ASYNC_STORAGE_SIZE_MB = 200;

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: String(ASYNC_STORAGE_SIZE_MB) },
    ];
    return gradleConfig;
  });

/** `assetsPath` is relative to the Expo project root, which is dev/ for the dev entry. */
export function createAppConfig(assetsPath: string): ExpoConfig {
  return withAsyncStorageSize({
    name: 'Ledgerline',
    slug: 'ledgerline',
    scheme: 'ledgerline',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetsPath}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      // A restored backup would replay another phone's edit queue and copy its sign-in.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetsPath}/adaptive-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      // Expo's template and libraries declare these; the app uses none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: `${assetsPath}/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: BRAND_COLOR,
          dark: { backgroundColor: DARK_BACKGROUND_COLOR },
        },
      ],
      [
        'expo-notifications',
        {
          icon: `${assetsPath}/notification-icon.png`,
          color: BRAND_COLOR,
          sounds: [`${assetsPath}/sounds/warning_chime.wav`, `${assetsPath}/sounds/end_chime.wav`],
        },
      ],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      'expo-font',
      // The text is English, and the calendar's hit test counts columns from the left.
      ['expo-localization', { supportsRTL: false }],
      '@react-native-community/datetimepicker',
    ],
  });
}

export default createAppConfig('./assets');
