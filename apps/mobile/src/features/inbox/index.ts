export { askToAnnounce, checkInbox } from './announce'
export { default as Bell } from './Bell'
export { default as InboxService } from './InboxService'
export { useTradeNewsRead } from './useReading'
