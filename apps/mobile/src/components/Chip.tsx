import type { ReactElement } from 'react'
import { View } from 'react-native'
import { cn } from '@/lib/cn'
import Icon, { type IconName } from './Icon'
import Pressable from './Pressable'
import Text from './Text'

interface ChipProps {
  label: string
  onPress: () => void
  isOn?: boolean
  /** One of several, an on/off choice, or a plain action. */
  role?: 'radio' | 'checkbox' | 'button'
  icon?: IconName
  className?: string
}

/** Drawn 34 px high inside a 44 px target. */
export default function Chip({ label, onPress, isOn = false, role = 'button', icon, className }: ChipProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isOn}
      onPress={onPress}
      className={cn('min-h-11 min-w-11 justify-center', className)}
    >
      <View
        className={cn(
          'min-h-8.5 flex-row items-center justify-center gap-1 rounded-full border px-2.5 max-[359px]:px-1.5',
          isOn ? 'border-fill bg-fill' : 'border-line-strong bg-surface'
        )}
      >
        {icon && <Icon name={icon} size={16} color={isOn ? 'on-fill' : 'muted'} />}
        <Text variant="label" className={cn('shrink', isOn ? 'text-on-fill' : 'text-muted')}>
          {label}
        </Text>
      </View>
    </Pressable>
  )
}
