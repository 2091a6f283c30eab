import { addLine, appraise, displayValue, lineOf, type AddRefusal, type Form, type Item, type TradeLine } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import { useCatalogue } from '@/features/items'
import { ItemPicker } from '@/features/picker'
import SideCard from './SideCard'
import SlotEditor from './SlotEditor'

interface SideGridProps {
  title: string
  lines: TradeLine[]
  onChange: (lines: TradeLine[]) => void
  /** The side that the player gives, for which their own items are offered. */
  isOwn?: boolean
}

/** One editable side of a trade: nine slots with their picker, editor and total. */
export default function SideGrid({ title, lines, onChange, isOwn }: SideGridProps): ReactElement {
  const { t } = useTranslation()
  const [open, setOpen] = useState<TradeLine | 'picker' | null>(null)
  const { give, unlisted } = appraise({ give: lines, get: [] }, useCatalogue())
  const total = unlisted.length > 0 ? t('item.notListed') : displayValue(give)
  const close = (): void => setOpen(null)

  const add = (item: Item, form: Form): AddRefusal | void => {
    const added = addLine(lines, lineOf(item.id, form))
    return Array.isArray(added) ? onChange(added) : added
  }

  return (
    <>
      <SideCard title={title} total={total} lines={lines} onPressSlot={(line) => setOpen(line ?? 'picker')} />
      {open === 'picker' ? (
        <ItemPicker
          title={title}
          lines={lines}
          isOwn={isOwn}
          onPick={add}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        />
      ) : (
        open && <SlotEditor lines={lines} opened={open} onEdit={(edit) => onChange(edit(lines))} onClose={close} />
      )}
    </>
  )
}
