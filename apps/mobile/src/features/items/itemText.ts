import { displayValue, formOf, type Catalogue, type Form, type Item, type TradeLine } from '@pet-trade/core'
import { i18n } from '@/lib/i18n'

export const valueText = (units: number | undefined): string =>
  units === undefined ? i18n.t('item.notListed') : displayValue(units)

/** The size of a change in percent, with enough digits that a small one never reads as 0. */
export const percentOf = (change: number): number => {
  const size = Math.abs(change) * 100
  return size < 10 ? Number(size.toPrecision(2)) : Math.round(size)
}

/** "FR Frost Dragon", as traders write it. */
export const formedName = (item: Pick<Item, 'name'>, form: Form): string => (form === 'NP' ? item.name : `${form} ${item.name}`)

const kinds: Record<string, string> = {}

/** "Legendary · Pet". Looked up once, since every row shows it on every keystroke. */
export const kindText = ({ rarity, category, kind }: Pick<Item, 'rarity' | 'category' | 'kind'>): string =>
  (kinds[`${rarity}:${kind ?? category}`] ??= [
    rarity && i18n.t(`item.rarities.${rarity}`),
    i18n.t(`item.categories.${kind ?? category}`),
  ]
    .filter(Boolean)
    .join(' · '))

type Shown = Pick<Item, 'name' | 'category' | 'kind' | 'rarity' | 'imageUrl'>

/** An item to show for an id. One newer than the saved catalogue is named from its id. */
export const shownItem = (itemId: string, catalogue: Catalogue): Shown =>
  catalogue.byId.get(itemId) ?? { name: itemId.replaceAll('-', ' '), category: 'other', kind: null, rarity: null, imageUrl: null }

/** "FR Frost Dragon ×2". */
export const lineText = (line: TradeLine, catalogue: Catalogue): string =>
  formedName(shownItem(line.itemId, catalogue), formOf(line)) + (line.qty > 1 ? ` ×${line.qty}` : '')

export const linesText = (lines: TradeLine[], catalogue: Catalogue): string =>
  lines.map((line) => lineText(line, catalogue)).join(', ')
