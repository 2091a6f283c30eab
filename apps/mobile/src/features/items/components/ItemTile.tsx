import { partsOf, type Form, type Item, type Rarity } from '@pet-trade/core'
import { Image } from 'expo-image'
import type { ReactElement, ReactNode } from 'react'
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

/** A component of its own, so that a reused row renders only the pictures that differ. */
function Layer({ name, side, top, isUpload }: { name: string; side: number; top?: number; isUpload?: boolean }): ReactElement {
  return (
    <Image
      source={isUpload ? urlOf(name) : sourceOf(name)}
      recyclingKey={name}
      loading="eager"
      alt=""
      contentFit="contain"
      style={[{ position: 'absolute', width: side, height: side }, top !== undefined && { top: '50%', marginTop: top, right: 1 }]}
    />
  )
}

interface ItemTileProps {
  item: Drawn & Pick<Item, 'rarity' | 'imageUrl'>
  form?: Form
  size?: number
  /** For a Card's `picture`: square corners, and as tall as the card. */
  isFlush?: boolean
  /** Drawn over it. */
  children?: ReactNode
}

/** An item's picture, with its form. Decorative: the text beside it names the item. */
export default function ItemTile({ item, form = 'NP', size = 56, isFlush, children }: ItemTileProps): ReactElement {
  const { picture, emblem } = artOf(item)
  const { variant } = partsOf(form)
  const ground = item.rarity ? GROUNDS[item.rarity] : 'bg-sunken'
  const corner = isFlush ? 'right-0 bottom-0 rounded-tl-md' : '-bottom-1 rounded-full'
  return (
    <View
      aria-hidden
      className={`items-center justify-center ${ground} ${isFlush ? '' : 'rounded-xl'}`}
      style={isFlush ? { width: size, minHeight: size } : { width: size, height: size }}
    >
      {variant !== 'normal' && <Layer name={variant} side={size} />}
      {item.imageUrl ? (
        <Layer isUpload name={item.imageUrl} side={size * 0.88} />
      ) : (
        <Layer name={picture} side={size * (variant === 'normal' ? 0.8 : 0.7)} />
      )}
      {emblem && !item.imageUrl ? <Layer name={emblem} side={size * 0.4} top={1 - size / 2} /> : null}
      {form !== 'NP' && (
        <Text
          allowFontScaling={false}
          className={`text-on-mark font-strong absolute overflow-hidden px-1 text-[10px] leading-[14px] ${MARKS[form[0]!]} ${corner}`}
        >
          {form}
        </Text>
      )}
      {children}
    </View>
  )
}
