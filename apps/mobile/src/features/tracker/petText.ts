import { groupDigits, MAX_PETS, variantOf, type Catalogue, type EditRefusal, type Pet, type Stage } from '@pet-trade/core'
import { formedName, shownItem } from '@/features/items'
import { i18n } from '@/lib/i18n'

export const speciesName = ({ itemId, form }: Pick<Pet, 'itemId' | 'form'>, catalogue: Catalogue): string =>
  formedName(shownItem(itemId, catalogue), form)

export const petName = (pet: Pet, catalogue: Catalogue): string => pet.nickname ?? speciesName(pet, catalogue)

export const stageName = (pet: Pick<Pet, 'form'>, stage: Stage): string => {
  const variant = variantOf(pet)
  return variant === 'mega' ? i18n.t('item.variants.mega') : i18n.t(`tracker.stages.${variant}.${stage}`)
}

/** i18next's own number format builds a new `Intl` formatter for every count. */
export const tasksText = (count: number): string => i18n.t('tracker.tasks', { count, digits: groupDigits(String(count)) })

export const refusalText = (reason: EditRefusal | 'not_pro' | 'queue_full'): string =>
  i18n.t(`tracker.refusals.${reason}`, { max: MAX_PETS })
