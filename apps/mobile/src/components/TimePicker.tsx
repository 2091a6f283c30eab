import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { startOfMinute } from 'date-fns/startOfMinute'
import { useState, type ReactElement } from 'react'
import { Platform, View } from 'react-native'
import Button from '@/components/Button'
import { dayAndClockText } from '@/lib/dates'

export interface TimePickerProps {
  label: string
  value: Date
  /** The date is invalid while a typed one is incomplete. */
  onChange: (time: Date) => void
}

/** Android has no picker for both, so the time follows the date. */
const askAndroid = (value: Date, onChange: TimePickerProps['onChange']): void =>
  DateTimePickerAndroid.open({
    mode: 'date',
    value,
    minimumDate: new Date(),
    onValueChange: (_event, day) =>
      DateTimePickerAndroid.open({ mode: 'time', value: day, onValueChange: (_next, time) => onChange(startOfMinute(time)) }),
  })

export default function TimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const [openedAt] = useState(() => new Date())
  if (Platform.OS === 'android')
    return (
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={dayAndClockText(value)}
        onPress={() => askAndroid(value, onChange)}
      />
    )
  return (
    <View className="min-h-11 items-start justify-center">
      <DateTimePicker
        mode="datetime"
        display="compact"
        accessibilityLabel={label}
        value={value}
        minimumDate={openedAt}
        onValueChange={(_event, time) => onChange(startOfMinute(time))}
      />
    </View>
  )
}
