import type { ReactElement } from 'react'
import { cn } from '@/lib/cn'
import type { ColorToken } from '@/styles/palette'
import CountBadge from './CountBadge'
import Icon, { type IconName } from './Icon'
import Pressable, { type PressableProps } from './Pressable'

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconName
  label: string
  color?: ColorToken
  /** Drawn on the icon's corner. The label should say it too. */
  count?: number
}

export default function IconButton({ icon, label, color = 'ink', count = 0, className, ...rest }: IconButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      className={cn('size-11 items-center justify-center rounded-full', rest.disabled && 'opacity-40', className)}
      {...rest}
    >
      <Icon name={icon} size={24} color={color} />
      <CountBadge count={count} className="top-0.5 right-0" />
    </Pressable>
  )
}
