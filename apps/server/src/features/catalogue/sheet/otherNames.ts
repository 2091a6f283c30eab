import { nameKeyOf } from '@pet-trade/core'

const PAINTS = ['Amethyst Skies', 'Candy Flare', 'Electric Tide', 'Rose Quartz Glow', 'Tropical Surge']
const paintNames = (colour: string): string[] => [`${colour} Mega Neon Paint`, `${colour} Mega Neon Pet Paint`]

/** Each row is one item of the game, under its own name and then those that value lists give it, misspellings included. */
const SAME_ITEMS = [
  ['Ride-A-Pet Potion', 'Ride A Pet Potion Forever', 'Ride Potion'],
  ['Fly-A-Pet Potion', 'Fly A Pet Potion Forever', 'Fly Potion'],
  ['The Black Dog', 'Black Dog'],
  ['Princess Booties', 'Princess Botties'],
  ['Cloud', 'Cloud Car'],
  ['Skeleton Winged Glider', 'Skeleton Wing Glider'],
  ['Eco Brown Earth-Wizard Hat', 'Eco Brown Eath-Wizard Hat'],
  ['State Fair Sticker Pack', 'State Fair Stacker Pack'],
  ['Copter Cap', 'Copter Hat'],
  ['Chihuahua', 'Chihuaha'],
  ['Magpie Wings', 'Mapgie Wings'],
  ['Chakram Flying Disc', 'Chakram Flying Disk'],
  ['Hook Hand Grappling Hook', 'Hook Hand Grappling Hood'],
  ['RGB Leash', 'RBG Leash'],
  ['Ruddy Duck Waddler', 'Ruddy Ducky Waddler'],
  ['High Heel Stroller', 'High Heal Stroller'],
  ['Aurora Fox Sticker', 'Auroa Fox Sticker'],
  ['Basilisk Sticker', 'Basilik Sticker'],
  ['Deinonychus Sticker', 'Deinoychus Sticker'],
  ['Omnisex Pegasus Sticker', 'Omnisex Peagasus Sticker'],
  ['Partridge Sticker', 'Partidge Sticker'],
  ['Raccoon Sticker', 'Racoon Sticker'],
  ['Shetland Pony Dark Brown Sticker', 'Shetland Poiny Dark Brown Sticker'],
  ['Snowy Mammoth Sticker', 'Snow Mammoth Sticker'],
  [...paintNames('Velvet Fuchsia'), ...paintNames('Velvet Fuschia')],
  ...PAINTS.map(paintNames),
]

const NAMES_BY_KEY = new Map(SAME_ITEMS.flatMap((names) => names.map((name) => [nameKeyOf(name), names] as const)))

/** The item's own name, where this is another for it. */
export const ownNameOf = (name: string): string => NAMES_BY_KEY.get(nameKeyOf(name))?.[0] ?? name

/** The key that the catalogue has a name's item under: its own, or failing that, that of another name for the same item. */
export const knownKeyOf = (nameKey: string, known: ReadonlyMap<string, unknown>): string =>
  [nameKey, ...(NAMES_BY_KEY.get(nameKey) ?? []).map(nameKeyOf)].find((key) => known.has(key)) ?? nameKey
