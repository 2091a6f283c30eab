const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@shopify/flash-list',
  '@lobehub',
  'uniwind',
  'culori',
]

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  // Reading a global inside Jest's sandbox is slow, and React reads these for every element.
  sandboxInjectedGlobals: ['Math', 'Object', 'Array', 'String', 'Number', 'Map', 'Set', 'Error'],
  moduleNameMapper: {
    '\\.(css|otf|ttf|webp)$': '<rootDir>/src/testing/emptyFile.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
    // The sources, as Metro takes them, load only the parts in use. The CommonJS builds load hundreds of files.
    '^(react-native-(?:paper|screens|svg))$': '$1/src',
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
})

// With an empty cache, the first test waits for Babel to compile most of the app.
module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 180_000 }
