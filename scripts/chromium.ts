import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'
import type { LaunchOptions } from '@playwright/test'

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)))

/** The system's Chromium, or the one named by CHROMIUM. With neither, Playwright looks for its own. */
export const CHROMIUM: LaunchOptions = {
  executablePath: process.env.CHROMIUM ?? onPath.find(existsSync),
  args: ['--disable-gpu', '--disable-quic', '--disable-background-networking', '--disable-component-update', '--disable-sync'],
}
