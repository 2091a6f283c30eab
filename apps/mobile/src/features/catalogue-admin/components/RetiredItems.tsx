import { nameKeyOf } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import MenuCard from '@/components/MenuCard'
import MenuRow from '@/components/MenuRow'
import Text from '@/components/Text'
import { kindText, useCatalogue } from '@/features/items'

const SHOWN = 3

/** No list or search shows a retired item, so this is the way back to one. */
export default function RetiredItems({ name, onPick }: { name: string; onPick: (itemId: string) => void }): ReactElement | null {
  const { t } = useTranslation()
  const items = [...useCatalogue().byId.values()].filter(
    (item) => item.isRetired && nameKeyOf(item.name).includes(nameKeyOf(name))
  )
  if (items.length === 0) return null
  return (
    <MenuCard title={t('catalogueAdmin.retiredItems')}>
      {items.slice(0, SHOWN).map((item) => (
        <MenuRow key={item.id} icon="time-outline" label={item.name} hint={kindText(item)} onPress={() => onPick(item.id)} />
      ))}
      {items.length > SHOWN && <Text variant="meta">{t('catalogueAdmin.moreRetired')}</Text>}
    </MenuCard>
  )
}
