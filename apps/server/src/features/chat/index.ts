import type { Feature } from '#server/context'

export const chatFeature: Feature = { routes: () => {} }
