import type { UserSummary } from '@pet-trade/core/api/users'
import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Text from '@/components/Text'
import { urlOf } from '@/lib/serverUrl'

interface AvatarProps {
  user: Pick<UserSummary, 'displayName' | 'avatarUrl'>
  size?: number
}

export default function Avatar({ user, size = 36 }: AvatarProps): ReactElement {
  const square = { width: size, height: size }
  return (
    <View aria-hidden className="bg-tint-strong items-center justify-center overflow-hidden rounded-full" style={square}>
      {user.avatarUrl ? (
        <Image source={urlOf(user.avatarUrl)} recyclingKey={user.avatarUrl} alt="" style={square} />
      ) : (
        <Text
          variant="heading"
          allowFontScaling={false}
          className="text-brand"
          style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
        >
          {[...user.displayName][0]?.toUpperCase()}
        </Text>
      )}
    </View>
  )
}
