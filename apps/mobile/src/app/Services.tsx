import { useEffect, type ReactElement } from 'react'
import AccountService from '@/features/account/AccountService'
import BoostService from '@/features/boosts/BoostService'
import ChatService from '@/features/chat/ChatService'
import TrackerService from '@/features/tracker/TrackerService'
import CatalogueService from '@/features/values/CatalogueService'
import { prepareOfflineStart } from '@/lib/platform/offlineStart'
import { useAccountScreensAhead } from './screens/loadAccountScreen'
import { useConnectionWatch } from './useConnectionWatch'
import { useLiveUpdates } from './useLiveUpdates'

/** The work that goes on whichever screen is open. */
export default function Services(): ReactElement {
  useConnectionWatch()
  useLiveUpdates()
  useAccountScreensAhead()
  useEffect(() => prepareOfflineStart(), [])
  return (
    <>
      <CatalogueService />
      <AccountService />
      <TrackerService />
      <BoostService />
      <ChatService />
    </>
  )
}
