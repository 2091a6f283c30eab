import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import IconButton from '@/components/IconButton'
import { goTo } from '@/lib/navigation'
import { useInbox } from './api'

export default function Bell(): ReactElement {
  const { t } = useTranslation()
  const total = useInbox().data?.reduce((sum, { isRead, count }) => sum + (isRead ? 0 : count), 0) ?? 0
  const label = total > 0 ? t('inbox.bell', { total }) : t('inbox.title')
  return <IconButton icon="notifications-outline" label={label} count={total} onPress={() => goTo('Inbox')} />
}
