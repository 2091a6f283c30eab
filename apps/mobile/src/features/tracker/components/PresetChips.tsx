import { presetsAt, type ReminderPreset } from '@pet-trade/core'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import ChipGroup from '@/components/ChipGroup'

export type ReminderOption = ReminderPreset | 'none' | 'pick'

interface PresetChipsProps {
  value: ReminderOption | null
  offersNone: boolean
  onChange: (option: ReminderOption) => void
}

export default function PresetChips({ value, offersNone, onChange }: PresetChipsProps): ReactElement {
  const { t } = useTranslation()
  const [presets] = useState(() => presetsAt(new Date()))
  return (
    <ChipGroup<ReminderOption>
      label={t('tracker.reminder.title')}
      options={[...(offersNone ? (['none'] as const) : []), ...presets, 'pick']}
      value={value}
      labelOf={(option) =>
        option === 'none' || option === 'pick' ? t(`tracker.reminder.${option}`) : t(`tracker.reminder.presets.${option}`)
      }
      onChange={onChange}
    />
  )
}
