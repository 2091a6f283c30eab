import { SECOND_MS } from '@pet-trade/core'
import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { refresh } from '@/lib/api/queries'
import { useMe } from '@/lib/session'
import { useEditQueue } from './store'
import { syncQuery } from './sync'

const RETRY_MS = 5 * SECOND_MS

/** Keeps My items in step with the account. */
export default function MyItemsService(): null {
  const newestId = useEditQueue(({ edits }) => edits.at(-1)?.id)
  useQuery({ ...syncQuery, enabled: useMe() !== null, refetchInterval: newestId !== undefined && RETRY_MS })
  useEffect(() => void (newestId && refresh('owned')), [newestId])
  return null
}
