import type { ReactElement } from 'react'
import { cn } from '@/lib/cn'
import type { ColorToken } from '@/styles/palette'
import Icon, { type IconName } from './Icon'
import Pressable, { type PressableProps } from './Pressable'
import Spinner from './Spinner'
import Text from './Text'

const LOOKS = {
  primary: { box: 'bg-fill', text: 'text-on-fill', icon: 'on-fill' },
  secondary: { box: 'border border-line-strong bg-surface', text: 'text-ink', icon: 'ink' },
  soft: { box: 'border border-tint-strong bg-tint', text: 'text-brand', icon: 'brand' },
  ghost: { box: '', text: 'text-brand', icon: 'brand' },
  danger: { box: 'bg-lose-soft', text: 'text-lose', icon: 'lose' },
} satisfies Record<string, { box: string; text: string; icon: ColorToken }>

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string
  icon?: IconName
  variant?: keyof typeof LOOKS
  size?: 'sm' | 'md'
  isBusy?: boolean
}

export default function Button({
  label,
  icon,
  variant = 'primary',
  size = 'md',
  isBusy,
  disabled,
  className,
  ...rest
}: ButtonProps): ReactElement {
  const look = LOOKS[variant]
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={cn(
        'max-w-full flex-row items-center justify-center gap-2 rounded-lg py-2',
        size === 'md' ? 'min-h-12 px-4' : 'min-h-11 min-w-11 px-3',
        look.box,
        disabled && 'opacity-50',
        className
      )}
      {...rest}
    >
      {isBusy ? <Spinner color={look.icon} /> : icon && <Icon name={icon} size={size === 'md' ? 20 : 18} color={look.icon} />}
      <Text variant={size === 'md' ? 'heading' : 'label'} className={cn('shrink text-center', look.text)}>
        {label}
      </Text>
    </Pressable>
  )
}
