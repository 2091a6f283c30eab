import type { ReactElement, ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { cn } from '@/lib/cn'
import Badge from './Badge'
import Pressable from './Pressable'

interface CardProps extends ViewProps {
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void
  /** Drawn flush left. With `grow` it fills the card's height. `className` then styles the part beside it. */
  picture?: ReactNode
  /** How it ended, shown on a scrim over the picture. */
  finished?: string
}

export default function Card({ onPress, picture, finished, className, children, ...rest }: CardProps): ReactElement {
  const classes = cn('border-line bg-surface rounded-xl border', picture ? 'flex-row overflow-hidden' : ['p-3', className])
  const content = picture ? (
    <>
      <View className="justify-center">
        {picture}
        {finished ? (
          <View className="bg-backdrop absolute inset-0 items-center justify-center">
            <Badge label={finished} />
          </View>
        ) : null}
      </View>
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
