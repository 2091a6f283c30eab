import { otherSide, type Side } from '../../trades/lines'
import type { LabelRole } from './vocabulary'

const isVerb = (role: LabelRole): boolean => role === 'gives' || role === 'gets'

/** The side that each run of labels names, or null for an empty run. A trader stands here as the side that they give. */
export const sidesOfLabels = (runs: LabelRole[][]): (Side | null)[] => {
  // "You" is the user in "You give, you get" and "Your offer, their offer", and the other trader beside "I".
  const says = (...roles: LabelRole[]): boolean => runs.flat().some((role) => roles.includes(role))
  const you = !says('i', 'my') && says('you', 'they', 'their') ? 'give' : 'get'
  const owners: Partial<Record<LabelRole, Side>> = { my: 'give', your: you, their: 'get' }
  const traders: Partial<Record<LabelRole, Side>> = { i: 'give', you, they: 'get' }

  const subjectOf = (labels: LabelRole[]): Side | undefined => {
    const at = labels.findIndex((role) => traders[role])
    // In "give me" and "offered them" the one named is the one who receives.
    if (at === labels.length - 1 && labels[at - 1] === 'gives') return labels[at] === 'i' ? 'get' : 'give'
    return at < 0 ? undefined : traders[labels[at]!]
  }

  const readWith = (unnamed: Side): (Side | null)[] =>
    runs.map((labels) => {
      if (labels.length === 0) return null
      const subject = subjectOf(labels) ?? unnamed
      const owner = labels.flatMap((role) => owners[role] ?? []).at(-1)
      return owner ?? (labels.filter(isVerb).at(-1) === 'gets' ? otherSide(subject) : subject)
    })

  // A verb with no subject is the user's, unless that puts all on one side: "they want an owl, offering a crow".
  const sides = readWith('give')
  const [first = []] = runs
  return sides.every((side) => side === sides[0]) ? readWith(subjectOf(first) ?? 'give') : sides
}
