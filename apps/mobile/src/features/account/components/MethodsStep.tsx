import { zodResolver } from '@hookform/resolvers/zod'
import { emailSignInSchema, type SignInMethods } from '@pet-trade/core/api/accounts'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import FormField from '@/components/FormField'
import Notice from '@/components/Notice'
import Text from '@/components/Text'
import { requestCode, signInWithGoogle } from '@/features/account/api'
import { forgetPlayer } from '@/features/account/leaving'
import { confirm } from '@/lib/confirm'
import { getGoogleIdToken } from '@/lib/platform/googleIdToken'
import { useIsSessionExpired } from '@/lib/session'
import type { SentCode } from './CodeStep'
import FailureNotice from './FailureNotice'
import Intro from './Intro'
import LegalLinks from './LegalLinks'

interface EmailFormProps {
  email?: string
  onSent: (sent: SentCode) => void
}

function EmailForm({ email = '', onSent }: EmailFormProps): ReactElement {
  const { t } = useTranslation()
  const { control, handleSubmit } = useForm({ resolver: zodResolver(emailSignInSchema), defaultValues: { email } })
  const sending = useMutation({
    mutationFn: requestCode,
    onSuccess: ({ localCode }, address) => onSent({ email: address, localCode }),
    meta: { showsOwnError: true },
  })
  const submit = handleSubmit((values) => sending.isPending || sending.mutate(values.email))
  return (
    <>
      <FormField
        control={control}
        name="email"
        label={t('account.signIn.email')}
        hint={t('account.signIn.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <FailureNotice error={sending.error} />
      <Button label={t('account.signIn.sendCode')} isBusy={sending.isPending} onPress={() => submit()} />
    </>
  )
}

function GoogleButton({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation()
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const idToken = await getGoogleIdToken(clientId)
      if (idToken) await signInWithGoogle(idToken)
    },
  })
  return (
    <Button
      variant="secondary"
      icon="logo-google"
      label={t('account.signIn.google')}
      isBusy={isPending}
      onPress={() => mutate()}
    />
  )
}

function ExpiredNotice(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'account' })
  const askToForget = async (): Promise<void> => {
    const question = { title: t('signIn.forgetTitle'), message: t('settings.signOutWhy'), action: t('signIn.forgetAction') }
    if (await confirm({ ...question, isDestructive: true })) await forgetPlayer()
  }
  return (
    <Notice tone="warn" message={t('signIn.expired')}>
      <Button variant="secondary" size="sm" label={t('signIn.forget')} onPress={askToForget} />
    </Notice>
  )
}

export default function MethodsStep({ methods, ...form }: EmailFormProps & { methods: SignInMethods }): ReactElement {
  const { t } = useTranslation()
  const isExpired = useIsSessionExpired()
  const googleClientId = Platform.select(methods.google)
  if (methods.email === 'off' && !googleClientId) {
    return <EmptyState icon="construct-outline" title={t('account.signIn.off')} hint={t('account.signIn.offHint')} />
  }
  return (
    <>
      {isExpired ? <ExpiredNotice /> : <Intro icon="paw" title={t('account.signIn.welcome')} text={t('account.signIn.why')} />}
      {methods.email !== 'off' && <EmailForm {...form} />}
      {googleClientId ? <GoogleButton clientId={googleClientId} /> : null}
      <View>
        <Text variant="caption" className="text-center">
          {t('account.signIn.agree')}
        </Text>
        <LegalLinks />
      </View>
    </>
  )
}
