import { FAIR_PERCENT, VERDICTS } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Section from '@/components/Section'
import Sheet from '@/components/Sheet'
import Text from '@/components/Text'
import { ItemTile } from '@/features/items'
import { VerdictBadge } from '@/features/sides'
import { useHasExternalValues } from '@/lib/api/system'

const SAMPLE_PET = { name: 'Dog', category: 'pet', rarity: 'common', imageUrl: null } as const
const FORMS = ['NP', 'FR', 'N', 'M'] as const
const TIPS = ['units', 'estimates', 'external', 'safety'] as const

export default function HelpSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const hasExternal = useHasExternalValues()
  return (
    <Sheet title={t('calculator.help.title')} onClose={onClose}>
      <View className="gap-2">
        {VERDICTS.map((verdict) => (
          <View key={verdict} className="flex-row flex-wrap items-start gap-x-3">
            <View className="w-[4rem] items-start">
              <VerdictBadge verdict={verdict} />
            </View>
            <Text variant="meta" className="text-ink w-[8rem] grow">
              {t(`calculator.help.verdicts.${verdict}`, { percent: FAIR_PERCENT })}
            </Text>
          </View>
        ))}
      </View>
      <Section title={t('calculator.help.formsTitle')}>
        {FORMS.map((form) => (
          <View key={form} className="flex-row items-center gap-3">
            <ItemTile item={SAMPLE_PET} form={form} size={44} />
            <Text variant="meta" className="text-ink flex-1">
              {t(`calculator.help.forms.${form}`)}
            </Text>
          </View>
        ))}
      </Section>
      <Section title={t('calculator.help.goodToKnow')}>
        {TIPS.filter((tip) => hasExternal || tip !== 'external').map((tip) => (
          <Text key={tip} variant="meta">
            {t(`calculator.help.tips.${tip}`)}
          </Text>
        ))}
      </Section>
    </Sheet>
  )
}
