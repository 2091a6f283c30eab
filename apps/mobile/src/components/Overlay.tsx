import { useIsFocused } from '@react-navigation/native'
import { useEffect, useId, useRef, type ReactElement, type ReactNode } from 'react'
import { BackHandler, Keyboard, Platform, View } from 'react-native'
import { Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { cn } from '@/lib/cn'
import { useModalFocus } from '@/lib/platform/modalFocus'
import { Rising } from '@/lib/platform/motion'
import { Pullable } from '@/lib/platform/pullDown'
import KeyboardSpace from './KeyboardSpace'
import { coveredProps, useOverlays } from './overlays'
import Pressable from './Pressable'

const FILL = { flex: 1 }

/** A long pull, or a short flick. */
const isDismissal = (distance: number, speed: number): boolean => distance > (speed > 600 ? 24 : 120)

interface OverlayProps {
  label: string
  onClose: () => void
  placement: 'bottom' | 'center'
  className: string
  children: ReactNode
}

function Layer({ label, onClose, placement, className, children }: OverlayProps): ReactElement {
  const id = useId()
  const panel = useRef<View>(null)
  const isOnTop = useOverlays(({ open }) => !open.includes(id) || open.at(-1) === id)
  const { top } = useSafeAreaInsets()
  useModalFocus(panel, onClose, isOnTop)

  useEffect(() => {
    useOverlays.setState(({ open }) => ({ open: [...open, id] }))
    return () => useOverlays.setState(({ open }) => ({ open: open.filter((other) => other !== id) }))
  }, [id])

  useEffect(() => {
    if (Platform.OS !== 'android' || !isOnTop) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => (onClose(), true))
    return () => subscription.remove()
  }, [onClose, isOnTop])

  const release = (distance: number, speed: number) => isDismissal(distance, speed) && onClose()
  const pressBackdrop = (): void => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())

  return (
    <KeyboardSpace className="bg-backdrop absolute inset-0" {...coveredProps(!isOnTop)}>
      <Rising style={FILL}>
        <Pullable onRelease={release}>
          <View
            className={cn('flex-1 items-center', placement === 'bottom' ? 'justify-end' : 'justify-center p-4')}
            style={{ paddingTop: top + 16 }}
          >
            <Pressable testID="backdrop" aria-hidden tabIndex={-1} onPress={pressBackdrop} className="absolute inset-0" />
            <View
              ref={panel}
              role="dialog"
              aria-label={label}
              tabIndex={-1}
              onAccessibilityEscape={onClose}
              className={cn('bg-surface web:outline-none w-full shrink overflow-hidden', className)}
            >
              {children}
            </View>
          </View>
        </Pullable>
      </Rising>
    </KeyboardSpace>
  )
}

/** The base of sheets and dialogs: shown while mounted, and only while its screen is the one in view. */
export default function Overlay(props: OverlayProps): ReactElement | null {
  return useIsFocused() ? (
    <Portal>
      <Layer {...props} />
    </Portal>
  ) : null
}
