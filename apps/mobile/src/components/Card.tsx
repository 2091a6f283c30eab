import type { ReactElement } from 'react'
import { Pressable, View, type ViewProps } from 'react-native'
import { cn } from '@/lib/cn'

interface CardProps extends ViewProps {
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void
}

export default function Card({ onPress, className, ...rest }: CardProps): ReactElement {
  const classes = cn('border-line bg-surface shadow-card rounded-xl border p-3', onPress && 'active:opacity-70', className)
  return onPress ? (
    <Pressable role="button" onPress={onPress} className={classes} {...rest} />
  ) : (
    <View className={classes} {...rest} />
  )
}
