import { RARITIES } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import ChipGroup from '@/components/ChipGroup'
import IconButton from '@/components/IconButton'
import Section from '@/components/Section'
import Sheet from '@/components/Sheet'
import { SORTS, type Filters } from '@/features/values/listing'

export default function FilterButton({ filters, onChange }: { filters: Filters; onChange: (to: Filters) => void }): ReactElement {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const close = (): void => setIsOpen(false)
  const count = Number(filters.rarity !== 'all') + Number(filters.sort !== 'best')

  return (
    <>
      <IconButton icon="options-outline" label={t('values.filter', { count })} count={count} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('values.filterTitle')} onClose={close} footer={<Button label={t('common.done')} onPress={close} />}>
          <Section title={t('item.rarity')}>
            <ChipGroup
              label={t('item.rarity')}
              options={['all', ...RARITIES]}
              value={filters.rarity}
              labelOf={(rarity) => (rarity === 'all' ? t('item.groups.all') : t(`item.rarities.${rarity}`))}
              onChange={(rarity) => onChange({ ...filters, rarity })}
            />
          </Section>
          <Section title={t('values.sort')}>
            <ChipGroup
              label={t('values.sort')}
              options={SORTS}
              value={filters.sort}
              labelOf={(sort) => t(`values.sorts.${sort}`)}
              onChange={(sort) => onChange({ ...filters, sort })}
            />
          </Section>
        </Sheet>
      )}
    </>
  )
}
