import { useQuery } from '@tanstack/react-query'
import { keyOf } from '@/lib/api/queries'
import { useMe } from '@/lib/session'
import { syncWishes } from './store'

/** As a query, the sync also runs on signing in, on coming back to the app or the network, and at another device's change. */
export default function WishService(): null {
  useQuery({ queryKey: keyOf('wishes', '/wishes'), queryFn: syncWishes, enabled: useMe() !== null })
  return null
}
