import { fireEvent, screen } from '@testing-library/react-native'
import { currentMe } from '@/lib/session'
import { aPlayer, renderApp } from '@/testing/renderApp'

test('opens on Values, with five tabs', async () => {
  await renderApp()
  expect(screen.getAllByRole('tab')).toHaveLength(5)
  expect(screen.getByRole('tab', { name: 'Values' })).toBeSelected()
  fireEvent.press(screen.getByRole('tab', { name: 'Calculator' }))
  expect(await screen.findByRole('tab', { name: 'Calculator', selected: true })).toBeOnTheScreen()
})

test('a restart keeps the player signed in', async () => {
  const me = aPlayer()
  await renderApp({ me })
  await renderApp({ api: { 'GET /me': me } })
  expect(currentMe()).toEqual(me)
})
