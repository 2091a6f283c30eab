import { linesOfPets, type Pet, type TradeLine } from '@pet-trade/core'
import { useTracked } from '@/store/pets'

let known: { pets: Pet[]; lines: TradeLine[] } = { pets: [], lines: [] }

/** Logging a task changes no line, so it must not redraw the calculator. */
const ownedLines = ({ pets }: { pets: Pet[] }): TradeLine[] => {
  const isSame = (pet: Pet, index: number): boolean =>
    pet.itemId === known.pets[index]?.itemId && pet.form === known.pets[index].form
  if (pets.length !== known.pets.length || !pets.every(isSame)) known = { pets, lines: linesOfPets(pets) }
  return known.lines
}

/** The player's tracked pets, one line per item and form. */
export const useOwnedPets = (): TradeLine[] => useTracked(ownedLines)
