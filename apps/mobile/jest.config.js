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
  sandboxInjectedGlobals: ['Math', 'Object', 'Array', 'String', 'Number', 'Map', 'Set'],
  moduleNameMapper: { '\\.(css|otf|ttf|webp)$': '<rootDir>/src/testing/emptyFile.ts', '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
})

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 60_000 }
