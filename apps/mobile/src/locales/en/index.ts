import { account } from './account'
import { analytics } from './analytics'
import { boosts } from './boosts'
import { calculator } from './calculator'
import { catalogueAdmin } from './catalogueAdmin'
import { chat } from './chat'
import { common } from './common'
import { feed } from './feed'
import { item } from './item'
import { moderation } from './moderation'
import { scams } from './scams'
import { tracker } from './tracker'
import { trade } from './trade'
import { trades } from './trades'
import { values } from './values'

export const en = {
  account,
  analytics,
  boosts,
  calculator,
  catalogueAdmin,
  chat,
  common,
  feed,
  item,
  moderation,
  scams,
  tracker,
  trade,
  trades,
  values,
} as const
