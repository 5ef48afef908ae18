const path = require('node:path');

const { ios: permissionReasons } = require('./assets/locales/en.json');

const BRAND_COLOR = '#0A5FE0';
const APP_ID = 'com.larkshift.app';

/** Relative to the project root, because dev/phone uses this configuration from its own directory. */
function createAssetResolver(projectRoot) {
  return (name) => path.relative(projectRoot, path.join(__dirname, 'assets', name));
}

module.exports = ({ projectRoot }) => {
  const resolveAsset = createAssetResolver(projectRoot);
  return {
    name: 'Larkshift',
    slug: 'larkshift',
    scheme: 'larkshift',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolveAsset('icon.png'),
    locales: { en: resolveAsset('locales/en.json'), es: resolveAsset('locales/es.json') },
    ios: {
      bundleIdentifier: APP_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APP_ID,
      // A restored backup would bring another phone's session and clock event queue.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolveAsset('adaptive-icon.png'),
        monochromeImage: resolveAsset('monochrome-icon.png'),
        backgroundColor: BRAND_COLOR,
      },
      // Without it, Android 12 and later may deliver a reminder up to an hour late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: [
        'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: resolveAsset('adaptive-icon.png'),
          imageWidth: 220,
          backgroundColor: BRAND_COLOR,
          dark: { backgroundColor: '#0C2757' },
        },
      ],
      ['expo-localization', { supportedLocales: ['en', 'es'] }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: permissionReasons.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: permissionReasons.NSCameraUsageDescription,
          photosPermission: permissionReasons.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      [
        'expo-local-authentication',
        { faceIDPermission: permissionReasons.NSFaceIDUsageDescription },
      ],
      ['expo-secure-store', { faceIDPermission: permissionReasons.NSFaceIDUsageDescription }],
      ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: BRAND_COLOR }],
      '@react-native-community/datetimepicker',
      '@config-plugins/react-native-blob-util',
      '@config-plugins/react-native-pdf',
    ],
  };
};
