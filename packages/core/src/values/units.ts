/** Values are whole units, so that sums and the verdict are exact. */
export const UNITS_PER_POINT = 100_000
const MAX_POINTS = 10_000_000
export const MAX_UNITS = MAX_POINTS * UNITS_PER_POINT

const DECIMALS = 5
/** A spreadsheet's float noise (0.6699999999999999) is a run of zeros or nines after the last real digit. */
const FLOAT_NOISE = /^(0+|0{4}\d*|9{4}\d*)$/
const VALUE = /^(?<whole>[1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.(?<fraction>\d*))?(?:e(?<exponent>[+-]?\d{1,2})| ?(?<suffix>[km]))?$/i
const SUFFIX_EXPONENT: Record<string, number> = { k: 3, m: 6 }

export class ValueError extends Error {}

/** Works on the digits, never on a float. */
const readUnits = (text: string, mayRound: boolean): number => {
  const shown = `"${text.trim().slice(0, 30)}"`
  const { whole = '', fraction = '', exponent = '0', suffix = '' } = VALUE.exec(text.trim())?.groups ?? {}
  if (!whole && !fraction) throw new ValueError(`${shown} is not a value. Write a number such as 12.5, 1,250 or 1.2k.`)

  const wholeDigits = whole.replaceAll(',', '')
  const cut = wholeDigits.length + DECIMALS + Number(exponent) + (SUFFIX_EXPONENT[suffix.toLowerCase()] ?? 0)
  const digits = '0'.repeat(Math.max(-cut, 0)) + (wholeDigits + fraction).padEnd(cut, '0')
  const rest = digits.slice(Math.max(cut, 0))
  const units = Number(digits.slice(0, Math.max(cut, 0))) + (rest >= '5' ? 1 : 0)

  const vanishes = units === 0 && /[1-9]/.test(rest)
  if (vanishes || (rest && !mayRound && !FLOAT_NOISE.test(rest)))
    throw new ValueError(`${shown} has more than ${DECIMALS} decimal places.`)
  if (units > MAX_UNITS) throw new ValueError(`${shown} is above the limit of ${displayValue(MAX_UNITS)} points.`)
  return units
}

/** Reads points ("0.5", "1,250", "1.2k", "4E-05") as units. */
export const parseValue = (text: string): number => readUnits(text, false)

/** As `parseValue`, but the result of a formula, such as 0.3333333333, is rounded to the nearest unit. */
export const parseRoundedValue = (text: string): number => readUnits(text, true)

/** Points with the digits they need and no grouping: the form for sheets and fields. */
export const formatValue = (units: number): string => {
  const digits = String(Math.abs(units)).padStart(DECIMALS + 1, '0')
  const fraction = digits.slice(-DECIMALS).replace(/0+$/, '')
  return `${units < 0 ? '-' : ''}${digits.slice(0, -DECIMALS)}${fraction && `.${fraction}`}`
}

/** "1234567" as "1,234,567". */
export const groupDigits = (whole: string): string => whole.replace(/\B(?=(\d{3})+$)/g, ',')

/** Points with thousands grouped: the form for reading. */
export const displayValue = (units: number): string => formatValue(units).replace(/\d+/, groupDigits)
