import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import QueryState from '@/components/commons/QueryState'
import Screen from '@/components/commons/Screen'
import ModeratorOnly from '@/components/user/ModeratorOnly'
import { editableItemQuery } from '@/lib/api/catalogueAdmin'
import type { ScreenProps } from '@/lib/navigation'
import { useMe } from '@/store/session'
import ItemEditor from './components/ItemEditor'

export default function EditItemScreen({ route }: ScreenProps<'EditItem'>): ReactElement {
  const { t } = useTranslation()
  const itemId = route.params?.itemId ?? ''
  const isModerator = useMe()?.role === 'moderator'
  const query = useQuery({ ...editableItemQuery(itemId), enabled: isModerator && itemId !== '' })
  if (isModerator && (!itemId || query.data)) return <ItemEditor key={itemId} item={query.data} />
  return (
    <Screen title={t('catalogueAdmin.editTitle')}>
      <ModeratorOnly>
        <QueryState query={query} />
      </ModeratorOnly>
    </Screen>
  )
}
