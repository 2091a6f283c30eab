import { zodResolver } from '@hookform/resolvers/zod'
import { REPORT_LENGTH } from '@pet-trade/core'
import { scamReportFormSchema, type ScamReportForm } from '@pet-trade/core/api/scams'
import { StackActions, useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import FormField from '@/components/FormField'
import Notice from '@/components/Notice'
import OfflineNotice from '@/components/OfflineNotice'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { SuspensionNotice, useIsSuspended } from '@/features/players'
import { messageOf } from '@/lib/api/errors'
import { refresh } from '@/lib/api/queries'
import { useIsOffline } from '@/lib/connection'
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard'
import type { ScreenProps } from '@/lib/navigation'
import { pickImages } from '@/lib/platform/pickImages'
import { toast } from '@/lib/toasts'
import { sendScamReport } from './api'
import PictureField from './components/PictureField'
import { usernameIn } from './usernameIn'

export default function ReportScamScreen({ route }: ScreenProps<'ReportScam'>): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isOffline = useIsOffline()
  const isSuspended = useIsSuspended()
  const [uris, setUris] = useState<string[]>([])
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(scamReportFormSchema),
    defaultValues: { gameUsername: usernameIn(route.params?.username), description: '' },
  })
  const allowLeaving = useDiscardGuard(formState.isDirty || uris.length > 0)

  const picker = useMutation({
    meta: { showsOwnError: true },
    mutationFn: pickImages,
    onSuccess: (picked) => picked !== 'denied' && setUris((earlier) => [...earlier, ...picked]),
  })

  const send = useMutation({
    meta: { showsOwnError: true },
    mutationFn: (report: ScamReportForm) => sendScamReport(report, uris),
    onSuccess: ({ status }) => {
      void refresh('scams')
      toast.success(t(status === 'pending' ? 'reporting.sent' : 'scams.form.alreadyConfirmed'))
      allowLeaving()
      if (navigation.isFocused()) navigation.dispatch(StackActions.popTo('MyReports'))
    },
  })

  const footer = (
    <>
      <SuspensionNotice />
      <OfflineNotice message={t('scams.form.offline')} />
      {send.error && !isOffline && <Notice tone="lose" message={messageOf(send.error)} />}
      <Button
        label={t('reporting.send')}
        disabled={isOffline || isSuspended || picker.isPending}
        isBusy={send.isPending}
        onPress={handleSubmit((report) => send.mutate(report))}
      />
    </>
  )

  return (
    <Screen title={t('scams.report')} footer={footer}>
      <Text variant="meta">{t('scams.form.intro')}</Text>
      <FormField
        control={control}
        name="gameUsername"
        label={t('scams.form.username')}
        hint={t('scams.form.usernameHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="description"
        label={t('scams.form.description')}
        hint={t('scams.form.descriptionHint', { min: REPORT_LENGTH.min })}
        limit={REPORT_LENGTH.max}
        multiline
      />
      <PictureField uris={uris} picker={picker} onRemove={(uri) => setUris(uris.filter((other) => other !== uri))} />
    </Screen>
  )
}
