import { partsOf, type Form, type Item, type Rarity } from '@pet-trade/core'
import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { Text, View } from 'react-native'
import { artOf, type Drawn } from '@/features/items/art/artOf'
import { sourceOf } from '@/features/items/art/sourceOf'
import { urlOf } from '@/lib/serverUrl'

const GROUNDS: Record<Rarity, string> = {
  common: 'bg-common',
  uncommon: 'bg-uncommon',
  rare: 'bg-rare',
  ultra_rare: 'bg-ultra-rare',
  legendary: 'bg-legendary',
}

const MARKS: Record<string, string> = { N: 'bg-neon-fill', M: 'bg-mega-fill', F: 'bg-fly-fill', R: 'bg-ride-fill' }

interface ItemTileProps {
  item: Drawn & Pick<Item, 'rarity' | 'imageUrl'>
  form?: Form
  size?: number
  /** For a Card's `picture`: square corners, and as tall as the card. */
  isFlush?: boolean
}

/** An item's picture, with its form. Decorative: the text beside it names the item. */
export default function ItemTile({ item, form = 'NP', size = 56, isFlush }: ItemTileProps): ReactElement {
  const { picture, emblem } = artOf(item)
  const { variant } = partsOf(form)
  const ground = item.rarity ? GROUNDS[item.rarity] : 'bg-sunken'
  const corner = isFlush ? 'right-0 bottom-0 rounded-tl-md' : '-bottom-1 rounded-full'
  const layer = (name: string, share: number, place?: object): ReactElement => (
    <Image
      source={name === item.imageUrl ? urlOf(name) : sourceOf(name)}
      recyclingKey={name}
      alt=""
      contentFit="contain"
      style={{ position: 'absolute', width: size * share, height: size * share, ...place }}
    />
  )
  return (
    <View
      aria-hidden
      className={`items-center justify-center ${ground} ${isFlush ? 'grow' : 'rounded-xl'}`}
      style={{ width: size, height: size }}
    >
      {variant !== 'normal' && layer(variant, 1)}
      {item.imageUrl ? layer(item.imageUrl, 0.88) : layer(picture, variant === 'normal' ? 0.8 : 0.7)}
      {emblem && !item.imageUrl ? layer(emblem, 0.4, { top: '50%', marginTop: 1 - size / 2, right: 1 }) : null}
      {form !== 'NP' && (
        <Text
          allowFontScaling={false}
          className={`text-on-mark font-strong absolute overflow-hidden px-1 text-[10px] leading-[14px] ${MARKS[form[0]!]} ${corner}`}
        >
          {form}
        </Text>
      )}
    </View>
  )
}
