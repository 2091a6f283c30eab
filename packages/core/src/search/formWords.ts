import { FORMS, formOf, type Form } from '../values/forms'

/** What a word says about a form, in the letters of the codes. `P` is "no potion"; empty is "not neon". */
const MARKS: ReadonlyMap<string, string> = new Map([
  ...FORMS.map((form) => [form.toLowerCase(), form === 'NP' ? 'P' : form] as const),
  // Only a Neon has these ages.
  ...['reborn', 'twinkle', 'sparkle', 'flare', 'sunshine', 'luminous', 'lumi'].map((age) => [age, 'N'] as const),
  ...Object.entries({
    rf: 'FR',
    nrf: 'NFR',
    mrf: 'MFR',
    nnp: 'NP',
    mnp: 'MP',
    neon: 'N',
    neons: 'N',
    megas: 'M',
    mega: 'M',
    meganeon: 'M',
    fly: 'F',
    flyable: 'F',
    flies: 'F',
    ride: 'R',
    rides: 'R',
    rideable: 'R',
    ridable: 'R',
    flyride: 'FR',
    nopot: 'P',
    nopotion: 'P',
    unpotted: 'P',
    potionless: 'P',
    normal: '',
    regular: '',
    reg: '',
  }),
])

const POTION = /^pot(ion)?s?$/
const NEGATIONS = ['no', 'not', 'non', 'without']

export interface FormWord {
  marks: string
  /** How many words it takes: "no pot" takes two. */
  length: number
}

export const formWordAt = (words: readonly string[], at: number): FormWord | null => {
  const word = words[at] ?? ''
  if (NEGATIONS.includes(word) && POTION.test(words[at + 1] ?? '')) return { marks: 'P', length: 2 }
  if (NEGATIONS.includes(word) && /^[NMFR]+$/.test(MARKS.get(words[at + 1] ?? '') ?? '')) return { marks: '', length: 2 }
  const marks = MARKS.get(word)
  return marks === undefined ? null : { marks, length: 1 }
}

const FORM_WORDS = [...MARKS.keys()]

export const startsFormWord = (typed: string): boolean => FORM_WORDS.some((word) => word.startsWith(typed))

/** The form that some form words add up to. "Mega neon" is Mega. */
export const formOfMarks = (marks: string): Form =>
  formOf({
    variant: marks.includes('M') ? 'mega' : marks.includes('N') ? 'neon' : 'normal',
    fly: marks.includes('F'),
    ride: marks.includes('R'),
  })

/** Parts words into the form that they name, if any, and the rest. */
export const splitForm = (words: readonly string[]): { form: Form | null; rest: string[] } => {
  const rest: string[] = []
  let marks = ''
  for (let at = 0; at < words.length;) {
    const found = formWordAt(words, at)
    if (found) marks += found.marks
    else rest.push(words[at]!)
    at += found?.length ?? 1
  }
  return { form: rest.length < words.length ? formOfMarks(marks) : null, rest }
}
