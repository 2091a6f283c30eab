export const picker = {
  recent: 'Recent',
  mine: 'My items',
  have: 'You have {{qty}}',
  locked: 'Never trade',
  tryAll: 'Look under All, or try fewer words.',
  allForms: 'All forms of {{name}}',
  forms: 'Forms',
} as const
