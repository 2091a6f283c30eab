// Lets the web app open without a network, as the phone app does. scripts/webBuild.ts bundles it.
import { precacheAndRoute, PrecacheFallbackPlugin, type PrecacheEntry } from 'workbox-precaching'
import { NavigationRoute, registerRoute } from 'workbox-routing'
import { NetworkOnly } from 'workbox-strategies'

/** The page, and the script, styles and fonts that it starts with. The browser's own cache holds the rest once it has been used. */
declare const SHELL: PrecacheEntry[]
declare const self: { skipWaiting: () => Promise<void> }

const PAGE_WAIT_SECONDS = 3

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
