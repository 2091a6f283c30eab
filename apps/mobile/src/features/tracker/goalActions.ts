import { combineEdit, findGoal, goalEdit, goalFrom, madeFrom, type GoalKey, type Pet } from '@pet-trade/core'
import { currentCatalogue, formedName, shownItem } from '@/features/items'
import { takeFromMyItems } from '@/features/my-items'
import { i18n } from '@/lib/i18n'
import { goTo } from '@/lib/navigation'
import { toast } from '@/lib/toasts'
import { editPets } from './editPets'
import { useTracked } from './store'

export const openGoal = ({ itemId, variant }: GoalKey): void => goTo('Goal', { itemId, variant })

/** Opens the goal, having started it, or started it again if it was done. */
export const startGoal = (key: GoalKey): void => {
  const goal = findGoal(useTracked.getState().goals, key) ?? goalFrom(key)
  if (editPets(goalEdit(goal, goal.madeId ? { madeId: null, finishOn: null, repeat: null } : {}))) openGoal(key)
}

/** The parts may be listed in My items too, from where they would be offered once the tracker has let go of them. */
export const combinePets = (parts: Pet[]): void => {
  const { itemId, form } = madeFrom(parts)!
  const name = formedName(shownItem(itemId, currentCatalogue()), form)
  const undo = editPets(combineEdit(parts))
  if (!undo) return
  const putBack = takeFromMyItems(parts)
  toast.success(i18n.t('tracker.goal.combined', { name }), { label: i18n.t('common.undo'), run: () => undo() && putBack() })
}
