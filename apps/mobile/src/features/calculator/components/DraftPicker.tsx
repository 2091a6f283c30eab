import { lineOf, SIDES, type Side } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import ChipGroup from '@/components/ChipGroup'
import { addToDraft } from '@/features/calculator/draft'
import { usePricedDraft } from '@/features/calculator/pricedTrade'
import { totalText } from '@/features/calculator/verdictText'
import { ItemPicker } from '@/features/picker'
import RunningVerdict from './verdict/RunningVerdict'

/** One visit fills both sides: the footer switches between them and keeps the verdict in view. */
export default function DraftPicker({ firstSide, onClose }: { firstSide: Side; onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const [side, setSide] = useState(firstSide)
  const trade = usePricedDraft()
  const { sides, explanation, reading } = trade

  return (
    <ItemPicker
      title={t(`trade.sides.${side}`)}
      lines={sides[side]}
      isOwn={side === 'give'}
      valueSet={reading.valueSet}
      onPick={(item, form) => addToDraft(side, lineOf(item.id, form))}
      onClose={onClose}
      footer={
        <View className="-mt-2 gap-1">
          <ChipGroup
            fills
            label={t('trade.side.chooser')}
            options={SIDES}
            value={side}
            labelOf={(option) => `${t(`trade.sides.${option}`)} · ${totalText(sides, option, explanation, reading)}`}
            onChange={setSide}
          />
          <View className="flex-row gap-2">
            <RunningVerdict trade={trade} className="flex-1" />
            <Button label={t('common.done')} onPress={onClose} className="min-w-24" />
          </View>
        </View>
      }
    />
  )
}
