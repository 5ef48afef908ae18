const path = require('node:path');

const { ios: permissionReasons } = require('./assets/locales/en.json');
const { version } = require('./package.json');

const BRAND_COLOR = '#0A5FE0';
const APP_ID = 'com.larkshift.app';
/** Both stores refuse an upload that does not raise this number. */
const BUILD_NUMBER = 3;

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
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolveAsset('icon.png'),
    locales: { en: resolveAsset('locales/en.json'), es: resolveAsset('locales/es.json') },
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        // Without it, iOS terminates the app when the user picks "Save Image" in the share sheet.
        NSPhotoLibraryAddUsageDescription: permissionReasons.NSPhotoLibraryAddUsageDescription,
      },
    },
    android: {
      package: APP_ID,
      versionCode: BUILD_NUMBER,
      // A restored backup would bring another phone's session and clock event queue.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolveAsset('adaptive-icon.png'),
        monochromeImage: resolveAsset('monochrome-icon.png'),
        backgroundColor: BRAND_COLOR,
      },
      // Without it, Android 12 and later may deliver a reminder up to an hour late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      // Declared by the project template or by libraries, for features that the app does not use.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WAKE_LOCK',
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
