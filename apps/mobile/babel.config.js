const { join } = require('node:path')

const isAppSource = (file = '') =>
  file.startsWith(join(__dirname, 'src')) && !/\.test\.|testing/.test(file.slice(__dirname.length))

// Test helpers add hooks as they load, which cannot be done from inside a test.
const canWait = (name) => !name.includes('testing')

module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    // As on a phone, syntax is lowered only as far as Hermes needs, and a module loads when it is first used.
    test: { presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-stable', lazyImports: canWait }]] },
  },
  // Expo's own switch for React Compiler leaves Jest out, and overrules `experimentalImportSupport` in metro.config.js.
  overrides: [{ test: isAppSource, plugins: ['babel-plugin-react-compiler'] }],
}
