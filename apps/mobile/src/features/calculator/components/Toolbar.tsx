import { isEmptyTrade } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import Button from '@/components/Button'
import IconButton from '@/components/IconButton'
import { NO_SIDES, undoDraft, useDraft } from '@/features/calculator/draft'
import { replaceDraft } from '@/features/calculator/replaceDraft'
import { goTo } from '@/lib/navigation'
import TypedTradeSheet from './typed/TypedTradeSheet'

const TOOL = { variant: 'secondary', size: 'sm', className: 'grow gap-1.5 px-2' } as const
/** On a narrower phone they would push Undo and Clear on to a second row. */
const ICONS_FROM_WIDTH = 375

export default function Toolbar(): ReactElement {
  const { t } = useTranslation()
  const [isTyping, setIsTyping] = useState(false)
  const isEmpty = useDraft(({ sides }) => isEmptyTrade(sides))
  const canUndo = useDraft(({ past }) => past.length > 0)
  const hasIcons = useWindowDimensions().width >= ICONS_FROM_WIDTH
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-1.5">
      <Button
        {...TOOL}
        icon={hasIcons ? 'flash-outline' : undefined}
        label={t('calculator.typed.open')}
        onPress={() => setIsTyping(true)}
      />
      <Button
        {...TOOL}
        icon={hasIcons ? 'bag-handle-outline' : undefined}
        label={t('picker.mine')}
        onPress={() => goTo('MyItems')}
      />
      <View className="flex-row">
        <IconButton icon="arrow-undo-outline" label={t('calculator.undo')} disabled={!canUndo} onPress={undoDraft} />
        <IconButton
          icon="trash-outline"
          label={t('calculator.clear')}
          disabled={isEmpty}
          onPress={() => replaceDraft(NO_SIDES)}
        />
      </View>
      {isTyping && <TypedTradeSheet onClose={() => setIsTyping(false)} />}
    </View>
  )
}
