import { goalEdit, MINUTE_MS, type Goal } from '@pet-trade/core'
import { addDays } from 'date-fns/addDays'
import { isValid } from 'date-fns/isValid'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import ChipGroup from '@/components/ChipGroup'
import MenuRow from '@/components/MenuRow'
import Sheet from '@/components/Sheet'
import Text from '@/components/Text'
import TimePicker from '@/components/TimePicker'
import { editPets } from '@/features/tracker/editPets'
import { localDay } from '@/features/tracker/petText'
import { dayText } from '@/lib/dates'
import { useNow } from '@/lib/hooks/useNow'

const SPANS = ['7', '14', '30'] as const

const noonOn = (day: string): Date => new Date(`${day}T12:00:00`)

function FinishForm({ goal, onDone }: { goal: Goal; onDone: () => void }): ReactElement {
  const { t } = useTranslation()
  const now = useNow(MINUTE_MS)
  const [picked, setPicked] = useState(goal.finishOn ? noonOn(goal.finishOn) : addDays(now, 7))
  const isAhead = isValid(picked) && localDay(picked) >= localDay(now) && picked < addDays(now, 367)
  const save = (date: Date | null): void => {
    editPets(goalEdit(goal, { finishOn: date && localDay(date) }))
    onDone()
  }
  return (
    <>
      <ChipGroup
        fills
        label={t('tracker.finish.title')}
        options={SPANS}
        value={null}
        labelOf={(days) => t(`tracker.finish.spans.${days}`)}
        onChange={(days) => save(addDays(now, Number(days)))}
      />
      <TimePicker mode="date" label={t('tracker.finish.date')} value={picked} onChange={setPicked} />
      {!isAhead && (
        <Text role="alert" variant="meta" className="text-lose">
          {t('tracker.finish.notAhead')}
        </Text>
      )}
      <Button label={t('tracker.finish.save')} disabled={!isAhead} onPress={() => save(picked)} />
      {goal.finishOn && <Button variant="secondary" label={t('tracker.finish.remove')} onPress={() => save(null)} />}
    </>
  )
}

export default function FinishRow({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const close = (): void => setIsOpen(false)
  const hint = goal.finishOn ? dayText(noonOn(goal.finishOn)) : t('tracker.finish.hint')
  return (
    <>
      <MenuRow icon="flag-outline" label={t('tracker.finish.title')} hint={hint} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('tracker.finish.title')} onClose={close}>
          <FinishForm goal={goal} onDone={close} />
        </Sheet>
      )}
    </>
  )
}
