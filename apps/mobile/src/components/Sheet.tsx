import { type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { cn } from '@/lib/cn'
import { PullHandle } from '@/lib/platform/pullDown'
import IconButton from './IconButton'
import Overlay from './Overlay'
import Text from './Text'

interface SheetProps {
  title: string
  onClose: () => void
  /** False for content that scrolls by itself. The sheet then takes the full height, with no padding. */
  scrolls?: boolean
  footer?: ReactNode
  children: ReactNode
}

function Header({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>): ReactElement {
  const { t } = useTranslation()
  return (
    <PullHandle>
      <View className="bg-line-strong mt-1.5 h-1 w-9 self-center rounded-full" />
      <View className="flex-row items-center pr-1.5 pb-0.5 pl-4">
        {/* It grows as little as a screen's title does, to leave large text its room below. */}
        <Text
          variant="title"
          role="heading"
          aria-level={2}
          maxFontSizeMultiplier={1.25}
          className="web:text-[min(1.125rem,22px)] flex-1 text-lg"
        >
          {title}
        </Text>
        <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
      </View>
    </PullHandle>
  )
}

/**
 * A bottom sheet, shown while mounted. Its content renders in a portal one step late,
 * so a text field's state must live in a component inside the sheet or the cursor jumps on phones.
 */
export default function Sheet({ title, onClose, scrolls = true, footer, children }: SheetProps): ReactElement {
  const { bottom } = useSafeAreaInsets()
  return (
    <Overlay label={title} onClose={onClose} placement="bottom" className={cn('max-w-page rounded-t-2xl', !scrolls && 'flex-1')}>
      <Header title={title} onClose={onClose} />
      {scrolls ? (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-4 pb-4">
          {children}
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer && <View className="border-line gap-2 border-t px-4 py-3">{footer}</View>}
      <View style={{ height: bottom }} />
    </Overlay>
  )
}
