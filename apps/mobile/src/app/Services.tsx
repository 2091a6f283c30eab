import { useEffect, type ReactElement } from 'react'
import { AccountService } from '@/features/account'
import { BoostService } from '@/features/boosts'
import { ChatService } from '@/features/chat'
import { InboxService } from '@/features/inbox'
import { CatalogueService } from '@/features/items'
import { MyItemsService } from '@/features/my-items'
import { TrackerService } from '@/features/tracker'
import { WishService } from '@/features/wishes'
import { prepareOfflineStart } from '@/lib/platform/offlineStart'
import { useSecondScriptAhead } from './secondScript'
import { useConnectionWatch } from './useConnectionWatch'
import { useLiveUpdates } from './useLiveUpdates'

/** The work that goes on whichever screen is open. */
export default function Services(): ReactElement {
  useConnectionWatch()
  useLiveUpdates()
  useSecondScriptAhead()
  useEffect(() => prepareOfflineStart(), [])
  return (
    <>
      <CatalogueService />
      <AccountService />
      <TrackerService />
      <MyItemsService />
      <WishService />
      <BoostService />
      <ChatService />
      <InboxService />
    </>
  )
}
