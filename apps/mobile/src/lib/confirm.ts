import { create } from 'zustand'

export interface Question {
  title: string
  message?: string
  /** The label of the button that agrees. */
  action: string
  isDestructive?: boolean
  /** There is nothing to decide, and so no Cancel. */
  isNews?: boolean
}

export const useQuestion = create<{ current: (Question & { answer: (agreed: boolean) => void }) | null }>(() => ({
  current: null,
}))

/** Asks in a dialog, and resolves to whether the player agreed. */
export const confirm = (question: Question): Promise<boolean> =>
  new Promise((resolve) => {
    useQuestion.getState().current?.answer(false)
    const answer = (agreed: boolean): void => {
      useQuestion.setState({ current: null })
      resolve(agreed)
    }
    useQuestion.setState({ current: { ...question, answer } })
  })
