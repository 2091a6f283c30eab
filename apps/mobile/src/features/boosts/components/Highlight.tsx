import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import Card from '@/components/Card'
import Icon, { type IconName } from '@/components/Icon'
import Text from '@/components/Text'

interface HighlightProps {
  icon?: IconName
  title: string
  hint: string
  children?: ReactNode
}

/** One fact about boosting, and what to do about it. */
export default function Highlight({ icon = 'rocket', title, hint, children }: HighlightProps): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="border-boost-line bg-boost-soft size-11 items-center justify-center rounded-full border">
          <Icon name={icon} size={22} color="boost" />
        </View>
        <View className="flex-1">
          <Text variant="heading">{title}</Text>
          <Text variant="meta">{hint}</Text>
        </View>
      </View>
      {children}
    </Card>
  )
}
