import { SECOND_MS } from '@pet-trade/core'
import type { Me } from '@pet-trade/core/api/users'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useRef, type ReactElement } from 'react'
import { useSuspensionAlert } from '@/features/players'
import { queryClient } from '@/lib/api/queryClient'
import { useNow } from '@/lib/hooks/useNow'
import { goTo } from '@/lib/navigation'
import { setMe, useMe } from '@/lib/session'
import { meQuery } from './api'

const LAPSE_CHECK_MS = 5 * SECOND_MS

/** Ends Pro on time with no word from the server, which is then asked in case of a renewal. */
function ProLapse({ me, endsAt }: { me: Me; endsAt: string }): null {
  const hasLapsed = useNow(LAPSE_CHECK_MS) >= Date.parse(endsAt)
  useEffect(() => {
    if (hasLapsed) setMe({ ...me, isPro: false, bio: null, bannerColor: null })
  }, [hasLapsed, me])
  return null
}

function SignedInService({ me }: { me: Me }): ReactElement | null {
  const { data: fetched } = useQuery(meQuery)
  useSuspensionAlert()

  const lacksAge = fetched?.hasProfile && !fetched.hasAge && !fetched.suspension
  useEffect(() => void (lacksAge && goTo('SignIn')), [lacksAge])

  // Many replies depend on Pro and on age: values, limits, warnings, saved trades, notes and messages.
  const standing = `${me.isPro} ${me.isChild}`
  const lastStanding = useRef(standing)
  useEffect(() => {
    if (lastStanding.current !== standing) void queryClient.invalidateQueries()
    lastStanding.current = standing
  }, [standing])

  return me.isPro && me.proExpiresAt ? <ProLapse me={me} endsAt={me.proExpiresAt} /> : null
}

/** Keeps the signed-in player's account up to date. */
export default function AccountService(): ReactElement | null {
  const me = useMe()
  return me && <SignedInService key={me.id} me={me} />
}
