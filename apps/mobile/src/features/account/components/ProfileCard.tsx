import type { Profile } from '@pet-trade/core/api/accounts'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { Avatar, ProBadge } from '@/features/players'
import { dayText } from '@/lib/dates'

function Figure({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible className="bg-tint grow basis-28 items-center rounded-lg p-2">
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
    <Card className="p-0">
      <View className="bg-tint h-[56px] rounded-t-xl" style={bannerColor ? { backgroundColor: bannerColor } : undefined} />
      <View className="-mt-[36px] gap-3 px-3 pb-3">
        <View className="items-start gap-0.5">
          <View className="bg-surface rounded-full p-[4px]">
            <Avatar user={profile} size={64} />
          </View>
          <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
            <Text variant="title" role="heading" aria-level={2} className="max-w-full">
              {profile.displayName}
            </Text>
            {profile.isPro && <ProBadge />}
          </View>
          <Text selectable variant="label" className="text-brand max-w-full">
            {t('account.profile.handle', { name: profile.gameUsername })}
          </Text>
          <Text variant="caption">{t('account.profile.joined', { day: dayText(profile.createdAt) })}</Text>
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
      </View>
    </Card>
  )
}
