import type { Feature } from '#server/context'

export const scamsFeature: Feature = { routes: () => {} }
