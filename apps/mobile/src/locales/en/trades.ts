export const trades = {
  myOffers: {
    none: 'No offers yet',
    noneHint: 'Open a trade you like and tap Make Offer.',
    accepted: 'Your offer was accepted. Open the trade to chat and meet in the game.',
  },
} as const
