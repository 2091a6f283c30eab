import { goalsByPet, lineOf, petEdit, petName, petValue, variantOf, type Pet } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import IconButton from '@/components/IconButton'
import MenuCard from '@/components/MenuCard'
import MenuRow from '@/components/MenuRow'
import Screen from '@/components/Screen'
import Section from '@/components/Section'
import SwitchRow from '@/components/SwitchRow'
import { addToDraft } from '@/features/calculator'
import { formedName, shownItem, useCatalogue, valueText } from '@/features/items'
import { goTo, goToTab, type ScreenProps } from '@/lib/navigation'
import { useIsPro } from '@/lib/session'
import { toast } from '@/lib/toasts'
import AgeChoices from './components/AgeChoices'
import DueCards from './components/DueCards'
import Missing from './components/Missing'
import PenRow from './components/PenRow'
import PetCard from './components/PetCard'
import PetOutlook from './components/PetOutlook'
import ReminderRow from './components/ReminderRow'
import TrackerNotices from './components/TrackerNotices'
import { editPets, editWithUndo } from './editPets'
import { openGoal } from './goalActions'
import { setAge } from './logGrowth'
import { goalName } from './petText'
import { showAllPets } from './showAllPets'
import { usePet, useTracked } from './store'
import { useDueClock } from './useDueClock'
import { useGrowthTableSync } from './usePetSync'

function PetMenu({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const canEdit = useIsPro()
  const goal = useTracked(({ goals, pets, rules }) => goalsByPet(goals, pets, rules).get(pet.id))

  const check = (): void => {
    const refusal = addToDraft('give', lineOf(pet.itemId, pet.form))
    if (refusal) toast.error(t(`trade.refusals.${refusal}`))
    goToTab('Calculator')
  }

  return (
    <MenuCard>
      <ReminderRow subject={pet} name={petName(pet, catalogue)} editFor={(fields) => petEdit(pet, fields)} />
      <PenRow suggested={[pet]} />
      <MenuRow
        icon="calculator-outline"
        label={t('tracker.pet.check')}
        hint={`${formedName(shownItem(pet.itemId, catalogue), pet.form)} · ${valueText(petValue(pet, catalogue))}`}
        onPress={check}
      />
      {goal && (
        <MenuRow
          icon="sparkles-outline"
          label={t('tracker.pet.partOf', { name: goalName(goal, catalogue) })}
          onPress={() => openGoal(goal)}
        />
      )}
      {canEdit && (goal || pet.isSpare) && (
        <SwitchRow
          label={t('tracker.pet.spare')}
          isOn={pet.isSpare}
          onChange={(isSpare) => editPets(petEdit(pet, { isSpare }))}
        />
      )}
    </MenuCard>
  )
}

export default function PetScreen({ route }: ScreenProps<'Pet'>): ReactElement {
  const { t } = useTranslation()
  const pet = usePet(route.params.id)
  const catalogue = useCatalogue()
  const canEdit = useIsPro()
  const now = useDueClock()
  useGrowthTableSync()
  if (!pet) return <Missing what="pet" />

  const name = petName(pet, catalogue)
  const remove = (): void => {
    if (editWithUndo({ type: 'remove', petId: pet.id }, t('tracker.pet.deleted', { name }))) showAllPets()
  }

  return (
    <Screen
      title={name}
      actions={<IconButton icon="list-outline" label={t('tracker.pet.all')} onPress={showAllPets} />}
      footer={
        canEdit && (
          <View className="flex-row flex-wrap gap-3">
            <Button variant="danger" icon="trash-outline" label={t('common.delete')} onPress={remove} className="grow" />
            <Button
              variant="soft"
              icon="create-outline"
              label={t('tracker.pet.edit')}
              onPress={() => goTo('EditPet', { id: pet.id })}
              className="grow"
            />
          </View>
        )
      }
    >
      <TrackerNotices />
      <DueCards pets={[pet]} now={now} />
      <PetCard id={pet.id} />
      {canEdit && variantOf(pet) !== 'mega' && (
        <Section title={t('tracker.age')}>
          <AgeChoices form={pet.form} value={pet.stage} onChange={(stage) => setAge(pet, stage)} />
        </Section>
      )}
      <PetMenu pet={pet} />
      <PetOutlook pet={pet} />
    </Screen>
  )
}
