import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from '@/lib/cn'
import Icon, { type IconName } from './Icon'
import Text from './Text'
import { TONES, type Tone } from './tones'

interface NoticeProps {
  message: string
  tone?: Tone
  icon?: IconName
  /** A button or other control, under the message. */
  children?: ReactNode
  className?: string
}

export default function Notice({
  message,
  tone = 'brand',
  icon = 'information-circle-outline',
  children,
  className,
}: NoticeProps): ReactElement {
  return (
    <View role={tone === 'lose' ? 'alert' : 'status'} className={cn('gap-2 rounded-lg px-3 py-2', TONES[tone].ground, className)}>
      <View className="flex-row gap-2">
        <Icon name={icon} size={18} color={TONES[tone].icon} />
        <Text variant="meta" className={cn('flex-1', TONES[tone].text)}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  )
}
