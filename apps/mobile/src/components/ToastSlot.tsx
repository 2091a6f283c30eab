import { useIsFocused } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { hideToast, useToast, type Toast } from '@/lib/toasts'
import Icon, { type IconName } from './Icon'
import { createPile, useIsOnTop } from './pile'
import Pressable from './Pressable'
import Text from './Text'

const ICONS: Record<Toast['tone'], IconName> = { success: 'checkmark-circle', error: 'alert-circle', info: 'information-circle' }

const slots = createPile()

function Bar({ tone, message, action, until }: Toast): ReactElement {
  const [msLeft] = useState(() => Math.max(0, until - Date.now()))
  const act = (): void => {
    hideToast()
    action?.run()
  }
  return (
    <Snackbar
      visible
      role="status"
      testID="toast"
      elevation={0}
      duration={msLeft}
      onDismiss={hideToast}
      wrapperStyle={{ position: 'relative', paddingBottom: 0 }}
      contentStyle={{ marginHorizontal: 0, marginVertical: 0 }}
    >
      <View className="min-h-12 flex-row items-center gap-2 px-3">
        <Icon name={ICONS[tone]} color="on-inverse" />
        <Text variant="meta" className="text-on-inverse flex-1 py-2">
          {message}
        </Text>
        {action && (
          <Pressable onPress={act} className="min-h-11 max-w-[40%] min-w-11 items-center justify-center px-1">
            <Text variant="label" className="text-inverse-brand">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </Snackbar>
  )
}

function Slot(): ReactElement | null {
  const { current, count } = useToast()
  return useIsOnTop(slots) && current ? <Bar key={count} {...current} /> : null
}

/** Each screen and sheet has one, and the topmost draws the toast. It takes room of its own, so it covers no control. */
export default function ToastSlot(): ReactElement | null {
  return useIsFocused() ? <Slot /> : null
}
