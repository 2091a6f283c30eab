import type { Feature } from '#server/context'

export const feedFeature: Feature = { routes: () => {} }
