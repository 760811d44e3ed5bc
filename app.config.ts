import type { ExpoConfig } from 'expo/config';

/** Development and preview builds get identifiers of their own, so that they install beside the store's. */
const variant = process.env.APP_VARIANT;
const identifier = variant ? `app.cuspwright.${variant}` : 'app.cuspwright.charts';
const mapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const backgroundColor = '#130827';

/** Libraries and Expo's template ask for these; no feature needs them. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'ACCESS_WIFI_STATE',
];

/** `root` is the way from the Expo project that reads this config to the repository. */
export function appConfig(root: string): ExpoConfig {
  const image = (name: string): string => `${root}/assets/images/${name}.png`;
  return {
    name: variant ? `Cuspwright ${variant}` : 'Cuspwright',
    slug: 'cuspwright',
    scheme: 'cuspwright',
    version: '1.0.0',
    orientation: 'default',
    userInterfaceStyle: 'dark',
    backgroundColor,
    icon: image('icon'),
    ios: {
      bundleIdentifier: identifier,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: identifier,
      allowBackup: false,
      adaptiveIcon: { foregroundImage: image('mark'), monochromeImage: image('mark'), backgroundColor },
      blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    web: { favicon: image('favicon'), output: 'single' },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-splash-screen', { image: image('mark'), imageWidth: 240, backgroundColor }],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Cuspwright reads your position only when you tap GPS, to fill in a place’s coordinates.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-media-library',
        {
          savePhotosPermission: 'Cuspwright adds a chart’s picture to your photos when you tap Export.',
          photosPermission: false,
          granularPermissions: [],
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    ],
    experiments: { reactCompiler: true },
    extra: { hasMapsKey: Boolean(mapsKey) },
  };
}

export default appConfig('.');
