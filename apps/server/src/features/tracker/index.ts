import type { Feature } from '#server/context'

export const trackerFeature: Feature = { routes: () => {} }
