import type { Feature } from '#server/context'

export const tradesFeature: Feature = { routes: () => {} }
