import type { ComponentType } from 'react'
import { ACCOUNT_SCREENS } from './accountScreens'
import type { AccountScreenName } from './guestScreens'

export const loadAccountScreen = (name: AccountScreenName): ComponentType => ACCOUNT_SCREENS[name]()

/** A phone has every screen in its bundle. A browser has to fetch these: see the .web file. */
export const useAccountScreensAhead = (): void => {}
