export const trade = {
  sides: { give: 'You give', get: 'You get' },
  verdicts: { win: 'Win', fair: 'Fair', lose: 'Lose' },
  noVerdict: 'No verdict',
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
  side: {
    add: 'Add to {{side}}',
    full: 'Full: {{max}} slots a side',
    quantity: 'Quantity',
    fewer: 'One fewer',
    more: 'One more',
    remove: 'Remove',
    moveTo: 'Move to “{{side}}”',
    chooser: 'Side to add to',
    otherFull: 'The other side is full: it has 9 slots.',
  },
  refusals: {
    sideFull: 'This side is full: it has 9 slots.',
  },
} as const
