import type { InboxMark, InboxRow } from '@pet-trade/core/api/inbox'
import { useLinkTo } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { refresh } from '@/lib/api/queries'
import { markRead } from './api'
import { noticeOf } from './notices'

export const useReading = (): { mark: (mark: InboxMark) => void; open: (row: InboxRow) => void } => {
  const linkTo = useLinkTo()
  const { mutate: mark } = useMutation({ mutationFn: markRead, onSuccess: () => refresh('inbox') })
  const open = (row: InboxRow): void => {
    const { path } = noticeOf(row)
    if (!row.isRead) mark({ id: row.id })
    if (path) linkTo(path)
  }
  return { mark, open }
}
