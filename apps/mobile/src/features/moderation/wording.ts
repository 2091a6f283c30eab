export const moderation = {
  title: 'Moderation',
  queues: 'Reports',
  scamReports: 'Scam reports',
  cases: 'Trades and messages',
  waiting: '{{total}} waiting',
  catalogue: 'Values and pets',
  editItem: 'Add an item',
  editItemHint: 'To edit one, open it from Values.',
  importSheet: 'Import a value sheet',
  growthTable: 'Growth table',
  history: 'History',
  log: 'Moderation log',

  show: 'Show',
  offline: 'You are offline. Decisions have to wait until you are back online.',
  empty: 'Nothing here',
  emptyHint: 'Reports that players send show up in the first list.',

  decide: { confirmed: 'Confirm', rejected: 'Reject' },
  reverse: 'Reverse',
  questions: {
    confirmed: {
      title: 'List {{username}} as a confirmed scammer?',
      message: 'Everyone will see the name and this report’s pictures. Check that they show nothing private.',
      action: 'Confirm report',
    },
    rejected: {
      title: 'Reject the report about {{username}}?',
      message: 'It will not count against them, and its pictures will be private.',
      action: 'Reject report',
    },
  },
  decided: { confirmed: 'Report confirmed.', rejected: 'Report rejected.' },

  caseStatuses: { open: 'Waiting', hidden: 'Hidden', upheld: 'Upheld', dismissed: 'Dismissed' },
  kinds: { trade: 'Trade', message: 'Message', player: 'Profile', attempts: 'Refused texts' },
  caseLine: '{{time}} · case {{id}}',
  reason: '{{reason}} × {{total}}',
  deletedUser: 'Deleted user',
  noText: 'A trade, with no words.',
  actions: { hide: 'Hide', unhide: 'Unhide', uphold: 'Uphold', dismiss: 'Dismiss' },
  settled: {
    hide: 'Hidden from players.',
    unhide: 'Players can see it again.',
    uphold: 'Upheld. It stays on their record.',
    dismiss: 'Dismissed.',
  },
  hideTrade: {
    title: 'Hide this trade?',
    message: 'Its boost ends and its waiting offers are declined, even if you unhide it.',
    action: 'Hide trade',
  },

  logEmpty: 'Nothing has been done yet',
  logEmptyHint: 'Every moderator action shows up here, with who and when.',
  logLine: '{{who}} · {{day}}, {{clock}}',
  nobody: 'Command line or deleted account',
} as const
