import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { startOfMinute } from 'date-fns/startOfMinute'
import { useState, type ReactElement } from 'react'
import { Platform, View } from 'react-native'
import Button from '@/components/Button'
import { clockText, dayAndClockText, dayText } from '@/lib/dates'

const TEXTS = { datetime: dayAndClockText, date: dayText, time: clockText }

export interface TimePickerProps {
  label: string
  mode?: keyof typeof TEXTS
  value: Date
  /** The date is invalid while a typed one is incomplete. */
  onChange: (time: Date) => void
}

const askAndroid = (mode: keyof typeof TEXTS, value: Date, onChange: TimePickerProps['onChange']): void => {
  // Android has no picker for both, so the time follows the date.
  if (mode === 'datetime') return askAndroid('date', value, (day) => askAndroid('time', day, onChange))
  DateTimePickerAndroid.open({
    mode,
    value,
    minimumDate: new Date(),
    onValueChange: (_event, time) => onChange(startOfMinute(time)),
  })
}

export default function TimePicker({ label, mode = 'datetime', value, onChange }: TimePickerProps): ReactElement {
  const [openedAt] = useState(() => new Date())
  if (Platform.OS === 'android')
    return (
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={TEXTS[mode](value)}
        onPress={() => askAndroid(mode, value, onChange)}
      />
    )
  return (
    <View className="min-h-11 items-start justify-center">
      <DateTimePicker
        mode={mode}
        display="compact"
        accessibilityLabel={label}
        value={value}
        minimumDate={mode === 'time' ? undefined : openedAt}
        onValueChange={(_event, time) => onChange(startOfMinute(time))}
      />
    </View>
  )
}
