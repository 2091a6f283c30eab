const { join } = require('node:path')

const isAppSource = (file = '') =>
  file.startsWith(join(__dirname, 'src')) && !/\.test\.|testing/.test(file.slice(__dirname.length))

module.exports = {
  presets: ['babel-preset-expo'],
  env: { production: { plugins: ['react-native-paper/babel'] } },
  // Expo runs React Compiler in Metro alone, and tests should see the code that ships.
  overrides: [{ test: isAppSource, env: { test: { plugins: ['babel-plugin-react-compiler'] } } }],
}
