import type { Feature } from '#server/context'

export const boostsFeature: Feature = { routes: () => {} }
