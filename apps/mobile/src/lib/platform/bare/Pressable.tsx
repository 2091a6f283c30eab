import type { MouseEvent, ReactElement } from 'react'
import { Pressable as FullPressable, type GestureResponderEvent, type PressableProps } from 'react-native'
import { plainProps } from './plainProps'

export default function Pressable(props: PressableProps): ReactElement {
  const { onPress, disabled, ...rest } = props
  const plain = typeof rest.children !== 'function' && typeof rest.style !== 'function' && plainProps(rest, 'plain-view')
  if (!plain) return <FullPressable {...props} />

  const press = (event: MouseEvent): void => {
    // As on a phone, only the innermost control takes a press.
    event.stopPropagation()
    onPress?.(event as unknown as GestureResponderEvent)
  }
  return <button type="button" {...plain} disabled={disabled ?? undefined} onClick={press} />
}
