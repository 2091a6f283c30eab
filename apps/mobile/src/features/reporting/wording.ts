export const reporting = {
  titles: { trade: 'Report this trade', message: 'Report this message', player: 'Report this player' },
  why: 'What is wrong?',
  reasons: { scam: 'Scam', mean: 'Mean or rude', personal: 'Personal info', spam: 'Spam', other: 'Something else' },
  sees: {
    trade: 'A moderator will look at it.',
    message: 'A moderator will read this message, with the {{around}} before it and the {{around}} after it.',
    player: 'A moderator will look at their profile. To show what they wrote, report the message too.',
  },
  note: 'Nobody is told who reported it. If anything scares you, tell an adult you trust.',
  offline: 'You are offline. You can report this when you are back online.',
  send: 'Send report',
  sent: 'Report sent. Thank you!',
  hideNow: 'Hide it now',
  hidden: 'Hidden from players.',

  safety: 'Stay safe',
  reportScam: 'Report a scam',
  reportScamHint: 'If they tricked you in the game',
  block: 'Block',
  blockTitle: 'Block {{name}}?',
  blockWhy:
    'You will not be able to message or trade with each other. Offers and deals between you end, and they cannot rate you.',
  blocked: '{{name}} is blocked.',
  unblock: 'Unblock',
  unblocked: '{{name}} is unblocked.',
  moderate: 'Moderate this player',
} as const
