import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import CountBadge from '@/components/CountBadge'
import Icon from '@/components/Icon'
import Pressable from '@/components/Pressable'
import Text from '@/components/Text'
import { AdSlot } from '@/features/ads'
import { useUnreadCount } from '@/features/chat'
import { healthQuery } from '@/lib/api/system'
import { cn } from '@/lib/cn'
import type { TabName } from '@/lib/navigation'

const ICONS = {
  Values: { open: 'paw', closed: 'paw-outline' },
  Calculator: { open: 'calculator', closed: 'calculator-outline' },
  Trades: { open: 'storefront', closed: 'storefront-outline' },
  Chat: { open: 'chatbubbles', closed: 'chatbubbles-outline' },
  Profile: { open: 'person', closed: 'person-outline' },
} as const
/** A browser's keyboard shrinks the window, and the banners would then cover the search results. */
const BANNERS_FROM_HEIGHT = 480

export default function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation()
  const unreadCount = useUnreadCount()
  const isSample = useQuery(healthQuery).data?.sampleData
  const hasRoom = useWindowDimensions().height >= BANNERS_FROM_HEIGHT

  return (
    <View className="bg-surface" style={{ paddingBottom: insets.bottom }}>
      {isSample && hasRoom && (
        <Text allowFontScaling={false} className="bg-warn-soft text-warn px-2 py-0.5 text-center text-[12px] leading-[16px]">
          {t('common.sampleData')}
        </Text>
      )}
      {hasRoom && <AdSlot />}
      <View className="border-line border-t">
        <View role="tablist" className="max-w-page w-full flex-row self-center">
          {state.routes.map(({ key, name }, index) => {
            const tab = name as TabName
            const label = t(`common.tabs.${tab}`)
            const isOpen = index === state.index
            const unread = tab === 'Chat' ? unreadCount : 0
            return (
              <Pressable
                key={key}
                role="tab"
                aria-selected={isOpen}
                aria-label={unread > 0 ? t('common.unreadTab', { tab: label, unread }) : label}
                onPress={() => {
                  navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true })
                  navigation.navigate(tab)
                }}
                className="min-h-14 flex-1 items-center justify-center gap-0.5"
              >
                <Icon name={ICONS[tab][isOpen ? 'open' : 'closed']} size={24} color={isOpen ? 'brand' : 'subtle'} />
                {/* Five labels cannot grow on a narrow phone. The system tab bars do not grow theirs either. */}
                <Text
                  variant="label"
                  allowFontScaling={false}
                  className={cn('text-[12px] leading-[16px]', isOpen ? 'text-brand' : 'text-subtle font-body')}
                >
                  {label}
                </Text>
                <CountBadge count={unread} className="top-1 left-1/2 ml-1" />
              </Pressable>
            )
          })}
        </View>
      </View>
    </View>
  )
}
