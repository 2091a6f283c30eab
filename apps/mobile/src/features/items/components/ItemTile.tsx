import { partsOf, type Form, type Item, type Rarity } from '@pet-trade/core'
import { Image } from 'expo-image'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { artOf } from '@/features/items/art/artOf'
import { cn } from '@/lib/cn'
import { urlOf } from '@/lib/serverUrl'
import FormMarks from './FormMarks'

const GROUNDS: Record<Rarity, string> = {
  common: 'bg-common',
  uncommon: 'bg-uncommon',
  rare: 'bg-rare',
  ultra_rare: 'bg-ultra-rare',
  legendary: 'bg-legendary',
}

const RINGS = {
  normal: undefined,
  neon: { borderWidth: 2, borderColor: '#3fcf5a', boxShadow: '0 0 7px #3fcf5ab3' },
  mega: {
    borderWidth: 3,
    borderTopColor: '#ff5d73',
    borderRightColor: '#ffc233',
    borderBottomColor: '#35c98b',
    borderLeftColor: '#7d6bff',
  },
}

interface ItemTileProps {
  item: Pick<Item, 'name' | 'category' | 'rarity' | 'imageUrl'>
  form?: Form
  size?: number
}

/** An item's picture, with its form. Decorative: the text beside it names the item. */
function ItemTile({ item, form = 'NP', size = 56 }: ItemTileProps): ReactElement {
  const { glyph, disc } = artOf(item)
  const square = (share: number) => ({ width: size * share, height: size * share })
  return (
    <View
      aria-hidden
      className={cn('relative items-center justify-center rounded-xl', item.rarity ? GROUNDS[item.rarity] : 'bg-sunken')}
      style={[square(1), RINGS[partsOf(form).variant]]}
    >
      {!item.imageUrl && <View className="absolute rounded-full" style={[square(0.82), { backgroundColor: disc }]} />}
      <Image
        source={item.imageUrl ? urlOf(item.imageUrl) : glyph}
        alt=""
        contentFit="contain"
        style={square(item.imageUrl ? 0.88 : 0.74)}
      />
      {form !== 'NP' && <FormMarks form={form} />}
    </View>
  )
}

export default memo(ItemTile)
