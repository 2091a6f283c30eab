/** Each word or phrase, then the ways players type it. */
export type Spellings = Record<string, string>

const LETTER_OF: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's', 7: 't', '@': 'a', $: 's', '!': 'i' }

/** Reads the digits and signs in a word as the letters they look like. A number, such as 455 or 4.5k, stays one. */
export const letteredOf = (typed: string): string =>
  /^\$?\d+[a-z$]?$/.test(typed) ? typed : typed.replace(/[013457@$!]/g, (sign) => LETTER_OF[sign]!)

const unstretched = (word: string): string => word.replace(/(.)\1+/g, '$1')

/** Makes a function that gives the known word behind a misspelt, stretched or disguised one. */
export const createSpeller = (spellings: Spellings, otherWords: string[] = []): ((typed: string) => string | undefined) => {
  const words = new Map([
    ...otherWords.map((word) => [word, word] as const),
    ...Object.entries(spellings).flatMap(([word, typed]) => [word, ...typed.split(' ')].map((one) => [one, word] as const)),
  ])
  const stretchable = new Map([...words].map(([typed, word]) => [unstretched(typed), words.get(unstretched(typed)) ?? word]))
  return (typed) => {
    const lettered = letteredOf(typed)
    // One doubled letter inside a short word makes another word: "hoot" is not "hot".
    const isStretched = /([a-z])\1(\1|$)/.test(lettered) || (lettered.length > 5 && /([a-z])\1/.test(lettered))
    return words.get(typed) ?? words.get(lettered) ?? (isStretched ? stretchable.get(unstretched(lettered)) : undefined)
  }
}
