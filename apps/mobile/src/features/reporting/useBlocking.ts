import type { UserSummary } from '@pet-trade/core/api/users'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { refresh } from '@/lib/api/queries'
import { confirm } from '@/lib/confirm'
import { toast } from '@/lib/toasts'
import { setBlocked } from './api'

interface Blocking {
  block: () => Promise<void>
  unblock: () => void
  isBusy: boolean
}

export const useBlocking = ({ id, displayName: name }: UserSummary): Blocking => {
  const { t } = useTranslation()
  const { mutate, isPending } = useMutation({
    mutationFn: (isBlocked: boolean) => setBlocked(id, isBlocked),
    onSuccess: (_reply, isBlocked) => {
      toast.success(t(isBlocked ? 'reporting.blocked' : 'reporting.unblocked', { name }))
      void refresh('trades')
      return refresh('chat')
    },
  })
  const block = async (): Promise<void> => {
    const question = {
      title: t('reporting.blockTitle', { name }),
      message: t('reporting.blockWhy'),
      action: t('reporting.block'),
    }
    if (await confirm({ ...question, isDestructive: true })) mutate(true)
  }
  return { block, unblock: () => mutate(false), isBusy: isPending }
}
