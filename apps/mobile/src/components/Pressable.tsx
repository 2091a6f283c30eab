import type { ReactElement } from 'react'
import { Pressable as NativePressable, type PressableProps as NativePressableProps } from 'react-native'
import { cn } from '@/lib/cn'

export interface PressableProps extends NativePressableProps {
  /** Takes every tap, however fast: a stepper or a +1. */
  repeats?: boolean
}

/** The base of everything that can be tapped. */
export default function Pressable({ repeats, className, ...rest }: PressableProps): ReactElement {
  return <NativePressable role="button" className={cn('active:opacity-60', className)} {...rest} />
}
