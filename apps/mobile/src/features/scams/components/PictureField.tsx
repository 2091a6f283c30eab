import { EVIDENCE_SIDE, MAX_REPORT_IMAGES } from '@pet-trade/core'
import type { UseMutationResult } from '@tanstack/react-query'
import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import IconButton from '@/components/IconButton'
import Notice from '@/components/Notice'
import Text from '@/components/Text'
import type { pickImages } from '@/lib/platform/pickImages'

interface PictureFieldProps {
  uris: string[]
  picker: UseMutationResult<string[] | 'denied', Error, Parameters<typeof pickImages>[0]>
  onRemove: (uri: string) => void
}

export default function PictureField({ uris, picker, onRemove }: PictureFieldProps): ReactElement {
  const { t } = useTranslation()
  const room = MAX_REPORT_IMAGES - uris.length
  return (
    <View className="gap-2">
      <View className="flex-row items-end justify-between gap-2">
        <Text variant="label" className="shrink">
          {t('scams.form.pictures')}
        </Text>
        <Text variant="caption">{`${uris.length}/${MAX_REPORT_IMAGES}`}</Text>
      </View>
      {uris.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {uris.map((uri, index) => (
            <View key={uri} className="border-line bg-sunken size-26 items-end overflow-hidden rounded-lg border">
              <Image source={uri} alt="" accessibilityLabel="" style={StyleSheet.absoluteFill} />
              <View className="bg-surface absolute top-2 right-2 size-7 rounded-full" />
              <IconButton
                icon="close"
                color="lose"
                label={t('scams.form.removePicture', { number: index + 1 })}
                onPress={() => onRemove(uri)}
              />
            </View>
          ))}
        </View>
      )}
      {room > 0 && (
        <Button
          variant="soft"
          icon="images-outline"
          label={t('scams.form.addPictures')}
          isBusy={picker.isPending}
          onPress={() => picker.mutate({ limit: room, maxSide: EVIDENCE_SIDE })}
        />
      )}
      {picker.isError && <Notice tone="lose" message={t('scams.form.notAPicture')} />}
      {picker.data === 'denied' && (
        <Notice tone="warn" message={t('scams.form.denied')}>
          <Button variant="secondary" size="sm" label={t('common.openSettings')} onPress={() => Linking.openSettings()} />
        </Notice>
      )}
      <Text variant="meta">{t('scams.form.picturesHint')}</Text>
    </View>
  )
}
