export const VERDICTS = ['win', 'fair', 'lose'] as const
export type Verdict = (typeof VERDICTS)[number]

/** Fair is a difference of at most one twentieth (5%) of what is given. */
export const FAIR_DIVISOR = 20

/** The verdict for whoever gives `give` and gets `get`, both totals in units. */
export const verdictOf = (give: number, get: number): Verdict => {
  if (FAIR_DIVISOR * Math.abs(get - give) <= Math.max(give, 1)) return 'fair'
  return get > give ? 'win' : 'lose'
}
