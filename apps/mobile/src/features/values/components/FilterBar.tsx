import { CATEGORIES, RARITIES, type Form } from '@pet-trade/core'
import { memo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import Button from '@/components/Button'
import OfflineNotice from '@/components/OfflineNotice'
import Chip from '@/components/Chip'
import ChipGroup from '@/components/ChipGroup'
import Section from '@/components/Section'
import Sheet from '@/components/Sheet'
import { FormStrip } from '@/features/items'
import { SORTS, type Filters } from '@/features/values/listing'

interface FilterBarProps {
  filters: Filters
  onFilter: (filters: Filters) => void
  form: Form
  onForm: (form: Form) => void
}

function FilterBar({ filters, onFilter, form, onForm }: FilterBarProps): ReactElement {
  const { t } = useTranslation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { category, rarity, sort } = filters
  const change = (changed: Partial<Filters>): void => onFilter({ ...filters, ...changed })
  const rarityLabel = (option: Filters['rarity']): string => (option === 'all' ? t('values.all') : t(`item.rarities.${option}`))
  const applied = [rarity !== 'all' && rarityLabel(rarity), sort !== 'best' && t(`values.sorts.${sort}`)].filter(Boolean)

  return (
    <View className="border-line border-b py-1">
      <OfflineNotice message={t('common.savedValues')} className="mx-4 mt-1" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-4"
      >
        <Chip
          icon="options-outline"
          label={applied.join(' · ') || t('values.filter')}
          isOn={applied.length > 0}
          onPress={() => setIsSheetOpen(true)}
        />
        <ChipGroup
          label={t('item.category')}
          options={['all', ...CATEGORIES]}
          value={category}
          labelOf={(option) => (option === 'all' ? t('values.all') : t(`values.categories.${option}`))}
          onChange={(option) => change({ category: option })}
        />
      </ScrollView>
      {(category === 'all' || category === 'pet') && <FormStrip form={form} onChange={onForm} />}

      {isSheetOpen && (
        <Sheet
          title={t('values.filterTitle')}
          onClose={() => setIsSheetOpen(false)}
          footer={<Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} />}
        >
          <Section title={t('item.rarity')}>
            <ChipGroup
              label={t('item.rarity')}
              options={['all', ...RARITIES]}
              value={rarity}
              labelOf={rarityLabel}
              onChange={(option) => change({ rarity: option })}
            />
          </Section>
          <Section title={t('values.sort')}>
            <ChipGroup
              label={t('values.sort')}
              options={SORTS}
              value={sort}
              labelOf={(option) => t(`values.sorts.${option}`)}
              onChange={(option) => change({ sort: option })}
            />
          </Section>
        </Sheet>
      )}
    </View>
  )
}

export default memo(FilterBar)
