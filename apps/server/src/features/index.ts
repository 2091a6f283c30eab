import type { Feature } from '#server/context'
import { accountsFeature } from '#features/accounts'
import { analyticsFeature } from '#features/analytics'
import { billingFeature } from '#features/billing'
import { boostsFeature } from '#features/boosts'
import { catalogueFeature } from '#features/catalogue'
import { chatFeature } from '#features/chat'
import { feedFeature } from '#features/feed'
import { inboxFeature } from '#features/inbox'
import { moderationFeature } from '#features/moderation'
import { ownedFeature } from '#features/owned'
import { scamsFeature } from '#features/scams'
import { systemFeature } from '#features/system'
import { trackerFeature } from '#features/tracker'
import { tradesFeature } from '#features/trades'
import { wishesFeature } from '#features/wishes'

export const features: Feature[] = [
  systemFeature,
  catalogueFeature,
  accountsFeature,
  billingFeature,
  tradesFeature,
  wishesFeature,
  feedFeature,
  boostsFeature,
  trackerFeature,
  ownedFeature,
  chatFeature,
  scamsFeature,
  moderationFeature,
  analyticsFeature,
  // Last, so that deleting an account also takes the notices which that causes.
  inboxFeature,
]
