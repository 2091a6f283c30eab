import { defineConfig } from '@playwright/test'
import { CHROMIUM } from './scripts/chromium'

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  fullyParallel: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: CHROMIUM,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // It fetches the whole app and its pictures for each new device. Tests that start offline allow it.
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
})
