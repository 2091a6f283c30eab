import type { ReactElement } from 'react'
import { Pressable, type PressableProps } from 'react-native'
import { cn } from '@/lib/cn'
import type { ColorToken } from '@/styles/palette'
import Icon, { type IconName } from './Icon'

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconName
  label: string
  /** Use `on-band` in a screen's header. */
  color?: ColorToken
}

export default function IconButton({ icon, label, color = 'brand', className, ...rest }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={cn(
        'size-11 items-center justify-center rounded-full active:opacity-60',
        rest.disabled && 'opacity-40',
        className
      )}
      {...rest}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  )
}
