import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import Icon, { type IconName } from './Icon'
import Text from './Text'

interface EmptyStateProps {
  icon: IconName
  title: string
  /** What to do next. */
  hint?: string
  children?: ReactNode
}

export default function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-6 py-10">
      <View className="bg-tint border-tint-strong mb-1 size-18 items-center justify-center rounded-full border">
        <Icon name={icon} size={34} color="brand" />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {hint ? (
        <Text variant="meta" className="text-center">
          {hint}
        </Text>
      ) : null}
      {children ? <View className="mt-2 max-w-full min-w-[160px] gap-2">{children}</View> : null}
    </View>
  )
}
