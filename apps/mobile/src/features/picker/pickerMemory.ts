import type { Form } from '@pet-trade/core'
import { createSavedStore } from '@/lib/storage/savedStore'

const MAX_RECENT = 15

export interface Choice {
  itemId: string
  form: Form
}

/** What the player picked lately, the latest first. */
export const usePickerMemory = createSavedStore<{ recent: Choice[] }>('picker', { recent: [] })

export const rememberChoice = (choice: Choice): void =>
  usePickerMemory.setState(({ recent }) => {
    const others = recent.filter(({ itemId, form }) => itemId !== choice.itemId || form !== choice.form)
    return { recent: [choice, ...others].slice(0, MAX_RECENT) }
  })
