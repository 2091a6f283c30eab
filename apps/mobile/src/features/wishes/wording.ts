export const wishes = {
  title: 'Wish list',
  star: 'Wish for {{name}}',
  tell: 'Wish list news',
  tellHint: 'Hear when a boosted trade has something you wish for. Up to {{most}} a day.',
  guest: 'Keep your list, and hear when a boosted trade has something on it',
  none: 'No wishes yet',
  noneHint: 'Tap the star on any item that you would love to get.',
  find: 'Find items',
} as const
