import { useRef, useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type GestureResponderEvent } from 'react-native'
import IconButton from '@/components/IconButton'

const MAX_SCALE = 8

const within = (min: number, value: number, max: number): number => Math.min(Math.max(value, min), max)

/** The point between the fingers, and how far apart they are. One finger has no spread. */
const gripOf = ({ nativeEvent }: GestureResponderEvent): { x: number; y: number; spread: number } => {
  const [one = nativeEvent, two = one] = nativeEvent.touches
  const spread = Math.hypot(one.pageX - two.pageX, one.pageY - two.pageY)
  return { x: (one.pageX + two.pageX) / 2, y: (one.pageY + two.pageY) / 2, spread }
}

/** Fills its parent. A pinch or the buttons zoom, and a finger or the mouse drags. */
export default function Zoomable({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation()
  const [size, setSize] = useState({ width: 0, height: 0 })
  const [{ scale, x, y }, setView] = useState({ scale: 1, x: 0, y: 0 })
  const grip = useRef({ x: 0, y: 0, spread: 0 })

  const zoom = (factor: number, right = 0, down = 0): void =>
    setView((view) => {
      const next = within(1, view.scale * factor, MAX_SCALE)
      const placed = (offset: number, moved: number, length: number): number =>
        within((length * (1 - next)) / 2, (offset * next) / view.scale + moved, (length * (next - 1)) / 2)
      return { scale: next, x: placed(view.x, right, size.width), y: placed(view.y, down, size.height) }
    })
  const hold = (event: GestureResponderEvent): void => void (grip.current = gripOf(event))
  const move = (event: GestureResponderEvent): void => {
    const [from, to] = [grip.current, gripOf(event)]
    zoom(from.spread && to.spread ? to.spread / from.spread : 1, to.x - from.x, to.y - from.y)
    grip.current = to
  }

  return (
    <View className="bg-sunken flex-1 overflow-hidden">
      <View
        testID="zoomable"
        className="web:touch-none web:select-none flex-1"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderStart={hold}
        onResponderEnd={hold}
        onResponderMove={move}
      >
        <View style={{ flex: 1, pointerEvents: 'none', transform: [{ translateX: x }, { translateY: y }, { scale }] }}>
          {children}
        </View>
      </View>
      <View className="border-line bg-surface absolute right-3 bottom-3 flex-row rounded-full border">
        <IconButton
          icon="remove"
          label={t('scams.evidence.zoomOut')}
          repeats
          disabled={scale === 1}
          onPress={() => zoom(1 / 2)}
        />
        <IconButton
          icon="add"
          label={t('scams.evidence.zoomIn')}
          repeats
          disabled={scale === MAX_SCALE}
          onPress={() => zoom(2)}
        />
      </View>
    </View>
  )
}
