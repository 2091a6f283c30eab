import type { PersonId } from '#server/db/schema/people'

declare module '#server/plumbing/events' {
  interface Events {
    /** Once for each account of the suspended person. */
    playerSuspended: { userId: string }
    /** Once for each account of the blocked person. */
    playerBlocked: { blockerId: string; blockedId: string }
    /** Just before the account's row goes, and all that goes with it. */
    accountDeleting: { userId: string }
    /** Time to drop what no longer applies: about one person, whose account has just gone, or about everyone. */
    forgetting: { personId?: PersonId }
  }
}
