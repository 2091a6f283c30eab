/**
 * Metro bundles all that a library's index exports, used or not. These are the parts that the app never calls, by the folder that
 * imports them. Each becomes an empty module, in the bundles and under Jest.
 */
const UNUSED = {
  // A 1 MB icon set: the kit draws its own.
  'react-native-paper/lib/module/components': /MaterialCommunityIcons$|material-design-icons$/,
  // Every language of the messages, and the tools that turn schemas into code or data.
  'zod/v4/core': /^\.+\/(locales\/index|compile|serialize|json-schema-generator)\./,
  'zod/v4/classic': /\/(locales\/index|serialize|deserialize|from-json-schema|deep-partial)\./,
  // The app animates by CSS transitions alone. ESLint holds its imports to what is left.
  'react-native-reanimated/src':
    /\/(PerformanceMonitor|interpolateColor|interpolation|jestUtils|platformFunctions|PropAdapters|screenTransition)$/,
  'react-native-reanimated/src/hook':
    /\/use(Animated(Keyboard|Props|Reaction|ScrollHandler|Sensor|Style)|ComposedEventHandler|DerivedValue|FrameCallback|Timestamp)$/,
  'react-native-reanimated/src/animation': /\/(clamp|decay|delay|repeat|sequence|spring)$/,
  'react-native-reanimated/src/layoutReanimation': /\/default(Animations|Transitions)$/,
  // Called only in a browser, where the app does without Reanimated.
  'react-native-reanimated/src/createAnimatedComponent': /\/layoutReanimation\/web\b/,
  // Every colour space but RGB (see culori.js).
  'culori/src': /^\.\/(?!(rgb\/definition|interpolate\/interpolate|parse|formatter|converter|modes|map|round|_prepare)\.js$)/,
  // The charts draw shapes and text: no filters, and no SVG files.
  'react-native-svg/src': /^\.\/(elements\/filters\/|xml$)/,
}

/** Reanimated checks the version of its partner library, with semver, in development only. */
const DEVELOPMENT_ONLY = 'react-native-reanimated/scripts/validate-worklets-version'

exports.isLeftOut = (name, folder, isRelease) =>
  (isRelease && name === DEVELOPMENT_ONLY) || UNUSED[folder.replaceAll('\\', '/').split('/node_modules/').at(-1)]?.test(name)
