import { createPetFilter, nextReminderTime, SECOND_MS, sortPets, type GrowthRules, type Pet, type PetSort } from '@pet-trade/core'
import { useEffect, useMemo, useState } from 'react'
import { msUntilThumbRests } from './logGrowth'
import { useTracked } from './store'

/** The device's time, as reminders ring by it. It moves only when a pet comes due, and not while the player is logging. */
export const useDueClock = (): number => {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const timer = setInterval(() => {
      if (msUntilThumbRests() <= 0 && nextReminderTime(useTracked.getState().pets, now) <= Date.now()) setNow(Date.now())
    }, SECOND_MS)
    return () => clearInterval(timer)
  }, [now])
  return now
}

const differsOnlyInGrowth = (a: Pet, b: Pet): boolean =>
  a.id === b.id && a.itemId === b.itemId && a.form === b.form && a.nickname === b.nickname && a.remindAt === b.remindAt

const createRosterSelector = (): ((state: { pets: Pet[] }) => Pet[]) => {
  let held: Pet[] = []
  return ({ pets }) => {
    if (pets.length !== held.length || !pets.every((pet, index) => differsOnlyInGrowth(pet, held[index]!))) held = pets
    return held
  }
}

/** The pets, for whatever does not show their growth: logging does not renew it. */
export const useRoster = (): Pet[] => useTracked(useState(createRosterSelector)[0])

export interface PetOrder {
  sort: PetSort
}

const sortedAsTheyAre = ({ sort }: PetOrder, rules: GrowthRules, now: number): Pet[] =>
  sortPets(useTracked.getState().pets, sort, rules, now)

/** The ids of the cards. Logging never moves one: a new `order` object sorts them again. */
export const usePetIds = (order: PetOrder, query: string, now: number): string[] => {
  const roster = useRoster()
  const rules = useTracked((state) => state.rules)
  const filter = useMemo(
    () => createPetFilter(roster.length > 0 ? sortedAsTheyAre(order, rules, now) : roster, rules),
    [roster, order, rules, now]
  )
  return useMemo(() => filter(query).map(({ id }) => id), [filter, query])
}
