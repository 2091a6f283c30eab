import { useEffect, useId, type ReactElement } from 'react'
import { View, type GestureResponderEvent } from 'react-native'
import { create } from 'zustand'

/** A tap this soon after another, and this near it, is the second half of a double tap. */
const DOUBLE_TAP_MS = 350
const REACH = 24

/** `repeater` is the id of the control that was tapped, if it takes more taps. */
const useLastTap = create<{ x: number; y: number; time: number; repeater?: string; isLifted?: boolean } | null>(() => null)

/** Whether a press counts. One from a key or a screen reader has no place, and always does. */
const admitTap = (event: GestureResponderEvent | undefined, repeater: string | undefined): boolean => {
  if (!event?.nativeEvent?.pageX) return true
  const { pageX: x, pageY: y, timestamp: time = event.timeStamp } = event.nativeEvent
  const last = useLastTap.getState()
  // A busy phone can take the second tap before the shield is drawn, or after it is lifted.
  const isSoon = last && !last.repeater && Math.abs(time - last.time) < DOUBLE_TAP_MS
  if (isSoon && Math.hypot(x - last.x, y - last.y) < REACH) return false
  useLastTap.setState({ x, y, time, repeater }, true)
  return true
}

/** Returns a control's test of its presses. One that repeats is shielded only if its tap takes it off the screen. */
export const useTapGuard = (repeats = false): ((event?: GestureResponderEvent) => boolean) => {
  const id = useId()
  useEffect(
    () => () => useLastTap.setState((last) => (last?.repeater === id ? { ...last, repeater: undefined } : last), true),
    [id]
  )
  return (event) => admitTap(event, repeats ? id : undefined)
}

/** Covers the spot of the last tap for a moment, so that a second one cannot land on whatever has slid under the finger. */
export default function TapShield(): ReactElement | null {
  const tap = useLastTap((last) => (last?.repeater || last?.isLifted ? null : last))
  useEffect(() => {
    if (!tap) return
    const timer = setTimeout(
      () => useLastTap.setState((last) => (last === tap ? { ...tap, isLifted: true } : last), true),
      DOUBLE_TAP_MS
    )
    return () => clearTimeout(timer)
  }, [tap])
  if (!tap) return null
  return (
    <View testID="tap-shield" pointerEvents="box-none" className="web:contain-strict absolute inset-0">
      <View
        collapsable={false}
        className="web:cursor-pointer web:touch-manipulation web:select-none"
        style={{ left: tap.x - REACH, top: tap.y - REACH, width: 2 * REACH, height: 2 * REACH }}
      />
    </View>
  )
}
