import { ITEM_PICTURE_SIDE } from '@pet-trade/core'
import { Image } from 'expo-image'
import { useState, type ComponentProps, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import { ItemTile } from '@/features/items'
import { pickImages } from '@/lib/platform/pickImages'

const SIZE = 72

interface PictureFieldProps {
  item: ComponentProps<typeof ItemTile>['item']
  /** A newly chosen picture, null once the present one is removed, or undefined. */
  uri?: string | null
  onChange: (uri: string | null) => void
}

export default function PictureField({ item, uri, onChange }: PictureFieldProps): ReactElement {
  const { t } = useTranslation()
  const [problem, setProblem] = useState<'pictureDenied' | 'notAPicture' | null>(null)
  const imageUrl = uri === undefined ? item.imageUrl : null

  const choose = async (): Promise<void> => {
    const picked = await pickImages({ limit: 1, maxSide: ITEM_PICTURE_SIDE }).catch(() => null)
    setProblem(picked === 'denied' ? 'pictureDenied' : picked ? null : 'notAPicture')
    if (Array.isArray(picked) && picked[0]) onChange(picked[0])
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-3">
        {uri ? (
          <Image source={uri} alt="" contentFit="contain" style={{ width: SIZE, height: SIZE }} />
        ) : (
          <ItemTile item={{ ...item, imageUrl }} size={SIZE} />
        )}
        <View className="shrink">
          <Button variant="soft" size="sm" icon="image-outline" label={t('catalogueAdmin.choosePicture')} onPress={choose} />
          {uri || imageUrl ? (
            <Button variant="ghost" size="sm" label={t('catalogueAdmin.removePicture')} onPress={() => onChange(null)} />
          ) : null}
        </View>
      </View>
      {problem && <Notice tone="warn" message={t(`catalogueAdmin.${problem}`)} />}
    </View>
  )
}
