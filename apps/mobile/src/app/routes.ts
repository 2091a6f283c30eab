import type { ItemFilter } from '@pet-trade/core/api/feed'
import type { ParseKeys } from 'i18next'
import type { Access } from '@/features/players'
import type { ScreenLoader, TabName } from '@/lib/navigation'
import { later } from './secondScript'

interface RouteAccess {
  access: Access
  /** The header shown to anyone who is turned away, and what getting in would bring them. */
  title: ParseKeys
  why?: ParseKeys
}

export interface Route<Params = unknown> {
  /** The link that opens it. Parameters are strings, and may come from a damaged link. */
  path: string
  screen: ScreenLoader
  /** Without it, anyone may open the route. */
  gate?: RouteAccess
  /** Only its type is used. */
  params?: [Params]
}

const route = <Params = undefined>(path: string, screen: ScreenLoader, gate?: RouteAccess): Route<Params> => ({
  path,
  screen,
  gate,
})

const only = (access: Access, title: ParseKeys, why?: ParseKeys): RouteAccess => ({ access, title, why })

export const TABS: Record<TabName, Route> = {
  Values: route('', () => require('@/features/values/ValuesScreen').default),
  Calculator: route('calculator', () => require('@/features/calculator/CalculatorScreen').default),
  Trades: route('trades', () => require('@/features/feed/TradesScreen').default),
  Chat: route('chat', () => require('@/features/chat/ChatScreen').default, only('player', 'chat.title', 'chat.signInHint')),
  Profile: route('profile', () => require('@/features/account/ProfileScreen').default),
}

/** Every screen above the tabs. */
export const SCREENS = {
  ItemDetail: route<{ itemId: string; form?: string }>(
    'items/:itemId',
    () => require('@/features/values/ItemDetailScreen').default
  ),
  WishList: route('wishes', () => require('@/features/wishes/WishListScreen').default),
  SharedCheck: route<{ code: string }>('check/:code', () => require('@/features/calculator/SharedCheckScreen').default),
  MyItems: route('my-items', () => require('@/features/my-items/MyItemsScreen').default),

  SignIn: route('sign-in', later('SignIn')),
  EditProfile: route('profile/edit', later('EditProfile'), only('player', 'account.edit.title', 'account.profile.guestHint')),
  Settings: route('settings', () => require('@/features/account/SettingsScreen').default),
  Paywall: route('pro', () => require('@/features/account/PaywallScreen').default),
  Player: route<{ userId: string }>('players/:userId', () => require('@/features/account/PlayerScreen').default),
  Inbox: route('inbox', later('Inbox'), only('player', 'inbox.title', 'inbox.signInHint')),
  Analytics: route('analytics', later('Analytics'), only('pro', 'analytics.title', 'analytics.proHint')),

  CreateTrade: route<{ from?: 'calculator' } | undefined>('post', later('CreateTrade')),
  TradeDetail: route<{ tradeId: string; just?: 'posted' }>(
    'trades/:tradeId',
    () => require('@/features/trades/TradeDetailScreen').default
  ),
  MakeOffer: route<{ tradeId: string }>('trades/:tradeId/offer', later('MakeOffer')),
  SavedTrades: route('saved', later('SavedTrades'), only('pro', 'trades.saved.title', 'trades.saved.proHint')),

  FindTrades: route<ItemFilter | undefined>('find', () => require('@/features/feed/FindTradesScreen').default),
  BoostedTrades: route<ItemFilter | undefined>('boosted', () => require('@/features/feed/BoostedTradesScreen').default),
  MyTrades: route('my-trades', later('MyTrades'), only('player', 'feed.mine.trades', 'feed.signInHint')),
  MyBoosts: route('boosts', later('MyBoosts'), only('player', 'boosts.mine.title', 'boosts.mine.signInHint')),

  Tracker: route('pets', later('Tracker')),
  AddPet: route('pets/new', later('AddPet')),
  Pet: route<{ id: string }>('pets/:id', later('Pet'), only('player', 'tracker.pet.title')),
  EditPet: route<{ id: string }>('pets/:id/edit', later('EditPet'), only('player', 'tracker.pet.title')),
  Goal: route<{ variant: string; itemId: string }>('pets/goals/:itemId', later('Goal'), only('player', 'tracker.goal.title')),
  GrowthTable: route('moderation/growth', later('GrowthTable'), only('moderator', 'tracker.table.title')),

  Thread: route<{ conversationId?: string; userId?: string; tradeId?: string }>(
    'chat/thread',
    later('Thread'),
    only('player', 'chat.title', 'chat.signInHint')
  ),
  BlockedPlayers: route('blocked', later('BlockedPlayers'), only('player', 'chat.blockedPlayers', 'chat.blockedSignInHint')),
  Scams: route<{ username?: string } | undefined>('scams', () => require('@/features/scams/ScamsScreen').default),
  ReportScam: route<{ username?: string } | undefined>(
    'scams/report',
    later('ReportScam'),
    only('player', 'scams.report', 'scams.form.signIn')
  ),
  MyReports: route('scams/mine', later('MyReports'), only('player', 'scams.myReports', 'scams.mine.signIn')),

  Moderation: route('moderation', later('Moderation'), only('moderator', 'moderation.title')),
  ScamQueue: route('moderation/scams', later('ScamQueue'), only('moderator', 'moderation.scamReports')),
  CaseQueue: route('moderation/reported', later('CaseQueue'), only('moderator', 'moderation.cases')),
  PlayerRecord: route<{ id: string }>(
    'moderation/players/:id',
    later('PlayerRecord'),
    only('moderator', 'moderation.record.title')
  ),
  Suspended: route('moderation/suspended', later('Suspended'), only('moderator', 'moderation.suspended')),
  ModerationLog: route('moderation/log', later('ModerationLog'), only('moderator', 'moderation.log')),

  EditItem: route<{ itemId?: string } | undefined>(
    'moderation/item',
    later('EditItem'),
    only('moderator', 'catalogueAdmin.editTitle')
  ),
  ImportSheet: route('moderation/import', later('ImportSheet'), only('moderator', 'catalogueAdmin.importTitle')),
}

type ScreenParams = { [Name in keyof typeof SCREENS]: NonNullable<(typeof SCREENS)[Name]['params']>[0] }

declare module '@/lib/navigation' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface StackParams extends ScreenParams {}
}
