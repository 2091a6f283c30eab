import { zodResolver } from '@hookform/resolvers/zod'
import { profileEditSchema, type ProfileEdit } from '@pet-trade/core/api/accounts'
import type { Me } from '@pet-trade/core/api/users'
import { useMutation } from '@tanstack/react-query'
import { format } from 'date-fns/format'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import { saveProfile } from '@/features/account/api'
import { fieldErrorOf, showBesideField } from '@/lib/api/errors'
import { confirm } from '@/lib/confirm'
import BirthField from './BirthField'
import FailureNotice from './FailureNotice'
import Intro from './Intro'
import NameFields from './NameFields'

/** Asks for what the account lacks: names, a month of birth, or both. Earlier names show only if they are now refused. */
export default function NamesStep({ me }: { me: Me }): ReactElement {
  const { t } = useTranslation()
  const { control, handleSubmit, setError, formState } = useForm<ProfileEdit>({
    resolver: zodResolver(profileEditSchema),
    defaultValues: { displayName: me.displayName, gameUsername: me.gameUsername, birthMonth: me.hasAge ? undefined : '' },
  })
  const saving = useMutation({ mutationFn: saveProfile, onError: showBesideField(setError), meta: { showsOwnError: true } })

  const isSureOf = (birthMonth: string): Promise<boolean> =>
    confirm({
      title: t('account.birth.checkTitle', { month: format(new Date(`${birthMonth}-15`), 'MMMM y') }),
      message: t('account.birth.checkWhy'),
      action: t('account.birth.checkAction'),
    })
  const submit = handleSubmit(async (edit) => {
    if (!edit.birthMonth || edit.birthMonth === saving.variables?.birthMonth || (await isSureOf(edit.birthMonth)))
      saving.mutate(edit)
  })

  const { errors, dirtyFields } = formState
  const asksNames = !me.hasProfile || Object.keys({ ...errors, ...dirtyFields }).some((field) => field !== 'birthMonth')
  return (
    <>
      {me.hasProfile ? (
        <Intro icon="calendar-outline" title={t('account.birth.title')} text={t('account.birth.why')} />
      ) : (
        <Intro icon="happy-outline" title={t('account.signIn.namesTitle')} text={t('account.signIn.namesWhy')} />
      )}
      {asksNames && <NameFields control={control} onSubmit={submit} />}
      {!me.hasAge && <BirthField control={control} />}
      <FailureNotice error={!fieldErrorOf(saving.error) && saving.error} />
      <Button
        label={t(me.hasProfile ? 'common.save' : 'account.signIn.start')}
        isBusy={saving.isPending}
        onPress={() => submit()}
      />
    </>
  )
}
