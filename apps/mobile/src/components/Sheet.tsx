import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { DragArea, MovingView } from '@/lib/platform/motion'
import IconButton from './IconButton'
import Overlay from './Overlay'
import Text from './Text'
import ToastSlot from './ToastSlot'

const SETTLE = { transitionProperty: 'transform', transitionDuration: '150ms' } as const

/** A long pull, or a short flick. */
const isDismissal = (distance: number, speed: number): boolean => distance > (speed > 600 ? 24 : 120)

interface SheetProps {
  title: string
  onClose: () => void
  /** False for content that scrolls by itself. The sheet then takes the full height, with no padding. */
  scrolls?: boolean
  footer?: ReactNode
  children: ReactNode
}

function Panel({ title, onClose, scrolls = true, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  const [pulled, setPulled] = useState(0)
  return (
    <MovingView
      style={{ flexGrow: 1, flexShrink: 1, transform: [{ translateY: Math.max(pulled, 0) }], ...(pulled === 0 && SETTLE) }}
    >
      {/* Inside a sheet as tall as its content, a toast would push the controls up. */}
      {scrolls && <ToastSlot />}
      <View className="bg-surface shrink grow overflow-hidden rounded-t-2xl" style={{ paddingBottom: bottom }}>
        <DragArea onDrag={setPulled} onRelease={(distance, speed) => isDismissal(distance, speed) && onClose()}>
          <View className="bg-line-strong mx-auto mt-1.5 h-1 w-9 rounded-full" />
          <View className="flex-row items-center pr-1.5 pb-0.5 pl-4">
            {/* It grows as little as a screen's title does, to leave large text its room below. */}
            <Text
              variant="title"
              role="heading"
              aria-level={2}
              maxFontSizeMultiplier={1.25}
              className="web:text-[min(1.125rem,22px)] flex-1 py-2 text-lg leading-tight"
            >
              {title}
            </Text>
            <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
          </View>
        </DragArea>
        {scrolls ? (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-4 pb-4">
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {!scrolls && <ToastSlot />}
        {footer && <View className="border-line gap-2 border-t px-4 py-3">{footer}</View>}
      </View>
    </MovingView>
  )
}

/**
 * A bottom sheet, shown while mounted. Its content renders in a portal one step late,
 * so a text field's state must live in a component inside the sheet or the cursor jumps on phones.
 */
export default function Sheet(props: SheetProps): ReactElement {
  return (
    <Overlay label={props.title} kind={props.scrolls === false ? 'fullSheet' : 'sheet'} onClose={props.onClose}>
      <Panel {...props} />
    </Overlay>
  )
}
