import { fileURLToPath } from 'node:url'

const fromServer = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url))

export const MIGRATIONS_DIR = fromServer('migrations')
export const STARTER_SHEET = fromServer('../../packages/core/data/starter.csv')
export const WEB_BUILD_DIR = fromServer('../mobile/dist/web')
