import { DAILY_BOOSTS } from '@pet-trade/core'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon, { type IconName } from '@/components/Icon'
import Text from '@/components/Text'
import { busyHoursQuery } from '@/features/boosts/api'
import { useBoostAllowance } from '@/features/boosts/useBoostAllowance'
import { clockText, whenText } from '@/lib/dates'
import { useIsPro } from '@/lib/session'

function Fact({ icon, name, value }: { icon: IconName; name: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-2">
      <Icon name={icon} size={18} color="brand" />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        <Text variant="meta">{name}</Text>
        <Text variant="label">{value}</Text>
      </View>
    </View>
  )
}

export default function BoostFacts({ now, endsAt }: { now: number; endsAt: number }): ReactElement {
  const { t } = useTranslation()
  const allowance = useBoostAllowance()
  const busiest = useQuery(busyHoursQuery).data?.busiest
  const left = useIsPro()
    ? allowance && t('boosts.sheet.leftOf', { left: allowance.left, total: DAILY_BOOSTS })
    : t('boosts.sheet.withPro', { total: DAILY_BOOSTS })

  return (
    <View className="gap-3">
      <Fact icon="time-outline" name={t('boosts.sheet.ends')} value={whenText(endsAt, now)} />
      {left && <Fact icon="rocket-outline" name={t('boosts.sheet.left')} value={left} />}
      {busiest && Date.parse(busiest.to) > now && (
        <Fact
          icon="people-outline"
          name={t('boosts.sheet.busiest')}
          value={t(Date.parse(busiest.from) > now ? 'boosts.sheet.span' : 'boosts.sheet.busyNow', {
            from: clockText(busiest.from),
            to: clockText(busiest.to),
          })}
        />
      )}
      <Text variant="caption">{t('boosts.sheet.busyHint')}</Text>
    </View>
  )
}
