export const calculator = {
  picker: {
    recent: 'Recent',
    favourites: 'Favourites',
    myPets: 'My pets',
    favourite: 'Favourite {{name}}',
    allForms: 'All forms of {{name}}',
    forms: 'Forms',
  },
  side: {
    add: 'Add to {{side}}',
    full: 'Full: {{max}} slots a side',
    quantity: 'Quantity',
    fewer: 'One fewer',
    more: 'One more',
    remove: 'Remove',
  },
} as const
