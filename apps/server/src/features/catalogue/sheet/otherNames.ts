import { nameKeyOf } from '@pet-trade/core'

const PAINTS = ['Amethyst Skies', 'Candy Flare', 'Electric Tide', 'Rose Quartz Glow', 'Tropical Surge']

/** Each row is one item of the game, under the names that value lists give it. Some are a list's own misspellings. */
const SAME_ITEMS = [
  ['Ride-A-Pet Potion', 'Ride A Pet Potion Forever', 'Ride Potion'],
  ['Fly-A-Pet Potion', 'Fly A Pet Potion Forever', 'Fly Potion'],
  ['The Black Dog', 'Black Dog'],
  ['Cloud', 'Cloud Car'],
  ['Skeleton Winged Glider', 'Skeleton Wing Glider'],
  ['Eco Brown Earth-Wizard Hat', 'Eco Brown Eath-Wizard Hat'],
  ['State Fair Sticker Pack', 'State Fair Stacker Pack'],
  ['Velvet Fuchsia Mega Neon Paint', 'Velvet Fuchsia Mega Neon Pet Paint', 'Velvet Fuschia Mega Neon Pet Paint'],
  ...PAINTS.map((colour) => [`${colour} Mega Neon Paint`, `${colour} Mega Neon Pet Paint`]),
].map((names) => names.map(nameKeyOf))

const OTHER_KEYS = new Map(SAME_ITEMS.flatMap((keys) => keys.map((key) => [key, keys] as const)))

/** The key that the catalogue has a name's item under: its own, or failing that, that of another name for the same item. */
export const knownKeyOf = (nameKey: string, known: ReadonlyMap<string, unknown>): string =>
  known.has(nameKey) ? nameKey : (OTHER_KEYS.get(nameKey)?.find((key) => known.has(key)) ?? nameKey)
