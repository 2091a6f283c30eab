import type { ReactElement } from 'react'
import Text from '@/components/Text'
import { percentOf } from '@/features/items/itemText'
import { cn } from '@/lib/cn'
import { i18n } from '@/lib/i18n'

/** A rise or a fall, given as a share of the earlier value, small enough for a row of the list. */
export default function ChangeArrow({ change }: { change: number }): ReactElement {
  const percent = percentOf(change)
  const direction = change > 0 ? 'up' : 'down'
  return (
    <Text
      variant="label"
      role="img"
      aria-label={i18n.t(`item.change.${direction}`, { percent })}
      className={cn('text-xs', change > 0 ? 'text-win' : 'text-lose')}
    >
      {i18n.t(`item.change.${direction}Arrow`, { percent })}
    </Text>
  )
}
