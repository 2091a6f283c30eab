import {
  nextRing,
  nextStage,
  penTime,
  petName,
  reminderTime,
  repeatingRingsOf,
  ringsOf,
  stageOf,
  type Pet,
} from '@pet-trade/core'
import { i18n } from '@/lib/i18n'
import type { Reminder } from '@/lib/platform/pushGateway'
import { goalName, namesText, stageName } from './petText'
import { useTracked } from './store'

const { t } = i18n

interface Subject {
  name: string
  path: string
  body: string
}

/** A phone cuts a long title short, so several are named in the body. */
const wordsFor = (
  subjects: Subject[],
  title: 'pushTitle' | 'pushPen' = 'pushTitle'
): Pick<Reminder, 'title' | 'body' | 'path'> => {
  const [{ name, body, path }, count] = [subjects[0]!, subjects.length]
  const several = count > 1 && { body: namesText(subjects.map((subject) => subject.name)), path: '/pets' }
  return { title: t(`tracker.reminder.${title}`, { name, count }), body, path, ...several }
}

/** Every notification that the pets and goals call for, those that are due included. */
export const currentReminders = (): Reminder[] => {
  const { pets, goals, rules } = useTracked.getState()
  const subjectOf = (pet: Pet): Subject => {
    const next = nextStage(stageOf(pet))
    const body = t(next ? 'tracker.reminder.pushNext' : 'tracker.reminder.pushGrown', { stage: stageName(pet, next) })
    return { name: petName(pet, rules.catalogue), path: `/pets/${pet.id}`, body }
  }
  const repeating = [
    ...goals.flatMap(({ repeat, madeId, ...goal }) => {
      const path = `/pets/goals/${goal.itemId}?variant=${goal.variant}`
      return repeat && !madeId
        ? { repeat, path, name: goalName(goal, rules.catalogue), body: t('tracker.reminder.pushGoal') }
        : []
    }),
    ...pets.flatMap((pet) => (pet.repeat ? { repeat: pet.repeat, ...subjectOf(pet) } : [])),
  ]

  return [
    ...ringsOf(pets, reminderTime).map(({ at, pets: due }) => ({
      id: `pets-${at}`,
      at,
      canSnooze: true,
      ...wordsFor(due.map(subjectOf)),
    })),
    // The next pet in the Pen gets its turn once the player has answered for the first.
    ...ringsOf(pets, penTime)
      .slice(0, 1)
      .map(({ at, pets: due }) => ({ id: 'pet-pen', at, ...wordsFor(due.map(subjectOf), 'pushPen') })),
    ...repeatingRingsOf(repeating).map(({ repeat, subjects }) => ({
      id: `pets-${repeat.weekdays.join('')}-${repeat.hour}-${repeat.minute}`,
      at: nextRing(repeat, Date.now()),
      repeat,
      ...wordsFor(subjects),
    })),
  ]
}
