import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import MenuRow from '@/components/MenuRow'
import { planText } from '@/features/account/planText'
import { goTo } from '@/lib/navigation'
import { useMe } from '@/lib/session'

export default function PlanRow(): ReactElement {
  const { t } = useTranslation()
  const me = useMe()
  const label = t(me?.isPro ? 'account.pro.title' : 'account.pro.get')
  return <MenuRow icon="diamond-outline" label={label} hint={planText(me)} onPress={() => goTo('Paywall')} />
}
