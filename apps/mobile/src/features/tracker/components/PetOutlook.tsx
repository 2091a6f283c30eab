import { daysFor, isGrown, MINUTE_MS, paceOf, potionsFor, sizesOf, tasksUntil, type Pet } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Text from '@/components/Text'
import { localDay, stageName, tasksText } from '@/features/tracker/petText'
import { useTracked } from '@/features/tracker/store'
import { useNow } from '@/lib/hooks/useNow'

/** What a growing pet has left, and how long that takes at the player's pace. */
export default function PetOutlook({ pet }: { pet: Pet }): ReactElement | null {
  const { t } = useTranslation()
  const { rules, taskDays } = useTracked()
  const pace = paceOf(taskDays, localDay(useNow(MINUTE_MS)))
  const sizes = sizesOf(pet.itemId, rules)
  if (isGrown(pet)) return null
  if (!sizes) return <Text variant="meta">{t('tracker.refusals.no_rarity')}</Text>

  const tasks = tasksUntil('full_grown', pet, sizes)
  const left = t('tracker.pet.left', { tasks: tasksText(tasks), count: potionsFor(tasks), stage: stageName(pet, 'full_grown') })
  const days = pace && t('tracker.pet.days', { count: daysFor(tasks, pace) })
  return <Text variant="meta">{[left, days, t('tracker.estimates')].filter(Boolean).join(' ')}</Text>
}
