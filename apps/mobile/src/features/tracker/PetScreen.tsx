import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import IconButton from '@/components/IconButton'
import Screen from '@/components/Screen'
import Section from '@/components/Section'
import Text from '@/components/Text'
import { useCatalogue } from '@/features/items'
import { goTo, type ScreenProps } from '@/lib/navigation'
import { useIsPro } from '@/lib/session'
import { toast } from '@/lib/toasts'
import LapsedNotice from './components/LapsedNotice'
import MissingPet from './components/MissingPet'
import PetCard from './components/PetCard'
import ReminderSetter from './components/ReminderSetter'
import { editPets } from './editPets'
import { currentPace, findPet } from './logGrowth'
import { petName, tasksText } from './petText'
import { showAllPets } from './showAllPets'
import { useTracked } from './store'
import { useDueClock } from './usePetList'
import { useGrowthTableSync } from './usePetSync'

export default function PetScreen({ route }: ScreenProps<'Pet'>): ReactElement {
  const { t } = useTranslation()
  const pet = useTracked(({ pets }) => findPet(pets, route.params.id))
  const pace = useTracked(({ taskDays }) => currentPace(taskDays))
  const catalogue = useCatalogue()
  const canEdit = useIsPro()
  const now = useDueClock()
  useGrowthTableSync()
  if (!pet) return <MissingPet />

  const name = petName(pet, catalogue)
  const remove = (): void => {
    if (!editPets({ type: 'remove', petId: pet.id })) return
    showAllPets()
    toast.success(t('tracker.pet.deleted', { name }), {
      label: t('common.undo'),
      run: () => editPets({ type: 'restore', pets: [pet] }),
    })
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
      <LapsedNotice />
      <PetCard id={pet.id} now={now} />
      {canEdit && (
        <Section title={t('tracker.reminder.title')}>
          <ReminderSetter key={pet.id} pet={pet} />
        </Section>
      )}
      <View className="gap-1">
        <Text variant="meta">
          {pace ? t('tracker.pet.pace', { tasks: tasksText(Math.max(1, Math.round(pace))) }) : t('tracker.pet.noPace')}
        </Text>
        <Text variant="meta">{t('tracker.pet.estimates')}</Text>
      </View>
    </Screen>
  )
}
