import { DAY_MS } from '../time'
import { sumOf } from './stages'

/** Tasks logged on each of the player's own calendar days, keyed YYYY-MM-DD. */
export type TaskDays = Record<string, number>

const PACE_WINDOW_DAYS = 14
const KEPT_DAYS = 30
const ENOUGH = { days: 2, tasks: 10 }

export const withTasksOn = (days: TaskDays, day: string, tasks: number): TaskDays =>
  Object.fromEntries(
    Object.entries({ ...days, [day]: (days[day] ?? 0) + tasks })
      .filter(([, count]) => count > 0)
      .sort(([a], [b]) => (a < b ? -1 : 1))
      .slice(-KEPT_DAYS)
  )

/** Tasks a day over the last two weeks, days off included. Null until there is enough to go on. */
export const paceOf = (days: TaskDays, today: string): number | null => {
  const played = Object.entries(days)
    .map(([day, tasks]) => ({ age: (Date.parse(today) - Date.parse(day)) / DAY_MS, tasks }))
    .filter(({ age }) => age >= 0 && age < PACE_WINDOW_DAYS)
  const total = sumOf(played.map(({ tasks }) => tasks))
  if (played.length < ENOUGH.days || total < ENOUGH.tasks) return null
  const ages = played.map(({ age }) => age)
  // Today is not yet a day off.
  return total / (Math.max(...ages) + (ages.includes(0) ? 1 : 0))
}

export const daysFor = (tasks: number, pace: number): number => Math.ceil(tasks / pace)
