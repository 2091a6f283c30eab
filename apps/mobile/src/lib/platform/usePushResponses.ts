import { useLinkTo } from '@react-navigation/native'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { navigationRef } from '@/lib/navigation'
import { currentMe, useMe } from '@/lib/session'
import { useNotificationSettings } from './notificationSettings'
import { notifier } from './notifier'
import { pushGateway } from './pushGateway'

const whenNavigable = (action: () => void): void => {
  if (navigationRef.isReady()) return action()
  const stop = navigationRef.addListener('ready', () => {
    stop()
    action()
  })
}

/** Opens the link of a tapped notification, and clears notifications on sign-out or when their kind is switched off. */
export const usePushResponses = (onSnooze: (at: number) => void): void => {
  const linkTo = useLinkTo()
  const userId = useMe()?.id
  const settings = useNotificationSettings()

  useEffect(() => {
    void pushGateway.tidy()
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void pushGateway.tidy())
    return () => subscription.remove()
  }, [userId, settings])

  useEffect(
    () =>
      notifier.listen(({ push: { at, path, userId }, isSnooze }) => {
        if (userId !== currentMe()?.id) return
        if (isSnooze) onSnooze(at)
        if (path) whenNavigable(() => linkTo(path))
      }),
    [linkTo, onSnooze]
  )
}
