import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/lib/navigation'
import { editableItemQuery } from './api'
import ItemEditor from './components/ItemEditor'

export default function EditItemScreen({ route }: ScreenProps<'EditItem'>): ReactElement {
  const { t } = useTranslation()
  const itemId = route.params?.itemId ?? ''
  const query = useQuery({ ...editableItemQuery(itemId), enabled: itemId !== '' })
  if (!itemId || query.data) return <ItemEditor key={itemId} item={query.data} />
  return (
    <Screen title={t('catalogueAdmin.editTitle')}>
      <QueryState query={query} />
    </Screen>
  )
}
