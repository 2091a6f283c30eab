import type { ReactElement } from 'react'
import { Pressable as NativePressable, type PressableProps as NativePressableProps } from 'react-native'
import { cn } from '@/lib/cn'
import { useTapGuard } from './TapShield'

export interface PressableProps extends NativePressableProps {
  /** Takes every tap, however fast: a stepper or a +1. */
  repeats?: boolean
}

/** The base of everything that can be tapped. A double tap on it is one press. */
export default function Pressable({ repeats, onPress, className, ...rest }: PressableProps): ReactElement {
  const admits = useTapGuard(repeats)
  return (
    <NativePressable
      role="button"
      onPress={(event) => admits(event) && onPress?.(event)}
      className={cn('active:opacity-60', className)}
      {...rest}
    />
  )
}
