import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/commons/Button'
import EmptyState from '@/components/commons/EmptyState'
import Padded from '@/components/commons/Padded'
import { goTo } from '@/lib/navigation'
import { useIsPro } from '@/store/session'

/** Shows its children to Pro, and anyone else what Pro would bring. */
export default function ProFirst({ hint, children }: { hint: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation()
  if (useIsPro()) return <>{children}</>
  return (
    <Padded>
      <EmptyState icon="star-outline" title={t('common.proTitle')} hint={hint}>
        <Button label={t('common.seePro')} onPress={() => goTo('Paywall')} />
      </EmptyState>
    </Padded>
  )
}
