const BAND = '#a7c5eb'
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
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BAND },
    // Google sign-in comes back to the app by its id.
    intentFilters: [{ action: 'VIEW', category: ['BROWSABLE', 'DEFAULT'], data: [{ scheme: APP_ID }] }],
    permissions: ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { favicon: './assets/favicon.png', output: 'single', themeColor: BAND, lang: 'en' },
  plugins: [
    './build/withIosSourceMap',
    'expo-font',
    'expo-secure-store',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BAND }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#3d6ba8' }],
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
