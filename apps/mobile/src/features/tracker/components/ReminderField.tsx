import { EVERY_DAY, HOUR_MS, presetsAt, type ReminderPreset, type Repeat } from '@pet-trade/core'
import { startOfMinute } from 'date-fns/startOfMinute'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Chip from '@/components/Chip'
import ChipGroup from '@/components/ChipGroup'
import Text from '@/components/Text'
import TimePicker from '@/components/TimePicker'
import { wallDate, weekdayText } from '@/features/tracker/petText'
import { FIRST_REPEAT, type ReminderChoice } from '@/features/tracker/reminderChoice'

type Option = ReminderPreset | 'none' | 'pick' | 'repeat'

const optionOf = (choice: ReminderChoice): Option => {
  if (typeof choice === 'object') return choice ? 'repeat' : 'none'
  return typeof choice === 'number' ? 'pick' : choice
}

const choiceOf = (option: Option): ReminderChoice => {
  if (option === 'pick') return startOfMinute(Date.now() + HOUR_MS).getTime()
  if (option === 'repeat') return FIRST_REPEAT
  return option === 'none' ? null : option
}

function RepeatField({ value, onChange }: { value: Repeat; onChange: (repeat: Repeat) => void }): ReactElement {
  const { t } = useTranslation()
  const { hour, minute, weekdays } = value
  const toggle = (toggled: number): void =>
    onChange({ ...value, weekdays: EVERY_DAY.filter((day) => weekdays.includes(day) !== (day === toggled)) })
  return (
    <>
      <TimePicker
        mode="time"
        label={t('tracker.reminder.time')}
        value={wallDate(0, hour, minute)}
        onChange={(time) => onChange({ weekdays, hour: time.getHours(), minute: time.getMinutes() })}
      />
      <View role="group" aria-label={t('tracker.reminder.days')} className="flex-row flex-wrap gap-x-1.5">
        {EVERY_DAY.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={weekdayText(day)}
            isOn={weekdays.includes(day)}
            onPress={() => toggle(day)}
            className="min-w-[22%] grow"
          />
        ))}
      </View>
    </>
  )
}

interface ReminderFieldProps {
  value: ReminderChoice
  error: string | undefined
  offersNone?: boolean
  onlyRepeats?: boolean
  onChange: (choice: ReminderChoice) => void
}

export default function ReminderField({ value, error, offersNone, onlyRepeats, onChange }: ReminderFieldProps): ReactElement {
  const { t } = useTranslation()
  const [presets] = useState(() => presetsAt(new Date()))
  return (
    <View className="gap-2">
      {!onlyRepeats && (
        <ChipGroup<Option>
          label={t('tracker.reminder.title')}
          options={[...(offersNone ? (['none'] as const) : []), ...presets, 'pick', 'repeat']}
          value={optionOf(value)}
          labelOf={(option) => t(`tracker.reminder.${option}`)}
          onChange={(option) => option !== optionOf(value) && onChange(choiceOf(option))}
        />
      )}
      {typeof value === 'number' && (
        <TimePicker
          label={t('tracker.reminder.dateAndTime')}
          value={new Date(value)}
          onChange={(time) => onChange(time.getTime())}
        />
      )}
      {typeof value === 'object' && value && <RepeatField value={value} onChange={onChange} />}
      {error ? (
        <Text role="alert" variant="meta" className="text-lose">
          {error}
        </Text>
      ) : null}
    </View>
  )
}
