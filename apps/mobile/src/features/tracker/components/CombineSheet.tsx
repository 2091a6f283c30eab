import { combinedForm, petValue, PETS_TO_COMBINE, type Pet, type Project } from '@pet-trade/core'
import { randomUUID } from 'expo-crypto'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Sheet from '@/components/Sheet'
import SwitchRow from '@/components/SwitchRow'
import Text from '@/components/Text'
import { useCatalogue, valueText } from '@/features/items'
import { editPets } from '@/features/tracker/editPets'
import { petName, speciesName } from '@/features/tracker/petText'
import { toast } from '@/lib/toasts'

export default function CombineSheet({ project, onClose }: { project: Project; onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const [chosen, setChosen] = useState(project.ready.slice(0, PETS_TO_COMBINE))
  const isFour = chosen.length === PETS_TO_COMBINE
  const result = { itemId: project.itemId, form: combinedForm(chosen, project.goal) }
  const name = speciesName(result, catalogue)

  const toggle = (pet: Pet, isOn: boolean): void =>
    setChosen((pets) => (isOn ? [...pets, pet] : pets.filter((other) => other !== pet)))
  const combine = (): void => {
    const resultId = randomUUID()
    onClose()
    if (!editPets({ type: 'combine', petIds: chosen.map(({ id }) => id), resultId })) return
    const undo = (): void => void editPets({ type: 'restore', pets: chosen, insteadOf: resultId })
    toast.success(t('tracker.project.made', { name }), { label: t('common.undo'), run: undo })
  }

  return (
    <Sheet
      title={t(`tracker.project.combine.${project.goal}`)}
      onClose={onClose}
      footer={
        <>
          <Text variant="label" className="text-center">
            {isFour
              ? t('tracker.project.makes', { name, value: valueText(petValue(result, catalogue)) })
              : t('tracker.project.chosen', { total: chosen.length })}
          </Text>
          <Button label={t('tracker.project.confirm')} disabled={!isFour} onPress={combine} />
        </>
      }
    >
      <Text variant="meta">{t('tracker.project.choose')}</Text>
      <View>
        {project.ready.map((pet) => (
          <SwitchRow
            key={pet.id}
            label={petName(pet, catalogue)}
            hint={pet.nickname ? speciesName(pet, catalogue) : undefined}
            isOn={chosen.includes(pet)}
            onChange={(isOn) => toggle(pet, isOn)}
          />
        ))}
      </View>
    </Sheet>
  )
}
