import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withEntitlementsPlist,
  withGradleProperties,
} from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const APPLICATION_ID = 'app.ledgerline';
const BRAND_COLOR = '#1A73E8';
const DARK_BRAND_COLOR = '#8AB4F8';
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

/** Android's date and time dialogs and its text selection use this color, which defaults to teal. */
const withAccentColor: ConfigPlugin = (config) => {
  const name = 'colorAccent';
  const { assignColorValue } = AndroidConfig.Colors;
  const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
  const lightConfig = withAndroidColors(config, (colorsConfig) => ({
    ...colorsConfig,
    modResults: assignColorValue(colorsConfig.modResults, { name, value: BRAND_COLOR }),
  }));
  const darkConfig = withAndroidColorsNight(lightConfig, (colorsConfig) => ({
    ...colorsConfig,
    modResults: assignColorValue(colorsConfig.modResults, { name, value: DARK_BRAND_COLOR }),
  }));
  return withAndroidStyles(darkConfig, (stylesConfig) => ({
    ...stylesConfig,
    modResults: assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name,
      value: `@color/${name}`,
    }),
  }));
};

/**
 * expo-notifications always adds the push entitlement, which local notifications do not need. Mods
 * run in reverse order of registration, so this one runs after those of `config.plugins`.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

/** `assetsPath` is relative to the Expo project root, which is dev/ for the dev entry. */
export function createAppConfig(assetsPath: string): ExpoConfig {
  const config: ExpoConfig = {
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
      // The text is English, and the calendar's hit test counts columns from the left.
      ['expo-localization', { supportsRTL: false }],
    ],
  };
  return withoutPushEntitlement(withAccentColor(withAsyncStorageSize(config)));
}

export default createAppConfig('./assets');
