import { catalogueOf } from '@pet-trade/core'
import { QueryClientProvider } from '@tanstack/react-query'
import { render, screen } from '@testing-library/react-native'
import { useCatalogueStore } from '@/features/items/store'
import { queryClient } from '@/lib/api/queryClient'
import { startSession } from '@/lib/session'
import { fakeApi } from '@/testing/fakeApi'
import { anItem, aPlayer } from '@/testing/renderApp'
import MarketMovement from './MarketMovement'

test('shows Pro the offer count and how it and the value changed in a day', async () => {
  fakeApi({ 'GET /analytics/items/owl': { offered: 7, offeredBefore: 9, wanted: 1, dayAgoValues: { FR: 8_000_000 } } })
  useCatalogueStore.setState({ catalogue: catalogueOf([anItem('Owl', 100)]) })
  await startSession('token', aPlayer({ isPro: true }))
  render(
    <QueryClientProvider client={queryClient}>
      <MarketMovement itemId="owl" form="FR" />
    </QueryClientProvider>
  )
  for (const text of ['7 traders', '2 fewer than the day before', 'Up 25%']) expect(await screen.findByText(text)).toBeTruthy()
})
