import type { Feature } from '#server/context'

export const moderationFeature: Feature = { routes: () => {} }
