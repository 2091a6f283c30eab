import type { Feature } from '#server/context'
import { accountsFeature } from './accounts'
import { analyticsFeature } from './analytics'
import { billingFeature } from './billing'
import { boostsFeature } from './boosts'
import { catalogueFeature } from './catalogue'
import { chatFeature } from './chat'
import { feedFeature } from './feed'
import { moderationFeature } from './moderation'
import { scamsFeature } from './scams'
import { systemFeature } from './system'
import { trackerFeature } from './tracker'
import { tradesFeature } from './trades'

export const features: Feature[] = [
  systemFeature,
  catalogueFeature,
  accountsFeature,
  billingFeature,
  tradesFeature,
  feedFeature,
  boostsFeature,
  trackerFeature,
  chatFeature,
  scamsFeature,
  moderationFeature,
  analyticsFeature,
]
