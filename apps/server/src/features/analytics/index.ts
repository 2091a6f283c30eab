import type { Feature } from '#server/context'

export const analyticsFeature: Feature = { routes: () => {} }
