import { displayValue, groupDigits, HOUR_MS, variantOf, verdictOf, type Plan } from '@pet-trade/core'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import Notice from '@/components/Notice'
import Section from '@/components/Section'
import Text from '@/components/Text'
import { valueText } from '@/features/items'
import { useRules } from '@/features/tracker/store'

const ICONS = { win: 'trending-up-outline', fair: 'reorder-two-outline', lose: 'trending-down-outline' } as const

function Figure({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View className="max-w-full grow items-center">
      <Text variant="figure">{value}</Text>
      <Text variant="caption" className="text-center">
        {label}
      </Text>
    </View>
  )
}

export function WorkLeft({ plan: { left } }: { plan: Plan }): ReactElement | null {
  const { t } = useTranslation()
  const { pen } = useRules()
  if (!left?.tasks) return null
  const [playing, away] = [left.penTasks / pen.online, left.penTasks / pen.offline]
  const or = <Text variant="caption">{t('tracker.left.or')}</Text>
  return (
    <Section title={t('tracker.left.title')}>
      <Card className="flex-row flex-wrap items-center gap-1">
        <Figure value={groupDigits(String(left.tasks))} label={t('tracker.left.tasks', { count: left.tasks })} />
        {or}
        <Figure value={String(left.potions)} label={t('tracker.left.potions', { count: left.potions })} />
        {or}
        <Figure
          value={formatDistanceStrict(playing * HOUR_MS, 0, { unit: playing < 1 ? 'minute' : 'hour' })}
          label={t('tracker.left.pen')}
        />
      </Card>
      <Text variant="caption">{`${t('tracker.left.away', { time: formatDistanceStrict(away * HOUR_MS, 0) })} ${t('tracker.estimates')}`}</Text>
    </Section>
  )
}

export function GrowOrTrade({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation()
  const name = t(`item.variants.${variantOf(plan)}`)
  const { partsValue: parts, resultValue: result, neons, normals, missing } = plan
  const isListed = parts !== undefined && result !== undefined
  // Even a small loss is said plainly, since the growing is work too.
  const verdict = isListed && (result < parts ? 'lose' : verdictOf(parts, result))
  return (
    <Section title={t('tracker.worth.title')}>
      <Card className="gap-3">
        <View className="flex-row flex-wrap items-center gap-1">
          <Figure value={valueText(parts)} label={t('tracker.worth.parts', { total: neons.length + normals.length + missing })} />
          <Icon name="arrow-forward" />
          <Figure value={valueText(result)} label={t('tracker.worth.result', { name })} />
        </View>
        {isListed && verdict ? (
          <Notice
            tone={verdict}
            icon={ICONS[verdict]}
            message={t(`tracker.worth.${verdict}`, { name, value: displayValue(Math.abs(result - parts)) })}
          />
        ) : (
          <Notice tone="neutral" message={t('tracker.worth.unknown')} />
        )}
      </Card>
      <Text variant="caption">
        {(missing > 0 ? `${t('tracker.worth.missing', { count: missing })} ` : '') + t('calculator.cautions.age')}
      </Text>
    </Section>
  )
}
