import type { ScreenRoutes } from '@/lib/navigation'

declare module '@/lib/navigation' {
  interface StackParams {
    SignIn: undefined
    EditProfile: undefined
    Settings: undefined
    Paywall: undefined
    Player: { userId: string }
  }
}

export const accountRoutes: ScreenRoutes = {
  SignIn: { path: 'sign-in', load: () => require('./SignInScreen').default },
  EditProfile: { path: 'profile/edit', load: () => require('./EditProfileScreen').default },
  Settings: { path: 'settings', load: () => require('./SettingsScreen').default },
  Paywall: { path: 'pro', load: () => require('./PaywallScreen').default },
  Player: { path: 'players/:userId', load: () => require('./PlayerScreen').default },
}
