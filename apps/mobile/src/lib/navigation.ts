import { createNavigationContainerRef, StackActions, type NavigatorScreenParams, type RouteProp } from '@react-navigation/native'
import type { ComponentType } from 'react'

export type TabName = 'Values' | 'Calculator' | 'Trades' | 'Chat' | 'Profile'
export type TabParams = Record<TabName, undefined>

/** Every screen above the tabs, with its parameters. The route table adds them. */
export interface StackParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined
}
export type StackParamList = { [Name in keyof StackParams]: StackParams[Name] }
export type ScreenName = Exclude<keyof StackParams, 'Tabs'>

export interface ScreenProps<Name extends ScreenName> {
  route: RouteProp<StackParamList, Name>
}

/** Requires a screen's module, so that its code runs only once it is opened. */
export type ScreenLoader = () => ComponentType

export const navigationRef = createNavigationContainerRef<StackParamList>()

type Target<Name extends ScreenName> = undefined extends StackParams[Name]
  ? [Name, StackParams[Name]?]
  : [Name, StackParams[Name]]

export const goTo = <Name extends ScreenName>(...[name, params]: Target<Name>): void =>
  navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } })

export const replaceWith = <Name extends ScreenName>(...[name, params]: Target<Name>): void =>
  navigationRef.dispatch(StackActions.replace(name, params))

export const goToTab = (screen: TabName): void => navigationRef.navigate('Tabs', { screen }, { pop: true })

export const goBack = (): void => (navigationRef.canGoBack() ? navigationRef.goBack() : goToTab('Values'))
