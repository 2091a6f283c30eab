import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import Text from './Text'

interface SectionProps {
  title: string
  /** Shown at the end of the title's line. */
  aside?: ReactNode
  children: ReactNode
}

export default function Section({ title, aside, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="heading" role="heading" aria-level={2} className="shrink">
          {title}
        </Text>
        {aside}
      </View>
      {children}
    </View>
  )
}
