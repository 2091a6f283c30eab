import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import HeaderBand, { type HeaderBandProps } from './HeaderBand'
import KeyboardSpace from './KeyboardSpace'
import Padded from './Padded'
import ScreenFooter from './ScreenFooter'

interface ScreenProps extends HeaderBandProps {
  /** False when the content scrolls by itself, as a List does. It then gets no padding either. */
  scrolls?: boolean
  /** The main action, pinned above the keyboard and the home bar. */
  footer?: ReactNode
  children: ReactNode
}

/** The frame of every screen: the header band, a column of readable width, and room for the keyboard and system bars. */
export default function Screen({ scrolls = true, footer, children, ...header }: ScreenProps): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets()
  return (
    <KeyboardSpace className="bg-page flex-1">
      <HeaderBand {...header} />
      <View
        className="max-w-page w-full flex-1 self-center"
        style={{ paddingBottom: header.isTab ? 0 : bottom, paddingLeft: left, paddingRight: right }}
      >
        {scrolls ? (
          <Padded>{children}</Padded>
        ) : (
          <View className="flex-1">
            {/* Out of the flow and contained, so that a change in it lays out nothing around it. */}
            <View className="web:contain-strict absolute inset-0">{children}</View>
          </View>
        )}
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </View>
    </KeyboardSpace>
  )
}
