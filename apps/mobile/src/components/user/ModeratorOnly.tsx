import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import EmptyState from '@/components/commons/EmptyState'
import Padded from '@/components/commons/Padded'
import { useMe } from '@/store/session'

export default function ModeratorOnly({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation()
  if (useMe()?.role === 'moderator') return <>{children}</>
  return (
    <Padded>
      <EmptyState icon="lock-closed-outline" title={t('common.moderatorsOnly')} />
    </Padded>
  )
}
