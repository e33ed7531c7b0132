const path = require('node:path');

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      'Podyezd uses the camera to scan bills and to photograph meters and repairs.',
    NSPhotoLibraryUsageDescription:
      'Podyezd attaches the photos that you choose to readings, requests and messages.',
  },
  ru: {
    NSCameraUsageDescription:
      'Камера нужна, чтобы сканировать квитанции и фотографировать счётчики и поломки.',
    NSPhotoLibraryUsageDescription:
      'Выбранные фото прикрепляются к показаниям, заявкам и сообщениям.',
  },
};

const BRAND_COLOR = '#287A58';
const cameraPermission = PERMISSION_TEXTS.en.NSCameraUsageDescription;
const photosPermission = PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription;

function buildLocale(language, name) {
  return {
    ios: { CFBundleDisplayName: name, ...PERMISSION_TEXTS[language] },
    android: { app_name: name },
  };
}

module.exports = ({ projectRoot }) => {
  const getAssetPath = (name) => path.relative(projectRoot, path.join(__dirname, 'assets', name));
  return {
    name: 'Podyezd',
    slug: 'podyezd',
    scheme: 'podyezd',
    version: require('./package.json').version,
    userInterfaceStyle: 'automatic',
    orientation: 'portrait',
    icon: getAssetPath('icon.png'),
    locales: { en: buildLocale('en', 'Podyezd'), ru: buildLocale('ru', 'Подъезд') },
    ios: { bundleIdentifier: 'app.podyezd', infoPlist: { CFBundleAllowMixedLocalizations: true } },
    android: {
      package: 'app.podyezd',
      // The offline cache holds bills and readings, which must not reach a cloud backup.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        backgroundColor: BRAND_COLOR,
      },
    },
    web: {
      output: 'single',
      lang: 'ru',
      themeColor: BRAND_COLOR,
      favicon: getAssetPath('mark.png'),
    },
    experiments: { baseUrl: '/app' },
    plugins: [
      ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
      ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
      ['expo-localization', { supportedLocales: ['ru', 'en'] }],
      ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: BRAND_COLOR }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('mark.png'),
          imageWidth: 120,
          backgroundColor: '#F5F7FA',
          dark: { backgroundColor: '#0A0E14' },
        },
      ],
    ],
  };
};
