import type { Catalogue } from '../../catalogue/item'
import { lineOf, SIDES, type Side, type TradeLine } from '../../trades/lines'
import { formOfMarks } from '../../search/formWords'
import { formOf } from '../../values/forms'
import { isQuestion, type Clue, type TypedTrade } from './entries'
import { marksAfter } from './mentionEntry'

const MAX_CHANGES = 4

/** The line at `index` becomes another, or is taken out. */
export interface TypedChange {
  side: Side
  index: number
  from: TradeLine
  to: TradeLine | null
}

/** What unread words could most simply mean, to offer as answers. Of many, only those to items that the words name. */
export const changesFor = (trade: TypedTrade, { itemIds, marks, count }: Clue, catalogue: Catalogue): TypedChange[] => {
  const changes = SIDES.flatMap((side) => {
    const lines = trade[side].flatMap((entry, index) => (isQuestion(entry) ? [] : { side, index, from: entry.line }))
    return lines.flatMap((line): TypedChange[] => {
      const { from } = line
      const isPet = catalogue.byId.get(from.itemId)?.category === 'pet'
      const to = lineOf(
        from.itemId,
        formOfMarks(marksAfter(formOf(from).replace('NP', ''), isPet ? marks : '')),
        count || from.qty
      )
      if (formOf(to) !== formOf(from) || to.qty !== from.qty) return [{ ...line, to }]
      return lines.length > 1 ? [{ ...line, to: null }] : []
    })
  })
  return changes.length > MAX_CHANGES ? changes.filter(({ from }) => itemIds.includes(from.itemId)) : changes
}
