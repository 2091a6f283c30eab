import type { ReactElement } from 'react'
import Text from '@/components/commons/Text'
import { cn } from '@/lib/cn'
import { i18n } from '@/lib/i18n'

/** A rise or a fall, given as a share of the earlier value. A change too small for a decimal never reads as 0. */
export default function ChangeArrow({ change }: { change: number }): ReactElement {
  const size = Math.abs(change) * 100
  const percent = size < 0.1 ? '<0.1' : size.toFixed(size < 10 ? 1 : 0)
  const direction = change > 0 ? 'up' : 'down'
  return (
    <Text
      variant="label"
      role="img"
      aria-label={i18n.t(`item.change.${direction}Spoken`, { percent })}
      className={cn('text-xs', change > 0 ? 'text-win' : 'text-lose')}
    >
      {i18n.t(`item.change.${direction}`, { percent })}
    </Text>
  )
}
