import { DAILY_POSTS } from '@pet-trade/core'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { SuspensionNotice } from '@/features/players'
import { useHasExternalValues } from '@/lib/api/system'
import { whenSignedIn } from '@/lib/gates'
import { goBack } from '@/lib/navigation'
import { useMe } from '@/lib/session'
import { toast } from '@/lib/toasts'
import { billing } from './billing'
import Intro from './components/Intro'
import LegalLinks from './components/LegalLinks'
import Offer from './components/Offer'
import { planText } from './planText'

const BENEFITS = [
  ['boosts', 'rocket-outline'],
  ['tracker', 'egg-outline'],
  ['external', 'git-compare-outline'],
  ['posts', 'storefront-outline'],
  ['analytics', 'stats-chart-outline'],
  ['warnings', 'shield-checkmark-outline'],
  ['saved', 'bookmark-outline'],
  ['profile', 'color-palette-outline'],
  ['ads', 'eye-off-outline'],
] as const

export default function PaywallScreen(): ReactElement {
  const { t } = useTranslation()
  const me = useMe()
  const hasExternalValues = useHasExternalValues()
  const restoring = useMutation({
    mutationFn: billing.restore,
    onSuccess: ({ isPro }) => (isPro ? toast.success(t('account.pro.restored')) : toast.info(t('account.pro.nothingToRestore'))),
  })

  return (
    <Screen title={t('account.pro.title')}>
      <SuspensionNotice />
      <Intro icon="diamond" title={t(me?.isPro ? 'account.pro.active' : 'account.pro.pitch')} text={planText(me)} />
      <Card className="gap-2 rounded-2xl px-4 py-3">
        {BENEFITS.filter(([name]) => name !== 'external' || hasExternalValues).map(([name, icon]) => (
          <View key={name} className="flex-row items-center gap-3">
            <Icon name={icon} color="brand" />
            <Text className="flex-1">{t(`account.pro.benefits.${name}`, DAILY_POSTS)}</Text>
          </View>
        ))}
      </Card>
      {me?.isPro ? <Button label={t('common.done')} onPress={goBack} /> : <Offer />}
      <View>
        <Button
          variant="secondary"
          size="sm"
          label={t('account.pro.restore')}
          isBusy={restoring.isPending}
          onPress={() => whenSignedIn(() => restoring.mutate())}
        />
        <LegalLinks />
      </View>
    </Screen>
  )
}
