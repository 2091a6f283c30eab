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
    <View className="border-tint-strong bg-sunken items-center gap-3 rounded-xl border-2 border-dashed px-6 py-8">
      <View className="bg-tint size-20 items-center justify-center rounded-full">
        <Icon name={icon} size={38} color="brand-soft" />
      </View>
      <Text variant="heading" className="text-center text-lg">
        {title}
      </Text>
      {hint ? (
        <Text variant="meta" className="text-center">
          {hint}
        </Text>
      ) : null}
      {children}
    </View>
  )
}
