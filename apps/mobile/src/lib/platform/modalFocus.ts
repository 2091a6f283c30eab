import type { RefObject } from 'react'
import type { View } from 'react-native'

/** Phones move focus into a modal view and handle Back by themselves. The web needs help: see the .web file. */
export const useModalFocus = (_panel: RefObject<View | null>, _onClose: () => void, _isOnTop: boolean): void => {}
