import type { Scammer } from '@pet-trade/core/api/scams'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Badge from '@/components/Badge'
import Card from '@/components/Card'
import Text from '@/components/Text'
import EvidenceStrip from './EvidenceStrip'

export default function ScammerCard({ scammer }: { scammer: Scammer }): ReactElement {
  const { t } = useTranslation()
  const { gameUsername, status, reportCount, imageUrls } = scammer
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Badge tone={status === 'confirmed' ? 'lose' : 'warn'} icon="warning-outline" label={t(`scams.statuses.${status}`)} />
        <Text variant="caption">{t('scams.reportCount', { total: reportCount })}</Text>
      </View>
      <Text variant="heading">{gameUsername}</Text>
      <Text variant="meta">{t(`scams.statusMeanings.${status}`)}</Text>
      <EvidenceStrip urls={imageUrls} />
    </Card>
  )
}
