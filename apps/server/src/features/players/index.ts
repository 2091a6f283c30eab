export { hasBlocked, isBlockedBetween } from './blocks'
export { spendToday, usedToday } from './dailyCounters'
export { lockAccount, meOf, updateAccount } from './me'
export { logModeration } from './moderationLog'
export { refreshModerators } from './moderators'
export { accountsOf, forgetPeople, hasLeft, lockPerson, personOf } from './people'
export { createSession, findViewer, type Viewer } from './sessions'
export { findSuspension, holdStanding, isSuspensionOf, requireUnsuspended, suspensionOf } from './suspensions'
export {
  findPlayer,
  hasProfile,
  isModerator,
  isProAt,
  profileOf,
  requirePlayer,
  type UserSummaryRow,
  userSummaryColumns,
  userSummaryOf,
} from './users'
