export const VARIANTS = ['normal', 'neon', 'mega'] as const
export type Variant = (typeof VARIANTS)[number]

/** A form is a variant with its potions, in the codes that traders write. */
export const FORMS = ['NP', 'F', 'R', 'FR', 'N', 'NF', 'NR', 'NFR', 'M', 'MF', 'MR', 'MFR'] as const
export type Form = (typeof FORMS)[number]

export interface FormParts {
  variant: Variant
  fly: boolean
  ride: boolean
}

export const formOf = ({ variant, fly, ride }: FormParts): Form =>
  FORMS[VARIANTS.indexOf(variant) * 4 + Number(fly) + Number(ride) * 2]!

export const partsOf = (form: Form): FormParts => {
  const index = FORMS.indexOf(form)
  return { variant: VARIANTS[index >> 2]!, fly: Boolean(index & 1), ride: Boolean(index & 2) }
}
