import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import Button from '@/components/Button'
import { refetchModerated } from '@/features/reporting'
import { confirm, type Question } from '@/lib/confirm'
import { useIsOffline } from '@/lib/connection'
import { toast } from '@/lib/toasts'

interface ActionButtonProps {
  label: string
  isSevere?: boolean
  disabled?: boolean
  /** Asked first. */
  question?: Question
  act: () => Promise<unknown>
  done: string
}

/** One moderator action. The lists are fetched again after a refusal too, which means that someone else acted first. */
export default function ActionButton({ label, isSevere, disabled, question, act, done }: ActionButtonProps): ReactElement {
  const { mutate, isPending } = useMutation({
    mutationFn: act,
    onSuccess: () => toast.success(done),
    onSettled: refetchModerated,
  })
  return (
    <Button
      size="sm"
      variant={isSevere ? 'danger' : 'secondary'}
      label={label}
      disabled={useIsOffline() || disabled}
      isBusy={isPending}
      className="grow"
      onPress={async () => (!question || (await confirm(question))) && mutate()}
    />
  )
}
