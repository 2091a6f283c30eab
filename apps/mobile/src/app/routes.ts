import { accountRoutes } from '@/features/account/routes'
import { analyticsRoutes } from '@/features/analytics/routes'
import { boostsRoutes } from '@/features/boosts/routes'
import { calculatorRoutes } from '@/features/calculator/routes'
import { catalogueAdminRoutes } from '@/features/catalogue-admin/routes'
import { chatRoutes } from '@/features/chat/routes'
import { feedRoutes } from '@/features/feed/routes'
import { moderationRoutes } from '@/features/moderation/routes'
import { scamsRoutes } from '@/features/scams/routes'
import { trackerRoutes } from '@/features/tracker/routes'
import { tradesRoutes } from '@/features/trades/routes'
import { valuesRoutes } from '@/features/values/routes'
import type { ScreenName } from '@/lib/navigation'

export const STACK_ROUTES = Object.entries({
  ...accountRoutes,
  ...analyticsRoutes,
  ...boostsRoutes,
  ...calculatorRoutes,
  ...catalogueAdminRoutes,
  ...chatRoutes,
  ...feedRoutes,
  ...moderationRoutes,
  ...scamsRoutes,
  ...trackerRoutes,
  ...tradesRoutes,
  ...valuesRoutes,
}) as [name: ScreenName, path: string][]
