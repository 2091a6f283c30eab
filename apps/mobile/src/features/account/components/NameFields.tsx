import { MAX_NAME_LENGTH, type ProfileEdit } from '@pet-trade/core/api/accounts'
import type { ReactElement } from 'react'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import FormField from '@/components/FormField'

export default function NameFields({ control, onSubmit }: { control: Control<ProfileEdit>; onSubmit: () => void }): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      {(['displayName', 'gameUsername'] as const).map((name) => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={t(`account.profile.${name}`)}
          hint={t(`account.profile.${name}Hint`)}
          limit={MAX_NAME_LENGTH}
          autoCapitalize={name === 'displayName' ? 'words' : 'none'}
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={name === 'gameUsername' ? () => onSubmit() : undefined}
        />
      ))}
    </>
  )
}
