import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { keepToastsAbove } from '@/lib/toasts'

/** A screen's pinned actions. Toasts stay clear of them, however tall large text or a notice makes them. */
export default function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const [height, setHeight] = useState(0)
  const isFocused = useIsFocused()
  useEffect(() => (isFocused ? keepToastsAbove(height) : undefined), [isFocused, height])
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} className="border-line gap-2 border-t px-4 py-3">
      {children}
    </View>
  )
}
