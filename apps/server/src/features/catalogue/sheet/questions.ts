import type { SheetQuestion } from '@pet-trade/core/api/sheets'
import { Refusal } from '#server/http/errors'

/**
 * What a sheet leaves open, and the answers given so far. The work goes on past an open question as if its first choice
 * were made, so that all of them are found and asked at once.
 */
export class Questions {
  areOpen = false
  private readonly asked = new Map<string, SheetQuestion>()
  private readonly answers: Map<string, string>

  constructor(answers: Record<string, string> = {}) {
    this.answers = new Map(Object.entries(answers))
  }

  get all(): SheetQuestion[] {
    return [...this.asked.values()]
  }

  isAnswered(id: string): boolean {
    return this.answers.has(id)
  }

  /** An answer that is none of the choices leaves the question open. */
  ask<Value extends string>(id: string, text: string, labels: Partial<Record<Value, string>>): Value {
    if (!this.asked.has(id)) {
      const choices = Object.entries(labels).map(([value, label]) => ({ value, label: label as string }))
      const chosen = choices.find(({ value }) => value.toLowerCase() === this.answers.get(id)?.toLowerCase())
      this.asked.set(id, { id, text, choices, answer: chosen?.value ?? null })
      this.areOpen ||= !chosen
    }
    const { answer, choices } = this.asked.get(id)!
    return (answer ?? choices[0]!.value) as Value
  }
}

const textOf = (questions: SheetQuestion[], option: string): string =>
  [
    'Import again with one answer to each question.',
    ...questions.flatMap(({ id, text, choices }) => [
      text,
      ...choices.map(({ value, label }) => `  ${option}${id}=${value}  (${label})`),
    ]),
  ].join('\n')

export class OpenQuestions extends Refusal {
  static refuseAny(questions: SheetQuestion[]): void {
    const open = questions.filter(({ answer }) => answer === null)
    if (open.length > 0) throw new OpenQuestions(open)
  }

  constructor(private readonly questions: SheetQuestion[]) {
    super(409, 'open_questions', textOf(questions, 'answers='))
  }

  /** The message, for an interface in which an answer is written after `option`. */
  spelledWith(option: string): string {
    return textOf(this.questions, option)
  }
}
