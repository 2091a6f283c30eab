export interface Dice {
  /** From `low` up to `high`. */
  between: (low: number, high: number) => number
  /** Early choices come up more often when `skew` is above 1. */
  pick: <Choice>(choices: readonly Choice[], skew?: number) => Choice
}

/** Seeded, so that every demo tells the same story. */
export const createDice = (): Dice => {
  let state = 1
  const roll = (): number => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647
  return {
    between: (low, high) => low + roll() * (high - low),
    pick: (choices, skew = 1) => choices[Math.floor(roll() ** skew * choices.length)]!,
  }
}
