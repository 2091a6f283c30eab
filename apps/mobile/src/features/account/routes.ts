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
  SignIn: 'sign-in',
  EditProfile: 'profile/edit',
  Settings: 'settings',
  Paywall: 'pro',
  Player: 'players/:userId',
}
