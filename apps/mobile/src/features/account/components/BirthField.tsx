import type { ProfileEdit } from '@pet-trade/core/api/accounts'
import { format } from 'date-fns/format'
import type { ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import ChipGroup from '@/components/ChipGroup'
import Text from '@/components/Text'
import TextField from '@/components/TextField'

const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'))

/** Nothing is filled in, and nothing says which answer would allow more. */
export default function BirthField({ control }: { control: Control<ProfileEdit> }): ReactElement {
  const { t } = useTranslation()
  const {
    field: { ref, value = '', onChange },
    fieldState: { error },
  } = useController({ control, name: 'birthMonth' })
  const [year = '', month = ''] = value.split('-')
  return (
    <>
      <View>
        <Text variant="label">{t('account.birth.month')}</Text>
        <ChipGroup
          label={t('account.birth.month')}
          options={MONTHS}
          value={month}
          labelOf={(option) => format(new Date(2000, Number(option) - 1), 'MMM')}
          onChange={(chosen) => onChange(`${year}-${chosen}`)}
          fills
        />
      </View>
      <TextField
        ref={ref}
        label={t('account.birth.year')}
        hint={t('account.birth.hint')}
        error={error && t('account.birth.wrong')}
        value={year}
        onChangeText={(typed) => onChange(`${typed.replace(/\D/g, '')}-${month}`)}
        inputMode="numeric"
        maxLength={4}
        autoComplete="off"
      />
    </>
  )
}
