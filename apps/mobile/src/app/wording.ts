import { common } from '@/components/wording'
import { account } from '@/features/account/wording'
import { analytics } from '@/features/analytics/wording'
import { boosts } from '@/features/boosts/wording'
import { calculator } from '@/features/calculator/wording'
import { catalogueAdmin } from '@/features/catalogue-admin/wording'
import { chat } from '@/features/chat/wording'
import { feed } from '@/features/feed/wording'
import { inbox } from '@/features/inbox/wording'
import { item } from '@/features/items/wording'
import { moderation } from '@/features/moderation/wording'
import { myItems } from '@/features/my-items/wording'
import { picker } from '@/features/picker/wording'
import { reporting } from '@/features/reporting/wording'
import { scams } from '@/features/scams/wording'
import { trade } from '@/features/sides/wording'
import { tracker } from '@/features/tracker/wording'
import { trades } from '@/features/trades/wording'
import { values } from '@/features/values/wording'
import { wishes } from '@/features/wishes/wording'
import { i18n } from '@/lib/i18n'

const en = {
  account,
  analytics,
  boosts,
  calculator,
  catalogueAdmin,
  chat,
  common,
  feed,
  inbox,
  item,
  moderation,
  myItems,
  picker,
  reporting,
  scams,
  tracker,
  trade,
  trades,
  values,
  wishes,
} as const

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
    strictKeyChecks: true
  }
}

i18n.addResourceBundle('en', 'translation', en)
