import {
  formOf,
  MAX_QUANTITY,
  partsOf,
  replaceLine,
  withoutLine,
  type Form,
  type TradeLine,
  type ValueSet,
} from '@pet-trade/core'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Sheet from '@/components/Sheet'
import { shownItem, useCatalogue } from '@/features/items'
import { FormTable } from '@/features/picker'
import LineAmount from './LineAmount'

interface SlotEditorProps {
  lines: TradeLine[]
  /** The line that was tapped. The editor stays on its slot. */
  opened: TradeLine
  valueSet?: ValueSet
  maxQuantity?: number
  /** Gets the change and not its result, so that the controls do not depend on `lines` and a tap redraws few of them. */
  onEdit: (edit: (lines: TradeLine[]) => TradeLine[]) => void
  onClose: () => void
  move?: { label: string; run: (slot: number) => void }
  /** Shown above the buttons: the running verdict. */
  summary?: ReactNode
  /** Further actions. */
  children?: ReactNode
}

/** Changes a line's form and quantity, or takes it away. Each tap counts at once. */
export default function SlotEditor({
  lines,
  opened,
  valueSet = 'values',
  maxQuantity = MAX_QUANTITY,
  onEdit,
  onClose,
  move,
  summary,
  children,
}: SlotEditorProps): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const [slot] = useState(lines.indexOf(opened))
  const line = lines[slot] ?? opened
  const item = catalogue.byId.get(line.itemId)

  const change = (parts: Partial<TradeLine>): void => onEdit((now) => replaceLine(now, slot, { ...now[slot]!, ...parts }))
  const changeForm = (form: Form): void => change(partsOf(form))

  const remove = (): void => {
    onEdit((now) => withoutLine(now, slot))
    onClose()
  }

  return (
    <Sheet
      title={shownItem(line.itemId, catalogue).name}
      onClose={onClose}
      footer={
        <>
          {summary}
          <View className="flex-row flex-wrap gap-2">
            <Button variant="danger" icon="trash-outline" label={t('trade.side.remove')} onPress={remove} className="grow" />
            <Button label={t('common.done')} onPress={onClose} className="grow-2" />
          </View>
        </>
      }
    >
      <LineAmount line={line} valueSet={valueSet} max={maxQuantity} onChange={(qty) => change({ qty })} />
      {item?.category === 'pet' && <FormTable values={item[valueSet]} chosen={formOf(line)} onChoose={changeForm} />}
      {move && <Button variant="secondary" icon="swap-horizontal" label={move.label} onPress={() => move.run(slot)} />}
      {children}
    </Sheet>
  )
}
