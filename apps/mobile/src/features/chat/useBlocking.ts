import type { UserSummary } from '@pet-trade/core/api/users'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { chatKeys, setBlocked } from '@/lib/api/chat'
import { queryClient } from '@/lib/api/queryClient'
import { confirm } from '@/store/confirm'
import { toast } from '@/store/toasts'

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
      toast.success(t(isBlocked ? 'chat.blocked' : 'chat.unblocked', { name }))
      void queryClient.invalidateQueries({ queryKey: ['trades'] })
      return queryClient.invalidateQueries({ queryKey: chatKeys.all })
    },
  })
  const block = async (): Promise<void> => {
    const question = { title: t('chat.blockTitle', { name }), message: t('chat.blockWhy'), action: t('chat.block') }
    if (await confirm({ ...question, isDestructive: true })) mutate(true)
  }
  return { block, unblock: () => mutate(false), isBusy: isPending }
}
