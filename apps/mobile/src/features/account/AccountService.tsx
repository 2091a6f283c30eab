import { SECOND_MS } from '@pet-trade/core'
import type { Me } from '@pet-trade/core/api/users'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useRef, type ReactElement } from 'react'
import { useSuspensionAlert } from '@/features/players'
import { queryClient } from '@/lib/api/queryClient'
import { useNow } from '@/lib/hooks/useNow'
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
  useQuery(meQuery)
  useSuspensionAlert()

  // Many replies depend on Pro: values, limits, warnings and saved trades.
  const wasPro = useRef(me.isPro)
  useEffect(() => {
    if (wasPro.current !== me.isPro) void queryClient.invalidateQueries()
    wasPro.current = me.isPro
  }, [me.isPro])

  return me.isPro && me.proExpiresAt ? <ProLapse me={me} endsAt={me.proExpiresAt} /> : null
}

/** Keeps the signed-in player's account up to date. */
export default function AccountService(): ReactElement | null {
  const me = useMe()
  return me && <SignedInService key={me.id} me={me} />
}
