import type { Fix } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import type { Reading } from '@/features/calculator/reading'
import { figureText } from '@/features/calculator/verdictText'
import { lineText } from '@/features/items'
import { LineTile } from '@/features/sides'

interface FixCardProps {
  fix: Fix
  action: string
  reading: Reading
  onPress: () => void
}

export default function FixCard({ fix, action, reading, onPress }: FixCardProps): ReactElement {
  const names = fix.lines.map((line) => lineText(line, reading.catalogue)).join(' + ')
  const worth = figureText(fix.units, reading)
  return (
    <Card onPress={onPress} className="flex-row flex-wrap items-center gap-x-3 gap-y-1 p-2">
      <View className="flex-row gap-1.5">
        {fix.lines.map((line, at) => (
          <LineTile key={at} line={line} size={44} />
        ))}
      </View>
      <View className="w-[7rem] grow items-start">
        <Text variant="caption">{action}</Text>
        <Text variant="label">{names}</Text>
      </View>
      <View className="ml-auto flex-row items-center gap-1.5">
        <Text variant="figure" className="text-base">
          {worth}
        </Text>
        <Icon name={fix.action === 'add' ? 'add-circle' : 'remove-circle'} size={28} color="brand" />
      </View>
    </Card>
  )
}
