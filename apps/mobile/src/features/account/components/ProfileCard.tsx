import type { Profile } from '@pet-trade/core/api/accounts'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { Avatar, handleOf, ModeratorBadge, ProBadge } from '@/features/players'
import { dayText } from '@/lib/dates'
import { roomForText } from '@/lib/roomForText'

function Figure({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible className="bg-tint grow basis-28 items-center rounded-lg px-2 py-1.5">
      <Text variant="figure">{value}</Text>
      <Text variant="caption" className="text-center">
        {label}
      </Text>
    </View>
  )
}

/** A player's page, one's own or another's. `children` are its buttons. */
export default function ProfileCard({ profile, children }: { profile: Profile; children?: ReactNode }): ReactElement {
  const { t } = useTranslation()
  const { rating, ratingCount, bannerColor } = profile
  return (
    <Card className="gap-3 overflow-hidden rounded-2xl p-4">
      {bannerColor ? <View className="-mx-4 -mt-4 h-14" style={{ backgroundColor: bannerColor }} /> : null}
      <View className="flex-row flex-wrap items-center gap-3">
        <Avatar user={profile} size={64} />
        <View className="shrink grow" style={roomForText(140)}>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="title" role="heading" aria-level={2} className="max-w-full">
              {profile.displayName}
            </Text>
            {profile.isModerator && <ModeratorBadge />}
            {profile.isPro && <ProBadge />}
          </View>
          <Text selectable variant="meta">
            {handleOf(profile)}
          </Text>
          <Text variant="caption">{t('account.profile.joined', { day: dayText(profile.createdAt) })}</Text>
        </View>
      </View>
      {profile.bio ? <Text>{profile.bio}</Text> : null}
      <View className="flex-row flex-wrap gap-2">
        <Figure value={String(profile.completedTrades)} label={t('account.profile.trades')} />
        {rating === null ? (
          <Figure value="–" label={t('account.profile.noRating')} />
        ) : (
          <Figure
            value={t('account.profile.stars', { rating: rating.toFixed(1) })}
            label={t('account.profile.ratings', { count: ratingCount })}
          />
        )}
      </View>
      {children}
    </Card>
  )
}
