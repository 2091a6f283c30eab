import { act, render } from '@testing-library/react-native'
import { Text } from 'react-native'
import QueryList from './QueryList'

jest.mock('./QueryState', () => () => null)

test('rows that go back to loading while their views are being counted do not crash the list', () => {
  const seen = jest.fn()
  const listOf = (rows) => (
    <QueryList
      query={{}}
      rows={rows}
      empty={<></>}
      renderItem={({ item }) => <Text>{item}</Text>}
      viewabilityConfig={{ minimumViewTime: 400 }}
      onViewableItemsChanged={seen}
    />
  )
  const { rerender } = render(listOf(['first', 'second']))
  act(() => jest.advanceTimersByTime(500))
  expect(seen).toHaveBeenCalled()

  rerender(listOf(undefined))
  expect(() => act(() => jest.advanceTimersByTime(500))).not.toThrow()
})
