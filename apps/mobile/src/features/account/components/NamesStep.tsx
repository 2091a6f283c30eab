import { zodResolver } from '@hookform/resolvers/zod'
import { profileEditSchema, type ProfileEdit } from '@pet-trade/core/api/accounts'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import { saveProfile } from '@/features/account/api'
import FailureNotice from './FailureNotice'
import Intro from './Intro'
import NameFields from './NameFields'

export default function NamesStep(): ReactElement {
  const { t } = useTranslation()
  const { control, handleSubmit } = useForm<ProfileEdit>({
    resolver: zodResolver(profileEditSchema),
    defaultValues: { displayName: '', gameUsername: '' },
  })
  const saving = useMutation({ mutationFn: saveProfile, meta: { showsOwnError: true } })
  const submit = handleSubmit((names) => saving.mutate(names))
  return (
    <>
      <Intro icon="happy-outline" title={t('account.signIn.namesTitle')} text={t('account.signIn.namesWhy')} />
      <NameFields control={control} onSubmit={submit} />
      <FailureNotice error={saving.error} />
      <Button label={t('account.signIn.start')} isBusy={saving.isPending} onPress={() => submit()} />
    </>
  )
}
