import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/commons/Button'
import EmptyState from '@/components/commons/EmptyState'
import Padded from '@/components/commons/Padded'
import { openSignIn } from '@/lib/gates'
import { useMe } from '@/store/session'

/** Shows its children to a signed-in player, and a guest what signing in would bring. */
export default function SignInFirst({ hint, children }: { hint: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation()
  if (useMe()?.hasProfile) return <>{children}</>
  return (
    <Padded>
      <EmptyState icon="person-circle-outline" title={t('common.signInTitle')} hint={hint}>
        <Button label={t('common.signIn')} onPress={() => openSignIn()} />
      </EmptyState>
    </Padded>
  )
}
