// A phone moves focus into a modal view, and reads rows by their place on screen. A browser does neither: see the .web file.
import type { RefObject } from 'react'
import type { View } from 'react-native'

export const useModalFocus = (_panel: RefObject<View | null>, _onClose: () => void, _isOnTop: boolean): void => {}

export const putInReadingOrder = (_cell: View): void => {}
