import { useIsFocused } from '@react-navigation/native'
import { useState, type ReactElement, type ReactNode } from 'react'
import { Platform, View } from 'react-native'
import { cn } from '@/lib/cn'

/** In a browser, the stack takes the screen under an opaque one out of the layout. Its list then measures 0 and loses its place. */
export const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card'

/** A swipe back uncovers a screen before it has the focus. */
const IS_SEEN_EARLY = Platform.OS === 'ios'

/** Hides a screen that is not in view, and leaves it its size. The tabs under a link's screen are drawn only if they come into view. */
export default function Scene({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused()
  const [isDrawn, setIsDrawn] = useState(isFocused || IS_SEEN_EARLY)
  if (isFocused && !isDrawn) setIsDrawn(true)
  return <View className={cn('flex-1', !isFocused && 'web:invisible')}>{isDrawn && children}</View>
}
