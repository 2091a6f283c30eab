import { displayValue, FORMS, rescaled, scaleBetween, type Form, type FormValues } from '@pet-trade/core'
import { statedOf, type CatalogueDraft, type DraftItem, type SetName } from '#server/features/catalogue/draft'
import { inTurns } from '#server/features/catalogue/inTurns'
import type { Entry } from './placeRows'
import type { Questions } from './questions'

/** Lists round to about three digits, and so is the factor, so a smaller difference across scales is no move. */
const ROUNDING_SHARE = 0.015

export interface Rescaling {
  /** What the stored set was multiplied by. */
  factor: number
  valuesRescaled: number
}

const UNSCALED: Rescaling = { factor: 1, valuesRescaled: 0 }

const tidy = (factor: number): number => Number(factor.toPrecision(3))

/** The factor for one form: the common one or, where that would miss `to` only by rounding, the one that meets it. */
const factorFor = (factor: number, from?: number, to?: number): number =>
  from && to && Math.abs(from * factor - to) <= Math.max(to * ROUNDING_SHARE, 1, factor) ? to / from : factor

const storedValuesOf = (item: DraftItem, set: SetName): FormValues =>
  Object.fromEntries(FORMS.map((form) => [form, statedOf(item, form, set).value ?? undefined]))

const newestValuesOf = ({ rows }: Entry): FormValues => rows.reduce((values, row) => Object.assign(values, row.values), {})

type Pairs = Map<DraftItem, [stored: FormValues, sheet: FormValues]>

/** The dearest value that shows the difference. */
const exampleOf = (pairs: Pairs, factor: number): string => {
  let [example, dearest] = ['', 0]
  for (const [{ name }, [stored, sheet]] of pairs) {
    const form = (['FR', ...FORMS] as Form[]).find((each) => stored[each] && sheet[each])
    if (!form || stored[form]! <= dearest || Math.abs(Math.log2((stored[form]! * factor) / sheet[form]!)) > 1) continue
    dearest = stored[form]!
    example = `${name} is ${displayValue(dearest)} now and ${displayValue(sheet[form]!)} in the sheet`
  }
  return example
}

/** Where the sheet is on another scale than the set it goes into, asks, and brings one to the other before any value is compared. */
export const matchScale = async (
  draft: CatalogueDraft,
  set: SetName,
  entries: Entry[],
  questions: Questions
): Promise<Rescaling> => {
  const pairs: Pairs = new Map()
  await inTurns(entries, (entry) => entry.item && pairs.set(entry.item, [storedValuesOf(entry.item, set), newestValuesOf(entry)]))
  const { factor, isOther } = scaleBetween([...pairs.values()])
  if (!isOther) return UNSCALED

  const times = factor > 1 ? `${tidy(factor)} times larger` : `${tidy(1 / factor)} times smaller`
  const answer = questions.ask(
    'scale',
    `The sheet's values are about ${times}: ${exampleOf(pairs, factor)}. Which scale do you want?`,
    {
      sheet: "The sheet's: convert what is stored",
      stored: 'The stored one: convert the sheet',
      same: 'They are the same: prices moved',
    }
  )
  if (answer === 'stored') {
    await inTurns(entries, ({ item, rows }) => {
      const [stored, sheet] = (item && pairs.get(item)) ?? []
      for (const form of FORMS) {
        const own = factorFor(tidy(1 / factor), sheet?.[form], stored?.[form])
        for (const { values } of rows) if (values[form]) values[form] = rescaled(values[form], own)
      }
    })
  }
  if (answer !== 'sheet') return UNSCALED

  const rescaling = { factor: tidy(factor), valuesRescaled: 0 }
  await inTurns(draft.items.values(), (item) => {
    const [stored, sheet] = pairs.get(item) ?? []
    for (const form of FORMS) {
      draft.rescale(item, form, set, factorFor(rescaling.factor, stored?.[form], sheet?.[form]))
      if (statedOf(item, form, set).value !== null) rescaling.valuesRescaled++
    }
  })
  return rescaling
}
