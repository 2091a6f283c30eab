import {
  daysFor,
  isDue,
  isGrown,
  sizesOf,
  tasksUntil,
  variantOf,
  type GrowthRules,
  type Pet,
  type TaskDays,
} from '@pet-trade/core'
import { memo, useCallback, type ReactElement } from 'react'
import Card from '@/components/Card'
import { currentPace, findPet, logGrowth, undoGrowth, useUndoStacks, type GrowthStep } from '@/features/tracker/logGrowth'
import { petName } from '@/features/tracker/petText'
import { useTracked } from '@/features/tracker/store'
import { useIsPro } from '@/lib/session'
import DueRow from './DueRow'
import GrowthSummary from './GrowthSummary'
import LogButtons from './LogButtons'
import PetHeading from './PetHeading'

/** Each task changes the pace, so a card watches its estimate instead and is redrawn only when that changes. */
const daysLeft = (pet: Pet, rules: GrowthRules, taskDays: TaskDays): number => {
  const [sizes, pace] = [sizesOf(pet.itemId, rules), currentPace(taskDays)]
  return sizes && pace ? daysFor(tasksUntil('full_grown', pet, sizes), pace) : 0
}

interface PetCardProps {
  id: string
  now: number
  onOpen?: (id: string) => void
  onRemind?: (id: string) => void
}

function PetCard({ id, now, onOpen, onRemind }: PetCardProps): ReactElement | null {
  const pet = useTracked(({ pets }) => findPet(pets, id))
  const rules = useTracked((state) => state.rules)
  const days = useTracked(({ taskDays }) => (pet ? daysLeft(pet, rules, taskDays) : 0))
  const canUndo = useUndoStacks((stacks) => Boolean(stacks[id]?.length))
  const canEdit = useIsPro()
  const onStep = useCallback((step: GrowthStep) => logGrowth(id, step), [id])
  const onUndo = useCallback(() => undoGrowth(id), [id])
  if (!pet) return null

  const { stage, tasks, ...identity } = pet
  const name = petName(pet, rules.catalogue)
  const sizes = sizesOf(pet.itemId, rules)
  const grows = variantOf(pet) !== 'mega'
  return (
    <Card role="group" aria-label={name} className="gap-2">
      <PetHeading {...identity} catalogue={rules.catalogue} onOpen={onOpen} onRemind={canEdit ? onRemind : undefined} />
      {isDue(pet, now) && <DueRow id={id} canEdit={canEdit} />}
      {grows && <GrowthSummary pet={pet} name={name} sizes={sizes} days={days} />}
      {/* A pet that has just grown up keeps its buttons, for the undo and so that the next card stays where it is. */}
      {grows && canEdit && (canUndo || !isGrown(pet)) && (
        <LogButtons countsTasks={sizes !== null} isGrown={isGrown(pet)} canUndo={canUndo} onStep={onStep} onUndo={onUndo} />
      )}
    </Card>
  )
}

export default memo(PetCard)
