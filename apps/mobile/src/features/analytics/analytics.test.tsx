import { screen } from '@testing-library/react-native'
import { aPlayer, renderApp } from '@/testing/renderApp'

test('shows each figure that has enough behind it, and says which has not', async () => {
  const analytics = {
    countedAt: new Date().toISOString(),
    mostOffered: [{ itemId: 'crow', count: 12 }],
    mostWanted: [{ itemId: 'shark', count: 1 }],
    verdicts: { win: 1, fair: 1, lose: 0 },
    posts: { start: new Date(2027, 0, 2, 15).getTime(), counts: [4, 4, 0, 0, 5] },
    risers: [{ itemId: 'owl', form: 'FR', from: 8_000_000, to: 10_000_000 }],
    fallers: [],
  }
  await renderApp({ me: aPlayer({ isPro: true }), api: { 'GET /analytics': analytics }, open: ['Analytics'] })
  for (const text of [
    '12 traders',
    '1 trader',
    'Busiest: Saturday, 3 PM your time.',
    'Up 25%',
    /needs 5 completed trades, and has 2/,
  ]) {
    expect(await screen.findByText(text)).toBeTruthy()
  }
})
