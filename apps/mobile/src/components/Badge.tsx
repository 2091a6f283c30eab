import type { ReactElement } from 'react'
import { View } from 'react-native'
import { cn } from '@/lib/cn'
import Icon, { type IconName } from './Icon'
import Text from './Text'
import { TONES, type Tone } from './tones'

interface BadgeProps {
  label: string
  tone?: Tone
  icon?: IconName
  className?: string
}

export default function Badge({ label, tone = 'neutral', icon, className }: BadgeProps): ReactElement {
  return (
    <View className={cn('max-w-full flex-row items-center gap-1 rounded-full px-2 py-0.5', TONES[tone].ground, className)}>
      {icon && <Icon name={icon} size={12} color={TONES[tone].icon} />}
      <Text variant="label" className={cn('shrink text-xs', TONES[tone].text)}>
        {label}
      </Text>
    </View>
  )
}
