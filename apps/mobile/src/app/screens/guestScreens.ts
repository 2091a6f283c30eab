import type { ScreenLoader, ScreenName } from '@/lib/navigation'

/** The screens above the tabs that need no account. */
export const GUEST_SCREENS = {
  Settings: () => require('@/features/account/SettingsScreen').default,
  Paywall: () => require('@/features/account/PaywallScreen').default,
  Player: () => require('@/features/account/PlayerScreen').default,
  SharedCheck: () => require('@/features/calculator/SharedCheckScreen').default,
  BoostedTrades: () => require('@/features/feed/BoostedTradesScreen').default,
  Scams: () => require('@/features/scams/ScamsScreen').default,
  TradeDetail: () => require('@/features/trades/TradeDetailScreen').default,
  ItemDetail: () => require('@/features/values/ItemDetailScreen').default,
} satisfies Partial<Record<ScreenName, ScreenLoader>>

export type AccountScreenName = Exclude<ScreenName, keyof typeof GUEST_SCREENS>

export const needsAccount = (name: ScreenName): name is AccountScreenName => !(name in GUEST_SCREENS)
