import { HOUR_MS } from '@pet-trade/core'
import { startOfMinute } from 'date-fns/startOfMinute'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Text from '@/components/Text'
import TimePicker from '@/components/TimePicker'
import { timeOfChoice, type ReminderChoice } from '@/features/tracker/reminderChoice'
import { dayAndClockText } from '@/lib/dates'
import PresetChips, { type ReminderOption } from './PresetChips'

interface ReminderFieldProps {
  value: ReminderChoice
  error: string | undefined
  offersNone?: boolean
  onChange: (choice: ReminderChoice) => void
}

export default function ReminderField({ value, error, offersNone = false, onChange }: ReminderFieldProps): ReactElement {
  const { t } = useTranslation()
  const isPicking = typeof value === 'number'
  const choose = (option: ReminderOption): void => {
    if (option !== 'pick') onChange(option === 'none' ? null : option)
    else if (!isPicking) onChange(startOfMinute(Date.now() + HOUR_MS).getTime())
  }
  return (
    <View className="gap-1">
      <PresetChips value={isPicking ? 'pick' : (value ?? 'none')} offersNone={offersNone} onChange={choose} />
      {isPicking && (
        <TimePicker
          label={t('tracker.reminder.dateAndTime')}
          value={new Date(value)}
          onChange={(time) => onChange(time.getTime())}
        />
      )}
      {typeof value === 'string' && <Text variant="meta">{dayAndClockText(timeOfChoice(value))}</Text>}
      {error ? (
        <Text role="alert" variant="meta" className="text-lose">
          {error}
        </Text>
      ) : null}
    </View>
  )
}
