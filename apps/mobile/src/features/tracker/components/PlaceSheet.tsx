import { petFrom, petName, type Goal, type Pet, type Stage } from '@pet-trade/core'
import { randomUUID } from 'expo-crypto'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import MenuRow from '@/components/MenuRow'
import Sheet from '@/components/Sheet'
import SwitchRow from '@/components/SwitchRow'
import { useCatalogue } from '@/features/items'
import { editWithUndo } from '@/features/tracker/editPets'
import { setAge } from '@/features/tracker/logGrowth'
import { goTo } from '@/lib/navigation'
import AgeChoices from './AgeChoices'

/** One tap sets the age of the pet in a goal's place. In an empty place, it adds a pet of that age. */
export default function PlaceSheet({ goal, pet, onClose }: { goal: Goal; pet?: Pet; onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const [isNeon, setIsNeon] = useState(false)
  const form = pet?.form ?? (isNeon ? 'N' : 'NP')

  const choose = (stage: Stage): void => {
    onClose()
    if (pet) return setAge(pet, stage)
    const added = petFrom({ id: randomUUID(), itemId: goal.itemId, form, stage })
    editWithUndo({ type: 'add', pets: [added] }, t('tracker.form.added', { count: 1 }))
  }
  const leave = (): void => {
    onClose()
    if (pet) goTo('Pet', { id: pet.id })
    else goTo('FindTrades', { has: goal.itemId })
  }

  return (
    <Sheet title={pet ? t('tracker.goal.howOld', { name: petName(pet, catalogue) }) : t('tracker.goal.gotOne')} onClose={onClose}>
      {!pet && goal.variant === 'mega' && <SwitchRow label={t('tracker.goal.isNeon')} isOn={isNeon} onChange={setIsNeon} />}
      <AgeChoices form={form} value={pet?.stage} onChange={choose} />
      {pet ? (
        <MenuRow icon="paw-outline" label={t('tracker.goal.openPet')} hint={t('tracker.goal.openPetHint')} onPress={leave} />
      ) : (
        <MenuRow icon="swap-horizontal-outline" label={t('tracker.goal.find')} onPress={leave} />
      )}
    </Sheet>
  )
}
