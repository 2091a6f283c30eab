import { FLAG_REASONS, MESSAGES_AROUND, type FlagKind, type FlagReason } from '@pet-trade/core'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import OfflineNotice from '@/components/OfflineNotice'
import ChipGroup from '@/components/ChipGroup'
import Section from '@/components/Section'
import Sheet from '@/components/Sheet'
import Text from '@/components/Text'
import { SuspensionNotice, useIsSuspended } from '@/features/players'
import { messageOf } from '@/lib/api/errors'
import { useIsOffline } from '@/lib/connection'
import { useMe } from '@/lib/session'
import { toast } from '@/lib/toasts'
import { refetchModerated, sendFlag, settleCase } from './api'

interface ReportSheetProps {
  kind: FlagKind
  targetId: string
  onClose: () => void
}

/** Reports a trade, a message or a player to the moderators. A moderator can hide the first two in the same step. */
export default function ReportSheet({ kind, targetId, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation()
  const [reason, setReason] = useState<FlagReason | null>(null)
  const isOffline = useIsOffline()
  const isSuspended = useIsSuspended()
  const isModerator = useMe()?.role === 'moderator'

  const send = useMutation({
    meta: { showsOwnError: true },
    mutationFn: async (step: 'report' | 'hide') => {
      const { caseId } = await sendFlag({ kind, targetId, reason: reason! })
      if (step === 'hide') await settleCase(caseId, 'hide').then(refetchModerated)
    },
    onSuccess: (_nothing, step) => {
      toast.success(t(step === 'hide' ? 'reporting.hidden' : 'reporting.sent'))
      onClose()
    },
  })

  const button = (step: 'report' | 'hide'): ReactElement => (
    <Button
      variant={step === 'hide' ? 'danger' : 'primary'}
      label={t(step === 'hide' ? 'reporting.hideNow' : 'reporting.send')}
      disabled={!reason || isOffline || isSuspended}
      isBusy={send.isPending && send.variables === step}
      onPress={() => send.mutate(step)}
    />
  )

  return (
    <Sheet title={t(`reporting.titles.${kind}`)} onClose={onClose} footer={button('report')}>
      <SuspensionNotice />
      <OfflineNotice message={t('reporting.offline')} />
      {send.error && !isOffline && <Notice tone="lose" message={messageOf(send.error)} />}
      <Section title={t('reporting.why')}>
        <ChipGroup
          label={t('reporting.why')}
          options={FLAG_REASONS}
          value={reason}
          labelOf={(option) => t(`reporting.reasons.${option}`)}
          onChange={setReason}
        />
      </Section>
      <Text variant="meta">
        {t(`reporting.sees.${kind}`, { around: MESSAGES_AROUND })} {t('reporting.note')}
      </Text>
      {isModerator && kind !== 'player' && button('hide')}
    </Sheet>
  )
}
