import { FORMS, type Form } from '../values/forms'

/** Stands for an item that the sender picks. */
export const ITEM_GAP = '…'

/** All that can be said in a chat with a child. Installed apps send these very words, so add to them and reword none. */
export const PHRASES = {
  ask: [
    'Hi!',
    'Is this trade still open?',
    'What are you looking for?',
    'Do you have …?',
    'I am looking for …',
    'What would you give?',
    'It is still open',
    'Sorry, it is gone',
  ],
  answer: [
    'Yes',
    'No, thanks',
    'Maybe',
    'OK',
    'Deal!',
    'Thank you!',
    'Sorry',
    'One moment',
    'I do not have that',
    'I have to go. Bye!',
  ],
  haggle: [
    'Can you add …?',
    'I can add …',
    'I can give …',
    'I want to keep …',
    'Can you add a bit more?',
    'I do not need …',
    'That is too much for me',
    'That is my best offer',
    'It looks fair to me',
    'Let me check the values',
    'Please send it as an offer',
    'I sent an offer',
    'I accepted your offer',
  ],
  swap: [
    'Can you swap now?',
    'I am ready',
    'In 10 minutes?',
    'In an hour?',
    'Tomorrow?',
    'At the weekend?',
    'Add me in the game',
    'I added you in the game',
    'Join my game',
    'I am joining you',
    'Meet at the Nursery',
    'I cannot find you',
    'Send me a trade request',
    'All in one trade, please',
    'That is not what we agreed',
    'Done. Good trade!',
  ],
} as const
export type PhraseGroup = keyof typeof PHRASES

export const phraseWith = (phrase: string, itemName: string, form: Form): string =>
  phrase.split(ITEM_GAP).join(form === 'NP' ? itemName : `${form} ${itemName}`)

/** Whether a text is a phrase, word for word, with a real item in any gap. */
export const isPhrase = (text: string, items: { name: string }[]): boolean => {
  const named = items.filter(({ name }) => text.includes(name))
  const fits = (phrase: string): boolean =>
    phrase.includes(ITEM_GAP)
      ? named.some(({ name }) => FORMS.some((form) => phraseWith(phrase, name, form) === text))
      : phrase === text
  return Object.values(PHRASES).flat().some(fits)
}
