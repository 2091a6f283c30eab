export const trade = {
  sides: { give: 'You give', get: 'You get' },
  verdicts: { win: 'Win', fair: 'Fair', lose: 'Lose' },
  noVerdict: 'No verdict',
  boosted: 'Boosted',
  statuses: {
    open: 'Open',
    pending: 'Pending',
    completed: 'Completed',
    closed: 'Closed',
    hidden: 'Hidden',
    accepted: 'Accepted',
    declined: 'Declined',
    withdrawn: 'Withdrawn',
  },
  refusals: {
    sideFull: 'This side is full: a trade holds 9 different items a side.',
    stackFull: 'A slot holds at most 9 of the same item.',
  },
} as const
