export const CHILD_UNDER_AGE = 13

/** What is kept for a player who is no longer a child, whatever their age. */
export const CHILDHOOD_OVER = new Date(0)

/** When a player born in a month, such as 2015-04, stops being a child. The day is not asked, so the month's last is assumed. */
export const childUntilOf = (birthMonth: string, now: Date): Date => {
  const born = new Date(birthMonth)
  const until = new Date(Date.UTC(born.getUTCFullYear() + CHILD_UNDER_AGE, born.getUTCMonth() + 1))
  return until > now ? until : CHILDHOOD_OVER
}

/** A player whose age is not known is a child too. */
export const isChildAt = ({ childUntil }: { childUntil: Date | null }, now: Date): boolean =>
  childUntil === null || childUntil > now
