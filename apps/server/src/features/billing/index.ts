import type { Feature } from '#server/context'

export const billingFeature: Feature = { routes: () => {} }
