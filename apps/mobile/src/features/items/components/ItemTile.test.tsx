import { render, screen } from '@testing-library/react-native'
import { Image } from 'expo-image'
import { Avatar } from '@/features/players'
import ItemTile from './ItemTile'

const tile = (name, { form, imageUrl = null } = {}) => <ItemTile item={{ name, category: 'pet', imageUrl }} form={form} />
const keys = () => screen.UNSAFE_getAllByType(Image).map(({ props }) => props.recyclingKey)

test('a reused tile tells the phone to drop each picture that changed', () => {
  render(tile('Frost Dragon', { form: 'NFR' }))
  expect(keys()).toEqual(['neon', '🐉#74cdf0', '❄️'])
  screen.rerender(tile('Owl', { form: 'M' }))
  expect(keys()).toEqual(['mega', '🦉'])
  screen.rerender(tile('Bat Dragon', { imageUrl: '/api/images/bat' }))
  expect(keys()).toEqual(['/api/images/bat'])
})

test('so does a reused avatar', () => {
  render(<Avatar user={{ displayName: 'One', avatarUrl: '/api/images/one' }} />)
  screen.rerender(<Avatar user={{ displayName: 'Two', avatarUrl: '/api/images/two' }} />)
  expect(keys()).toEqual(['/api/images/two'])
})
