import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { KeyboardSpace } from '@/lib/platform/keyboard'
import { HasFloatingButton } from './FloatingButton'
import Header, { type HeaderProps } from './Header'
import Padded from './Padded'
import ToastSlot from './ToastSlot'

interface ScreenProps extends HeaderProps {
  /** False when the content scrolls by itself, as a List does. It then gets no padding either. */
  scrolls?: boolean
  /** The main action, pinned above the keyboard and the home bar. */
  footer?: ReactNode
  /** The main action of a list: a FloatingButton. */
  floating?: ReactNode
  children: ReactNode
}

/** The frame of every screen: the header, a column of readable width, and room for the keyboard and system bars. */
export default function Screen({ scrolls = true, footer, floating, children, ...header }: ScreenProps): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets()
  const insets = { paddingBottom: header.isTab ? 0 : bottom, paddingLeft: left, paddingRight: right }
  return (
    <KeyboardSpace className="bg-page flex-1">
      <Header {...header} />
      <View className="max-w-page w-full flex-1 self-center" style={[insets, Boolean(footer) && { paddingBottom: 0 }]}>
        <View className="flex-1">
          {/* Out of the flow and contained, so that a change in it lays out nothing around it. */}
          <View className="web:contain-strict absolute inset-0">
            <HasFloatingButton value={Boolean(floating)}>{scrolls ? <Padded>{children}</Padded> : children}</HasFloatingButton>
          </View>
          {floating}
        </View>
        <ToastSlot />
      </View>
      {footer && (
        <View className="border-line bg-surface border-t" style={insets}>
          <View className="max-w-page w-full gap-2 self-center px-4 py-3">{footer}</View>
        </View>
      )}
    </KeyboardSpace>
  )
}
