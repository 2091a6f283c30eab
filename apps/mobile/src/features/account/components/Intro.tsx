import type { ReactElement } from 'react'
import { View } from 'react-native'
import Icon, { type IconName } from '@/components/Icon'
import Text from '@/components/Text'

export default function Intro({ icon, title, text }: { icon: IconName; title: string; text: string }): ReactElement {
  return (
    <View className="items-center gap-1">
      <View className="bg-tint border-tint-strong mb-1 size-18 items-center justify-center rounded-full border">
        <Icon name={icon} size={32} color="brand" />
      </View>
      <Text variant="title" role="heading" aria-level={2} className="text-center">
        {title}
      </Text>
      <Text variant="meta" className="text-center">
        {text}
      </Text>
    </View>
  )
}
