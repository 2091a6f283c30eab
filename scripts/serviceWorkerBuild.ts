import { readFileSync } from 'node:fs'
import { join, relative, sep } from 'node:path'
import { build } from 'esbuild'
import { WEB_BUILD_DIR } from '../apps/server/src/paths'
import { MOBILE_DIR } from './expo'

/** Adds the service worker to the web build's `files`. Their names hold their hashes, so only the page needs a `revision`. */
export const buildServiceWorker = async (files: string[], revision: string): Promise<void> => {
  const page = readFileSync(join(WEB_BUILD_DIR, 'index.html'), 'utf8')
  const urls = files.map((file) => `/${relative(WEB_BUILD_DIR, file).replaceAll(sep, '/')}`)
  const shell = urls
    .filter((url) => (url.startsWith('/_expo/') && page.includes(url)) || /\.[ot]tf$/.test(url))
    .map((url) => ({ url, revision: null }))
  await build({
    entryPoints: [join(MOBILE_DIR, 'serviceWorker.ts')],
    outfile: join(WEB_BUILD_DIR, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: {
      SHELL: JSON.stringify([{ url: '/index.html', revision }, ...shell]),
      PICTURES: JSON.stringify(urls.filter((url) => url.endsWith('.webp'))),
    },
  })
}
