const [BROWN, WHITE, DARK] = ['#825500', '#ffffff', '#221c16']
const APP_ID = process.env.APP_ID ?? 'app.pettrade'

module.exports = {
  name: 'Pet Trade',
  slug: 'pet-trade',
  version: require('./package.json').version,
  scheme: 'pettrade',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BROWN,
    },
    // Google sign-in comes back to the app by its id.
    intentFilters: [{ action: 'VIEW', category: ['BROWSABLE', 'DEFAULT'], data: [{ scheme: APP_ID }] }],
    permissions: ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { favicon: './assets/favicon.png', output: 'single', lang: 'en' },
  experiments: { reactCompiler: true },
  plugins: [
    './build/withIosSourceMap',
    'expo-background-task',
    'expo-font',
    'expo-secure-store',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: WHITE,
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: DARK },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BROWN }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose pictures for your profile or a scam report.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
}
