import type { ReactElement } from 'react'
import { View } from 'react-native'
import { cn } from '@/lib/cn'
import Text from './Text'

/** How many things wait behind an icon. The class says which corner it sits on. */
export default function CountBadge({ count, className }: { count: number; className: string }): ReactElement | null {
  if (count === 0) return null
  return (
    <View className={cn('bg-alert-fill absolute min-w-4.5 items-center rounded-full px-1', className)}>
      <Text allowFontScaling={false} className="text-on-mark font-strong text-[11px] leading-[18px]">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  )
}
