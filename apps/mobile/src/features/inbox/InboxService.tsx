import { useEffect } from 'react'
import { setBackgroundFetch } from '@/lib/platform/backgroundFetch'
import { useNotificationSettings } from '@/lib/platform/notificationSettings'
import { useMe } from '@/lib/session'
import { announce } from './announce'
import { useInbox } from './api'
import { useReading } from './useReading'

/** Runs for as long as the app does. */
export default function InboxService(): null {
  const isSignedIn = useMe() !== null
  const isOn = useNotificationSettings(({ inbox }) => inbox)
  const rows = useInbox().data
  const { open } = useReading()

  useEffect(() => setBackgroundFetch(isSignedIn && isOn), [isSignedIn, isOn])
  useEffect(() => void (rows && announce(rows, open)), [rows, open])
  return null
}
