import { useIsFocused } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { Platform, View } from 'react-native'
import { cn } from '@/lib/cn'

/** In a browser, the stack takes the screen under an opaque one out of the layout. Its list then measures 0 and loses its place. */
export const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card'

/** Hides a screen that is not in view, and leaves it its size. */
export default function Scene({ children }: { children: ReactNode }): ReactElement {
  return <View className={cn('flex-1', !useIsFocused() && 'web:invisible')}>{children}</View>
}
