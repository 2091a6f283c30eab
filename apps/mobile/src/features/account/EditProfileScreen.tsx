import { zodResolver } from '@hookform/resolvers/zod'
import { MAX_BIO_LENGTH, profileEditSchema, type ProfileEdit } from '@pet-trade/core/api/accounts'
import type { Me } from '@pet-trade/core/api/users'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import FormField from '@/components/FormField'
import Notice from '@/components/Notice'
import OfflineNotice from '@/components/OfflineNotice'
import Screen from '@/components/Screen'
import { AgeNotice, SuspensionNotice, useIsSuspended, usernameOf } from '@/features/players'
import { fieldErrorOf, showBesideField } from '@/lib/api/errors'
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard'
import { goBack, goTo } from '@/lib/navigation'
import { useMe } from '@/lib/session'
import { toast } from '@/lib/toasts'
import { saveProfile } from './api'
import AvatarEditor from './components/AvatarEditor'
import BannerField from './components/BannerField'
import FailureNotice from './components/FailureNotice'
import NameFields from './components/NameFields'

const valuesOf = (me: Me): ProfileEdit => ({
  displayName: me.displayName,
  gameUsername: usernameOf(me) ?? '',
  bio: me.bio ?? '',
  bannerColor: me.bannerColor,
})

export default function EditProfileScreen(): ReactElement {
  const { t } = useTranslation()
  const me = useMe()
  const isSuspended = useIsSuspended()
  // What was typed outlasts a change to the account: a new picture, Pro, or signing in again.
  const { control, handleSubmit, setError, formState } = useForm<ProfileEdit>({
    resolver: zodResolver(profileEditSchema),
    values: me ? valuesOf(me) : undefined,
    resetOptions: { keepDirtyValues: true },
  })
  const allowLeaving = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0)
  const saving = useMutation({
    // A bio or banner that the player cannot edit is left out, which keeps the stored one for later.
    mutationFn: ({ bio, bannerColor, ...names }: ProfileEdit) =>
      saveProfile(me?.isPro ? { ...names, bannerColor, ...(!me.isChild && { bio }) } : names),
    onSuccess: () => {
      toast.success(t('account.edit.saved'))
      allowLeaving()
      goBack()
    },
    onError: showBesideField(setError),
    meta: { showsOwnError: true },
  })
  const submit = handleSubmit((edit) => saving.mutate(edit))

  const footer = (
    <>
      <SuspensionNotice />
      <FailureNotice error={!fieldErrorOf(saving.error) && saving.error} />
      <Button label={t('common.save')} disabled={isSuspended} isBusy={saving.isPending} onPress={() => submit()} />
    </>
  )
  return (
    <Screen title={t('account.edit.title')} footer={footer}>
      <OfflineNotice message={t('account.edit.offline')} />
      <AgeNotice />
      {me && !me.isChild && <AvatarEditor me={me} />}
      <NameFields control={control} onSubmit={submit} />
      {me?.isPro ? (
        <>
          {!me.isChild && (
            <FormField control={control} name="bio" label={t('account.edit.bio')} limit={MAX_BIO_LENGTH} multiline />
          )}
          <BannerField control={control} />
        </>
      ) : (
        <Notice
          tone="brand"
          icon="diamond-outline"
          message={t(me?.isChild ? 'account.edit.bannerProHint' : 'account.edit.proHint')}
        >
          <Button variant="secondary" size="sm" label={t('common.seePro')} onPress={() => goTo('Paywall')} />
        </Notice>
      )}
    </Screen>
  )
}
