import { isGrown, petName, sizesOf, stageOf, STAGES } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import Pressable from '@/components/Pressable'
import ProgressBar from '@/components/ProgressBar'
import Text from '@/components/Text'
import { ItemTile, shownItem } from '@/features/items'
import { stageName } from '@/features/tracker/petText'
import { usePet, useRules } from '@/features/tracker/store'
import { useIsPro } from '@/lib/session'
import LogButtons from './LogButtons'

/** A pet with a bar for each age, and the buttons that grow it. */
export default function PetCard({ id, onOpen }: { id: string; onOpen?: () => void }): ReactElement | null {
  const { t } = useTranslation()
  const pet = usePet(id)
  const rules = useRules()
  const canEdit = useIsPro()
  if (!pet) return null

  const [name, stage, sizes] = [petName(pet, rules.catalogue), stageName(pet), sizesOf(pet.itemId, rules)]
  const age = STAGES.indexOf(stageOf(pet))
  const size = sizes?.[age]
  const done = size ? Math.min(pet.tasks, size - 1) : 0
  const Heading = onOpen ? Pressable : View
  return (
    <Card role="group" aria-label={name} className="gap-3">
      <Heading onPress={onOpen} className="flex-row items-center gap-3">
        <ItemTile item={shownItem(pet.itemId, rules.catalogue)} form={pet.form} size={60} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{name}</Text>
          <Text variant="meta">{size ? t('tracker.card.stageTasks', { stage, done, size }) : stage}</Text>
          <View className="mt-0.5 flex-row gap-1">
            {STAGES.slice(1).map((to, at) => (
              <ProgressBar
                key={to}
                share={at === age ? done / (size ?? 1) : Number(at < age)}
                color={isGrown(pet) ? 'win' : 'fill'}
                className="flex-1"
              />
            ))}
          </View>
        </View>
        {onOpen && <Icon name="chevron-forward" size={18} color="subtle" />}
      </Heading>
      {canEdit && <LogButtons id={id} form={pet.form} stage={stageOf(pet)} countsTasks={sizes !== null} />}
    </Card>
  )
}
