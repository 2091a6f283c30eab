import { defineConfig } from 'vitest/config'

const SLOW = '**/*.slow.test.ts'
const setupFiles = ['packages/core/src/testing/seedProperties.ts']

export default defineConfig({
  test: {
    // `npm test` and `npm run test:full` run their other steps beside these.
    maxWorkers: '50%',
    slowTestThreshold: 5000,
    projects: [
      {
        test: {
          name: 'quick',
          include: ['packages/core/src/**/*.test.ts', 'apps/server/src/**/*.test.ts', 'scripts/**/*.test.ts'],
          exclude: [SLOW],
          setupFiles,
          // A worker loads the server and compiles the database's WebAssembly once, for all of its files.
          isolate: false,
          unstubEnvs: true,
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
      // These build, install or crash whole programs, and need PostgreSQL and the npm registry.
      {
        test: {
          name: 'slow',
          include: [`scripts/${SLOW}`, `apps/server/src/${SLOW}`],
          setupFiles,
          testTimeout: 1_200_000,
          hookTimeout: 1_200_000,
        },
      },
    ],
  },
})
