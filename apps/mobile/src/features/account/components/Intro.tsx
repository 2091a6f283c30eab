import type { ReactElement } from 'react'
import { View } from 'react-native'
import Icon, { type IconName } from '@/components/Icon'
import Text from '@/components/Text'

export default function Intro({ icon, title, text }: { icon: IconName; title: string; text: string }): ReactElement {
  return (
    <View className="items-center gap-2">
      <View className="bg-tint size-[64px] items-center justify-center rounded-full">
        <Icon name={icon} size={32} color="brand" />
      </View>
      <Text variant="display" role="heading" aria-level={2} className="text-brand text-center">
        {title}
      </Text>
      <Text variant="meta" className="text-center">
        {text}
      </Text>
    </View>
  )
}
