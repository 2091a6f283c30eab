// Lets the web app open without a network, as the phone app does. scripts/webBuild.ts bundles it.
import { precacheAndRoute, PrecacheFallbackPlugin, type PrecacheEntry } from 'workbox-precaching'
import { NavigationRoute, registerRoute } from 'workbox-routing'
import { NetworkOnly } from 'workbox-strategies'

/** The page, and the script, styles and fonts that it starts with. The browser's own cache holds the rest once it has been used. */
declare const SHELL: PrecacheEntry[]
declare const PICTURES: string[]
declare const self: EventTarget & { skipWaiting: () => Promise<void> }

const PAGE_WAIT_SECONDS = 3
const PICTURES_AFTER_MS = 5000

/** The server's page comes first, so that a release shows at the next visit. */
const pages = new NetworkOnly({
  networkTimeoutSeconds: PAGE_WAIT_SECONDS,
  plugins: [
    // A proxy answers with an error page of its own while the server is down.
    { fetchDidSucceed: async ({ response }) => (response.status < 500 ? response : Promise.reject(new Error('Server down'))) },
    new PrecacheFallbackPlugin({ fallbackURL: '/index.html' }),
  ],
})

registerRoute(new NavigationRoute(pages, { denylist: [/^\/api\//] }))
precacheAndRoute(SHELL)
void self.skipWaiting()

// These would wait for the worker to wake, only to be passed on. Not every browser has `addRoutes`.
const DIRECT = ['/api/*', '/*.webp'].map((pathname) => ({ condition: { urlPattern: { pathname } }, source: 'network' }))
self.addEventListener('install', (event: Event & { addRoutes?: (rules: object[]) => unknown }) => event.addRoutes?.(DIRECT))

// A phone has the item pictures inside the app. Here they go into the browser's cache, once the first screen has had the network.
const keep = (url: string): Promise<unknown> => fetch(url, { priority: 'low' }).then((reply) => reply.blob())
self.addEventListener('activate', () => setTimeout(() => Promise.allSettled(PICTURES.map(keep)), PICTURES_AFTER_MS))
