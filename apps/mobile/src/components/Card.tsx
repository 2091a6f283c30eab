import type { ReactElement, ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { cn } from '@/lib/cn'
import Pressable from './Pressable'

interface CardProps extends ViewProps {
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void
  /** Drawn flush left. `className` then styles the part beside it. */
  picture?: ReactNode
}

export default function Card({ onPress, picture, className, children, ...rest }: CardProps): ReactElement {
  const classes = cn('border-line bg-surface rounded-xl border', picture ? 'flex-row overflow-hidden' : ['p-3', className])
  const content = picture ? (
    <>
      {picture}
      <View className={cn('flex-1 justify-center gap-0.5 px-3 py-2', className)}>{children}</View>
    </>
  ) : (
    children
  )
  return onPress ? (
    <Pressable onPress={onPress} className={classes} {...rest}>
      {content}
    </Pressable>
  ) : (
    <View className={classes} {...rest}>
      {content}
    </View>
  )
}
