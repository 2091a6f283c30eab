export const picker = {
  recent: 'Recent',
  favourites: 'Favourites',
  myPets: 'My pets',
  favourite: 'Favourite {{name}}',
  allForms: 'All forms of {{name}}',
  forms: 'Forms',
} as const
