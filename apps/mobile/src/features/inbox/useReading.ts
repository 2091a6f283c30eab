import type { InboxMark, InboxRow } from '@pet-trade/core/api/inbox'
import { useLinkTo } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'
import { refresh } from '@/lib/api/queries'
import { useIsInView } from '@/lib/hooks/useIsInView'
import { markRead, useInbox } from './api'
import { noticeOf } from './notices'

const marking = { mutationFn: markRead, onSuccess: () => refresh('inbox') }

export const useReading = (): { mark: (mark: InboxMark) => void; open: (row: InboxRow) => void } => {
  const linkTo = useLinkTo()
  const { mutate: mark } = useMutation(marking)
  const open = (row: InboxRow): void => {
    const { path } = noticeOf(row)
    if (!row.isRead) mark({ id: row.id })
    if (path) linkTo(path)
  }
  return { mark, open }
}

/** Whoever is looking at a trade has had its news, by whichever way they came. */
export const useTradeNewsRead = (tradeId: string | undefined): void => {
  const isInView = useIsInView()
  const id = useInbox().data?.find((row) => !row.isRead && row.tradeId === tradeId)?.id
  const { mutate } = useMutation({ ...marking, meta: { showsOwnError: true } })
  useEffect(() => void (isInView && id !== undefined && mutate({ id })), [isInView, id, mutate])
}
