import { zodResolver } from '@hookform/resolvers/zod'
import { CODE_LENGTH, CODE_MINUTES, emailSignInSchema } from '@pet-trade/core/api/accounts'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import FormField from '@/components/FormField'
import { requestCode, signInWithCode } from '@/features/account/api'
import { messageOf } from '@/lib/api/errors'
import { toast } from '@/lib/toasts'
import Intro from './Intro'

const codeFormSchema = emailSignInSchema.pick({ code: true }).required()

export interface SentCode {
  email: string
  localCode?: string
}

interface CodeStepProps {
  sent: SentCode
  isMailed: boolean
  onSent: (sent: SentCode) => void
  onBack: () => void
}

export default function CodeStep({ sent: { email, localCode }, isMailed, onSent, onBack }: CodeStepProps): ReactElement {
  const { t } = useTranslation()
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  })
  const signingIn = useMutation({
    mutationFn: (code: string) => signInWithCode(email, code),
    onError: (error) => setError('code', { message: messageOf(error) }),
    meta: { showsOwnError: true },
  })
  const resending = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess: (reply) => {
      reset()
      onSent({ email, localCode: reply.localCode })
      toast.info(t('account.signIn.resent'))
    },
  })
  const submit = handleSubmit(({ code }) => signingIn.isPending || signingIn.mutate(code))
  const whereItWent = isMailed
    ? t('account.signIn.codeSent', { email, digits: CODE_LENGTH, minutes: CODE_MINUTES })
    : t('account.signIn.codeInLog')

  return (
    <>
      <Intro
        icon="mail-open-outline"
        title={t('account.signIn.codeTitle')}
        text={localCode ? t('account.signIn.codeLocal', { code: localCode }) : whereItWent}
      />
      <FormField
        control={control}
        name="code"
        label={t('account.signIn.code')}
        hint={t('account.signIn.codeHint')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        className="font-strong text-center text-[1.5rem] tracking-widest"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('common.signIn')} isBusy={signingIn.isPending} onPress={() => submit()} />
      <View className="flex-row flex-wrap justify-center">
        <Button
          variant="ghost"
          size="sm"
          className="shrink"
          label={t('account.signIn.resend')}
          isBusy={resending.isPending}
          onPress={() => resending.mutate()}
        />
        <Button variant="ghost" size="sm" className="shrink" label={t('account.signIn.changeEmail')} onPress={onBack} />
      </View>
    </>
  )
}
