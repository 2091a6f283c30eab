import { AVATAR_SIDE } from '@pet-trade/core/api/accounts'
import type { Me } from '@pet-trade/core/api/users'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, View } from 'react-native'
import Button from '@/components/Button'
import IconButton from '@/components/IconButton'
import Text from '@/components/Text'
import { removeAvatar, uploadAvatar } from '@/features/account/api'
import { Avatar } from '@/features/players'
import { pickImages } from '@/lib/platform/pickImages'
import { toast } from '@/lib/toasts'

/** A picture is saved as soon as it is chosen. */
export default function AvatarEditor({ me }: { me: Me }): ReactElement {
  const { t } = useTranslation()
  const uploading = useMutation({ mutationFn: uploadAvatar, onSuccess: () => toast.success(t('account.edit.pictureSaved')) })
  const removing = useMutation({ mutationFn: removeAvatar })

  const choose = async (): Promise<void> => {
    const picked = await pickImages({ limit: 1, maxSide: AVATAR_SIDE }).catch(() => null)
    if (!picked) toast.error(t('account.edit.notAPicture'))
    else if (picked === 'denied') {
      toast.error(t('account.edit.pictureDenied'), { label: t('common.openSettings'), run: () => void Linking.openSettings() })
    } else if (picked[0]) uploading.mutate(picked[0])
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <Avatar user={me} size={64} />
        <Button
          variant="soft"
          size="sm"
          icon="image-outline"
          className="shrink"
          label={t('account.edit.choosePicture')}
          isBusy={uploading.isPending}
          onPress={choose}
        />
        {me.avatarUrl ? (
          <IconButton
            icon="trash-outline"
            color="lose"
            label={t('account.edit.removePicture')}
            disabled={removing.isPending}
            onPress={() => removing.mutate()}
          />
        ) : null}
      </View>
      <Text variant="meta">{t('account.edit.pictureHint')}</Text>
    </View>
  )
}
