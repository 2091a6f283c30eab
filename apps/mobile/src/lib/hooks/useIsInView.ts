import { useIsFocused } from '@react-navigation/native'
import { focusManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'

const isAppInFront = (): boolean => focusManager.isFocused()

/** Whether the player can see this screen: it is the top one, and the app is in front. */
export const useIsInView = (): boolean => {
  const isInFront = useSyncExternalStore(focusManager.subscribe, isAppInFront)
  return useIsFocused() && isInFront
}
