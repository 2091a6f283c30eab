import { SECOND_MS } from '@pet-trade/core'
import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Rising } from '@/lib/platform/motion'
import { hideToast, useToast, type Toast } from '@/lib/toasts'
import Button from './Button'
import Icon, { type IconName } from './Icon'
import KeyboardSpace from './KeyboardSpace'
import Text from './Text'

const ICONS: Record<Toast['tone'], IconName> = { success: 'checkmark-circle', error: 'alert-circle', info: 'information-circle' }
/** Clears the tab bar and its banner, or a sheet's buttons. */
const LEAST_LIFT = 120

/** Draws the latest toast, above the keyboard. Taps pass through it, except on its button. */
export default function ToastHost(): ReactElement {
  const current = useToast((state) => state.current)
  const lift = useToast(({ footerHeight }) => Math.max(LEAST_LIFT, footerHeight + 8))
  const { bottom } = useSafeAreaInsets()

  useEffect(() => {
    if (!current) return
    AccessibilityInfo.announceForAccessibility(current.message)
    const timer = setTimeout(hideToast, (current.action || current.tone === 'error' ? 6 : 3) * SECOND_MS)
    return () => clearTimeout(timer)
  }, [current])

  const act = (): void => {
    hideToast()
    current?.action?.run()
  }

  return (
    <KeyboardSpace pointerEvents="box-none" className="absolute inset-0 justify-end">
      <View role="status" pointerEvents="box-none" className="px-4" style={{ marginBottom: bottom + lift }}>
        {current && (
          <Rising pointerEvents="box-none">
            <View
              pointerEvents={current.action ? 'auto' : 'none'}
              className="bg-inverse max-w-dialog min-h-12 w-full flex-row items-center gap-2 self-center rounded-xl py-1.5 pr-1.5 pl-3"
            >
              <Icon name={ICONS[current.tone]} color="on-inverse" />
              <Text variant="label" className="text-on-inverse flex-1">
                {current.message}
              </Text>
              {current.action && <Button variant="soft" size="sm" label={current.action.label} onPress={act} />}
            </View>
          </Rising>
        )}
      </View>
    </KeyboardSpace>
  )
}
