import type { Catalogue, Item } from '../../catalogue/item'
import { nameKeyOf } from '../../catalogue/names'
import { nameIndexOf, perCatalogue } from '../../search/catalogueSearch'
import { WELL_KNOWN } from '../../search/nicknames'
import { appraise } from '../../trades/appraisal'
import type { TradeSides } from '../../trades/lines'
import { knownNamesOf } from './knownNames'
import type { Mention } from './parts'

/** Traders drop the species from a well-known pet's name, and what is left may be another item's: "bat" for Bat Dragon. */
const longerNamesOf = perCatalogue((catalogue) => {
  const { byPhrase } = knownNamesOf(catalogue)
  const longer = new Map<Item | undefined, Item>()
  for (const { item, key, words } of nameIndexOf(catalogue).names) {
    if (!WELL_KNOWN.has(key) || !byPhrase.has(words.at(-1)!)) continue
    for (const short of byPhrase.get(words.slice(0, -1).join(' ')) ?? [])
      if (short !== item && !WELL_KNOWN.has(nameKeyOf(short.name))) longer.set(short, item)
  }
  return longer
})

const unevennessOf = (sides: TradeSides, catalogue: Catalogue): number => {
  const { give, get } = appraise(sides, catalogue)
  return Math.abs(Math.log(give / get))
}

/** Adds the pet that a name may be short for, unless the trade as typed, `sides`, is the more even of the two. */
export const withLongerName = (mention: Mention, catalogue: Catalogue, sides?: TradeSides): Mention => {
  const [short] = mention.items
  const longer = longerNamesOf(catalogue).get(short)
  if (!longer) return mention
  if (sides) {
    const [give, get] = [sides.give, sides.get].map((lines) =>
      lines.map((line) => (line.itemId === short!.id ? { ...line, itemId: longer.id } : line))
    )
    if (unevennessOf(sides, catalogue) < unevennessOf({ give: give!, get: get! }, catalogue)) return mention
  }
  return { ...mention, items: [longer, ...mention.items] }
}
