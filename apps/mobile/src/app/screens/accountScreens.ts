import type { ScreenLoader } from '@/lib/navigation'
import type { AccountScreenName } from './guestScreens'

/** Sign In and what lies behind it. With the form libraries they make the web app's second script, which guests do without. */
export const ACCOUNT_SCREENS: Record<AccountScreenName, ScreenLoader> = {
  SignIn: () => require('@/features/account/SignInScreen').default,
  EditProfile: () => require('@/features/account/EditProfileScreen').default,
  Analytics: () => require('@/features/analytics/AnalyticsScreen').default,
  MyBoosts: () => require('@/features/boosts/MyBoostsScreen').default,
  EditItem: () => require('@/features/catalogue-admin/EditItemScreen').default,
  ImportSheet: () => require('@/features/catalogue-admin/ImportSheetScreen').default,
  Thread: () => require('@/features/chat/ThreadScreen').default,
  BlockedPlayers: () => require('@/features/chat/BlockedPlayersScreen').default,
  MyTrades: () => require('@/features/feed/MyTradesScreen').default,
  Moderation: () => require('@/features/moderation/ModerationScreen').default,
  ScamQueue: () => require('@/features/moderation/ScamQueueScreen').default,
  CaseQueue: () => require('@/features/moderation/CaseQueueScreen').default,
  ModerationLog: () => require('@/features/moderation/ModerationLogScreen').default,
  ReportScam: () => require('@/features/scams/ReportScamScreen').default,
  MyReports: () => require('@/features/scams/MyReportsScreen').default,
  Tracker: () => require('@/features/tracker/TrackerScreen').default,
  AddPet: () => require('@/features/tracker/AddPetScreen').default,
  Pet: () => require('@/features/tracker/PetScreen').default,
  EditPet: () => require('@/features/tracker/EditPetScreen').default,
  GrowthTable: () => require('@/features/tracker/GrowthTableScreen').default,
  CreateTrade: () => require('@/features/trades/CreateTradeScreen').default,
  MakeOffer: () => require('@/features/trades/MakeOfferScreen').default,
  SavedTrades: () => require('@/features/trades/SavedTradesScreen').default,
}
