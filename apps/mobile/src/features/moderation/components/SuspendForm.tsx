import { MAX_SUSPENSION_REASON } from '@pet-trade/core'
import { suspendSchema } from '@pet-trade/core/api/moderation'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import ChipGroup from '@/components/ChipGroup'
import TextField from '@/components/TextField'
import { suspendPlayer } from '@/features/moderation/api'
import ActionButton from './ActionButton'

const DAYS = { day: 1, week: 7, month: 30, forGood: null }
const LENGTHS = ['day', 'week', 'month', 'forGood'] as const

export default function SuspendForm({ id }: { id: string }): ReactElement {
  const { t } = useTranslation()
  const [length, setLength] = useState<keyof typeof DAYS>('week')
  const [reason, setReason] = useState('')
  const terms = { reason, days: DAYS[length] }
  return (
    <>
      <ChipGroup
        fills
        label={t('moderation.record.howLong')}
        options={LENGTHS}
        value={length}
        labelOf={(option) => t(`moderation.record.lengths.${option}`)}
        onChange={setLength}
      />
      <TextField
        label={t('moderation.record.reason')}
        hint={t('moderation.record.reasonHint')}
        limit={MAX_SUSPENSION_REASON}
        value={reason}
        onChangeText={setReason}
      />
      <ActionButton
        label={t('moderation.record.suspend.label')}
        isSevere
        disabled={!suspendSchema.safeParse(terms).success}
        question={{ ...t('moderation.record.suspend', { returnObjects: true }), isDestructive: true }}
        act={() => suspendPlayer(id, terms)}
        done={t('moderation.record.suspend.done')}
      />
    </>
  )
}
