import { BIG_CHANGE_PERCENT } from '@pet-trade/core'
import type { ImportSummary, SomeNames } from '@pet-trade/core/api/sheets'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from '@/components/Card'
import Notice from '@/components/Notice'
import Section from '@/components/Section'
import Text from '@/components/Text'
import { formedName, valueText } from '@/features/items'
import { i18n } from '@/lib/i18n'

const COUNTS = [
  'rows',
  'valuesRescaled',
  'valuesChanged',
  'valuesUnlisted',
  'newerValuesKept',
  'historyPoints',
  'estimatesReplaced',
] as const
const NAME_LISTS = ['added', 'reclassified', 'unplaced', 'ignoredColumns'] as const
const NAMES_SHOWN = 30

const namesText = ({ count, names }: SomeNames, separator = ', '): string => {
  const shown = names.slice(0, NAMES_SHOWN).join(separator)
  return count > NAMES_SHOWN ? i18n.t('catalogueAdmin.andMore', { names: shown, more: count - NAMES_SHOWN }) : shown
}

function Row({ label, figure, hint }: { label: string; figure: string | number; hint?: string }): ReactElement {
  return (
    <View accessible>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text className="shrink">{label}</Text>
        <Text variant="figure" className="shrink text-base">
          {figure}
        </Text>
      </View>
      {hint ? <Text variant="meta">{hint}</Text> : null}
    </View>
  )
}

export default function ImportPreview({ summary }: { summary: ImportSummary }): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <Section title={t('catalogueAdmin.preview')}>
        {!summary.changesAnything && <Notice message={t('catalogueAdmin.noChanges')} />}
        {summary.bigChanges > 0 && (
          <Notice
            tone="warn"
            icon="warning-outline"
            message={t('catalogueAdmin.bigChanges', { count: summary.bigChanges, percent: BIG_CHANGE_PERCENT })}
          />
        )}
        <Card className="gap-2">
          {[...COUNTS.filter((key) => summary[key] > 0), 'estimatesLeft' as const].map((key) => (
            <Row key={key} label={t(`catalogueAdmin.counts.${key}`)} figure={summary[key]} />
          ))}
          {NAME_LISTS.filter((key) => summary[key].count > 0).map((key) => (
            <Row key={key} label={t(`catalogueAdmin.names.${key}`)} figure={summary[key].count} hint={namesText(summary[key])} />
          ))}
        </Card>
      </Section>
      {summary.setAside.count > 0 && (
        <Section title={t('catalogueAdmin.setAside')}>
          <Notice tone="warn" icon="warning-outline" message={namesText(summary.setAside, '\n')} />
        </Section>
      )}
      {summary.changes.length > 0 && (
        <Section title={t('catalogueAdmin.largest')}>
          <Card className="gap-2">
            {summary.changes.map((change, index) => (
              <Row
                key={index}
                label={formedName(change, change.form)}
                figure={t('catalogueAdmin.fromTo', {
                  from: valueText(change.from ?? undefined),
                  to: valueText(change.to ?? undefined),
                })}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  )
}
