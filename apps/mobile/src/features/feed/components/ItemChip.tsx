import type { ItemFilter } from '@pet-trade/core/api/feed'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Chip from '@/components/Chip'
import { shownItem, useCatalogue } from '@/features/items'
import { ItemPicker } from '@/features/picker'

interface ItemChipProps {
  side: keyof ItemFilter
  filter: ItemFilter
  onChange: (filter: ItemFilter) => void
}

/** One filter. A tap chooses its item, and another clears it. */
export default function ItemChip({ side, filter, onChange }: ItemChipProps): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const [isPicking, setIsPicking] = useState(false)
  const itemId = filter[side]

  const choose = (id?: string): void => {
    setIsPicking(false)
    onChange(Object.fromEntries(Object.entries({ ...filter, [side]: id }).filter(([, chosen]) => chosen)))
  }

  return (
    <>
      <Chip
        isOn={Boolean(itemId)}
        icon={itemId ? 'close' : 'search-outline'}
        label={itemId ? t(`feed.${side}.chosen`, { item: shownItem(itemId, catalogue).name }) : t(`feed.${side}.choose`)}
        onPress={() => (itemId ? choose() : setIsPicking(true))}
        className="max-w-full"
      />
      {isPicking && (
        <ItemPicker
          title={t(`feed.${side}.choose`)}
          withForm={false}
          onPick={({ id }) => choose(id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  )
}
