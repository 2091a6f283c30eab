import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { cn } from '@/lib/cn'
import Icon, { type IconName } from './Icon'
import Text from './Text'

interface PillProps {
  label: string
  onPress: () => void
  isOn?: boolean
  /** One of several, an on/off choice, or a plain action. */
  role?: 'radio' | 'checkbox' | 'button'
  icon?: IconName
  className?: string
}

/** Drawn 34 px high inside a 44 px target. */
export default function Pill({ label, onPress, isOn = false, role = 'button', icon, className }: PillProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isOn}
      onPress={onPress}
      className={cn('min-h-11 min-w-11 justify-center active:opacity-70', className)}
    >
      <View
        className={cn('min-h-8.5 flex-row items-center justify-center gap-1 rounded-full px-3', isOn ? 'bg-fill' : 'bg-tint')}
      >
        {icon && <Icon name={icon} size={16} color={isOn ? 'on-fill' : 'brand'} />}
        <Text variant="label" className={cn('shrink', isOn ? 'text-on-fill' : 'text-brand')}>
          {label}
        </Text>
      </View>
    </Pressable>
  )
}
