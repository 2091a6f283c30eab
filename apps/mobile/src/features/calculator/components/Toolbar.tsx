import { isEmptyTrade, swapSides } from '@pet-trade/core'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import IconButton from '@/components/IconButton'
import { currentDraft, editDraft, NO_SIDES, undoDraft, useDraft } from '@/features/calculator/draft'
import { replaceDraft } from '@/features/calculator/replaceDraft'

interface ToolbarProps {
  onType: () => void
  /** Given while the trade needs evening out. On a small phone the fixes are out of view. */
  onShowFixes?: () => void
}

const EditButtons = memo(function EditButtons(): ReactElement {
  const { t } = useTranslation()
  const isEmpty = useDraft(({ sides }) => isEmptyTrade(sides))
  const canUndo = useDraft(({ past }) => past.length > 0)
  return (
    <View className="flex-row">
      <IconButton
        icon="swap-horizontal"
        label={t('calculator.swap')}
        disabled={isEmpty}
        onPress={() => editDraft(swapSides(currentDraft()))}
      />
      <IconButton icon="arrow-undo-outline" label={t('calculator.undo')} disabled={!canUndo} onPress={undoDraft} />
      <IconButton icon="trash-outline" label={t('calculator.clear')} disabled={isEmpty} onPress={() => replaceDraft(NO_SIDES)} />
    </View>
  )
})

function Toolbar({ onType, onShowFixes }: ToolbarProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-1">
      <Button
        variant="secondary"
        size="sm"
        icon="flash-outline"
        label={t(onShowFixes ? 'calculator.typed.openShort' : 'calculator.typed.open')}
        aria-label={t('calculator.typed.open')}
        onPress={onType}
        className="grow"
      />
      {onShowFixes && (
        <Button size="sm" icon="arrow-down" label={t('calculator.fixes.show')} onPress={onShowFixes} className="grow" />
      )}
      <EditButtons />
    </View>
  )
}

export default memo(Toolbar)
