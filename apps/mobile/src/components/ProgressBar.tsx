import type { ReactElement } from 'react'
import { View } from 'react-native'
import { ProgressBar as PaperProgressBar } from 'react-native-paper'
import { cn } from '@/lib/cn'
import { usePalette, type ColorToken } from '@/styles/palette'

interface ProgressBarProps {
  /** From 0 to 1. */
  share: number
  color?: ColorToken
  className?: string
}

/** Decorative: the text beside it gives the figure. */
export default function ProgressBar({ share, color = 'fill', className }: ProgressBarProps): ReactElement {
  return (
    <View aria-hidden className={cn('h-2 overflow-hidden rounded-full', className)}>
      {/* Paper ignores a change to 0, and would go on showing the share before it. */}
      <PaperProgressBar animatedValue={share || Number.EPSILON} color={usePalette()[color]} style={{ height: 8 }} />
    </View>
  )
}
