import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['packages/**/*.test.ts', 'apps/server/**/*.test.ts', 'scripts/**/*.test.ts'],
    setupFiles: ['packages/core/src/testing/seedProperties.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
})
