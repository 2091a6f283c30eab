const [BROWN, WHITE, DARK] = ['#825500', '#ffffff', '#221c16']
const APP_ID = process.env.APP_ID ?? 'app.pettrade'
const server = URL.parse(process.env.EXPO_PUBLIC_SERVER_URL)

/** Google sign-in comes back to the Android app by this App Link. */
const signInLink = ({ hostname }) => ({
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: [{ scheme: 'https', host: hostname, path: '/android-sign-in' }],
})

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
    intentFilters: server?.protocol === 'https:' ? [signInLink(server)] : [],
    permissions: ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { favicon: './assets/favicon.png', output: 'single', lang: 'en' },
  plugins: [
    './build/withIosSourceMap',
    'expo-background-task',
    // An app built with the iOS 27 SDK dies at launch without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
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
