export const picker = {
  recent: 'Recent',
  favourites: 'Favourites',
  mine: 'My items',
  have: 'You have {{qty}}',
  locked: 'Never trade',
  tryAll: 'Look under All, or try fewer words.',
  favourite: 'Favourite {{name}}',
  allForms: 'All forms of {{name}}',
  forms: 'Forms',
} as const
