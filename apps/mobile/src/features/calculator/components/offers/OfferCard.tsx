import { lineKeyOf, type BuiltOffer } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import type { Reading } from '@/features/calculator/reading'
import { figureText } from '@/features/calculator/verdictText'
import { linesText } from '@/features/items'
import { LineTile, VerdictBadge } from '@/features/sides'

interface OfferCardProps {
  offer: BuiltOffer
  reading: Reading
  onPress: () => void
}

export default function OfferCard({ offer: { aims, lines, units }, reading, onPress }: OfferCardProps): ReactElement {
  const { t } = useTranslation()
  const ends = aims.filter((aim) => aim !== 'even')
  return (
    <Card testID="built-offer" onPress={onPress} className="-mt-1.5 gap-2">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="heading" className="shrink">
          {t(`calculator.offers.aims.${ends.length > 1 ? 'only' : (ends[0] ?? 'even')}`)}
        </Text>
        <VerdictBadge verdict="fair" />
        <Text variant="figure" className="ml-auto">
          {figureText(units, reading)}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-2">
          {lines.map((line) => (
            <LineTile key={lineKeyOf(line)} line={line} size={48} />
          ))}
          <Text variant="meta" className="max-w-full">
            {linesText(lines, reading.catalogue)}
          </Text>
        </View>
        <Icon name="chevron-forward" color="subtle" />
      </View>
    </Card>
  )
}
