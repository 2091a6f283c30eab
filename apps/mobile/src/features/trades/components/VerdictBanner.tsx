import { displayValue, type Appraisal } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from '@/components/Icon'
import Notice from '@/components/Notice'
import Text from '@/components/Text'
import { TONES } from '@/components/tones'
import { linesText, useCatalogue } from '@/features/items'
import { VERDICT_ICONS } from '@/features/sides'
import { cn } from '@/lib/cn'

export default function VerdictBanner({ appraisal: { give, get, unlisted, verdict } }: { appraisal: Appraisal }): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  if (unlisted.length > 0)
    return <Notice tone="warn" message={t('trades.verdict.unlisted', { items: linesText(unlisted, catalogue) })} />
  if (!verdict) return <Notice message={t('trades.verdict.empty')} />

  const tone = TONES[verdict]
  return (
    <View
      testID="verdict"
      role="status"
      className={cn('flex-row flex-wrap items-center gap-x-3 rounded-xl px-3 py-2', tone.ground)}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon name={VERDICT_ICONS[verdict]} size={24} color={tone.icon} />
        <Text variant="display" className={tone.text}>
          {t(`trade.verdicts.${verdict}`)}
        </Text>
      </View>
      <Text variant="meta" className={cn('shrink', tone.text)}>
        {t(`trades.verdict.${verdict}`, { value: displayValue(Math.abs(get - give)) })}
      </Text>
    </View>
  )
}
