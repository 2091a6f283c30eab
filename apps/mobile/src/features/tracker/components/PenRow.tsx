import {
  isGrown,
  isInPen,
  PEN_MODES,
  PEN_PLACES,
  PEN_PLACES_WITH_PASS,
  penStayFrom,
  penTime,
  petEdit,
  petName,
  sizesOf,
  type GrowthRules,
  type PenMode,
  type Pet,
} from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import ChipGroup from '@/components/ChipGroup'
import List from '@/components/List'
import MenuRow from '@/components/MenuRow'
import Sheet from '@/components/Sheet'
import SwitchRow from '@/components/SwitchRow'
import Text from '@/components/Text'
import { confirmReminder, editPets } from '@/features/tracker/editPets'
import { stageName } from '@/features/tracker/petText'
import { useRules, useTracked } from '@/features/tracker/store'
import { useWhen, whenText } from '@/lib/dates'
import { useIsPro } from '@/lib/session'
import { toast } from '@/lib/toasts'

const canGoIn = (pet: Pet, rules: GrowthRules): boolean => !isGrown(pet) && sizesOf(pet.itemId, rules) !== null

const firstOut = ({ pets }: { pets: Pet[] }): number => Math.min(...pets.map(penTime))

const fillPen = (ids: string[], mode: PenMode): void => {
  const [{ pets, rules }, now] = [useTracked.getState(), Date.now()]
  for (const pet of pets)
    if (ids.includes(pet.id) ? !isInPen(pet) || pet.pen!.mode !== mode : isInPen(pet))
      editPets(petEdit(pet, { pen: ids.includes(pet.id) ? penStayFrom(now, pet, mode, rules) : null }))
  const first = firstOut(useTracked.getState())
  if (first < Infinity) confirmReminder(whenText(first, Date.now()))
}

function PenSheet({ suggested, onClose }: { suggested: Pet[]; onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const { pets, rules } = useTracked()
  const inPen = pets.filter(isInPen)
  const likely = [...new Set([...inPen, ...suggested])]
  // A player who comes back to choose Away has already said which of these went in.
  const ticked = suggested.some(isInPen) ? inPen : likely.slice(0, Math.max(inPen.length, PEN_PLACES))
  const [ids, setIds] = useState(ticked.map(({ id }) => id))
  const [mode, setMode] = useState(inPen[0]?.pen?.mode ?? 'online')

  const toggle = (id: string, isOn: boolean): void => {
    if (isOn && ids.length >= PEN_PLACES_WITH_PASS) toast.info(t('tracker.pen.full'))
    else setIds(isOn ? [...ids, id] : ids.filter((other) => other !== id))
  }
  const save = (): void => {
    onClose()
    fillPen(ids, mode)
  }

  return (
    <Sheet
      title={t('tracker.pen.title')}
      scrolls={false}
      onClose={onClose}
      footer={<Button label={t(ids.length > 0 ? 'tracker.reminder.save' : 'tracker.pen.empty')} onPress={save} />}
    >
      <List
        data={[...new Set([...likely, ...pets.filter((pet) => canGoIn(pet, rules))])]}
        extraData={ids}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <View className="gap-1 pb-1">
            <Text variant="label">{t('tracker.pen.where')}</Text>
            <ChipGroup
              fills
              label={t('tracker.pen.where')}
              options={PEN_MODES}
              value={mode}
              labelOf={(option) => t(`tracker.pen.modes.${option}`)}
              onChange={setMode}
            />
            <Text variant="label" className="pt-2">
              {t('tracker.pen.which')}
            </Text>
          </View>
        }
        renderItem={({ item }) => (
          <SwitchRow
            label={petName(item, rules.catalogue)}
            hint={stageName(item)}
            isOn={ids.includes(item.id)}
            onChange={(isOn) => toggle(item.id, isOn)}
          />
        )}
      />
    </Sheet>
  )
}

/** Shows only where one of the `suggested` pets could go in the Pen. */
export default function PenRow({ suggested }: { suggested: Pet[] }): ReactElement | null {
  const { t } = useTranslation()
  const rules = useRules()
  const canEdit = useIsPro()
  const when = useWhen()
  const [isOpen, setIsOpen] = useState(false)
  const fitting = suggested.filter((pet) => canGoIn(pet, rules))
  if (!canEdit || fitting.length === 0) return null

  const first = firstOut({ pets: fitting })
  const hint = first < Infinity ? t('tracker.pen.until', { time: when(first) }) : t('tracker.pen.hint')
  return (
    <>
      <MenuRow icon="home-outline" label={t('tracker.pen.title')} hint={hint} onPress={() => setIsOpen(true)} />
      {isOpen && <PenSheet suggested={fitting} onClose={() => setIsOpen(false)} />}
    </>
  )
}
