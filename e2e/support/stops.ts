import { encodeTrade, lineOf } from '@pet-trade/core'

const CHECK = encodeTrade({ give: [lineOf('frost-dragon', 'FR')], get: [lineOf('owl', 'NFR'), lineOf('turtle', 'FR')] })

export interface World {
  pro: { id: string }
  free: { id: string }
  tradeOf: (owner: World['pro'], status: string) => string
  petId: string
}

/** A stop is a link, then the names of the buttons or pills to press there. */
export const stopsOf = ({ pro, free, tradeOf, petId }: World): Record<'guest' | 'free' | 'pro', string[][]> => {
  const [own, theirs] = [`/trades/${tradeOf(pro, 'open')}`, `/trades/${tradeOf(free, 'open')}`]
  const thread = `/chat/thread?userId=${free.id}`
  return {
    guest: [
      ['/'],
      ['/', 'Filter'],
      ['/items/frost-dragon'],
      ['/calculator'],
      ['/calculator', 'Add to You give'],
      ['/calculator', 'Type or paste'],
      ['/calculator', 'How it works'],
      ['/calculator', 'Recent checks'],
      [`/check/${CHECK}`],
      ['/check/damaged'],
      ['/my-items'],
      ['/my-items', 'Paste a list'],
      ['/trades/damaged'],
      ['/trades'],
      ['/boosted'],
      ['/find?has=frost-dragon'],
      ['/wishes'],
      [theirs, 'Make Offer'],
      ['/chat'],
      ['/profile'],
      ['/sign-in'],
      ['/scams'],
      ['/scams?username=sample_scammer'],
    ],
    free: [
      ['/profile'],
      ['/profile/edit'],
      ['/pro'],
      ['/pets'],
      ['/saved'],
      ['/inbox'],
      ['/boosts'],
      ['/analytics'],
      ['/moderation'],
      ['/post'],
      [own],
      [own, 'Report'],
      [`${own}/offer`],
      [`/trades/${tradeOf(free, 'pending')}`],
      [`/trades/${tradeOf(free, 'completed')}`],
      [`/players/${pro.id}`],
      [`/players/${pro.id}`, 'Report this player'],
      ['/scams/report'],
      ['/scams/mine'],
      ['/blocked'],
    ],
    pro: [
      ['/items/frost-dragon'],
      ['/trades', 'Mine'],
      ['/my-trades'],
      ['/wishes'],
      [own],
      [own, 'Boost this trade'],
      ['/chat'],
      [thread],
      [thread, 'Send a trade'],
      ['/profile'],
      ['/profile/edit'],
      ['/settings'],
      ['/saved'],
      ['/inbox'],
      ['/boosts'],
      ['/analytics'],
      ['/pets'],
      ['/pets/goals/turtle?variant=neon'],
      ['/pets/new'],
      [`/pets/${petId}`],
      [`/pets/${petId}/edit`],
      ['/moderation'],
      ['/moderation/scams'],
      ['/moderation/reported'],
      [`/moderation/players/${free.id}`],
      ['/moderation/suspended'],
      ['/moderation/log'],
      ['/moderation/item?itemId=frost-dragon'],
      ['/moderation/import'],
      ['/moderation/growth'],
    ],
  }
}
