import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from '@/components/Icon'
import Pressable from '@/components/Pressable'
import Text from '@/components/Text'
import { goTo } from '@/lib/navigation'
import { useIsPro } from '@/lib/session'

/** The house banner above the tab bar. Gone for Pro. Like the tab bar, it keeps its height at any text size. */
export default function AdSlot(): ReactElement | null {
  const { t } = useTranslation()
  if (useIsPro()) return null
  return (
    <Pressable
      role="button"
      aria-label={`${t('account.ad.mark')}: ${t('account.ad.text')}`}
      onPress={() => goTo('Paywall')}
      className="border-tint-strong bg-tint h-11 border-t"
    >
      <View className="max-w-page w-full flex-1 flex-row items-center gap-2 self-center px-4">
        <Text
          variant="label"
          allowFontScaling={false}
          className="border-brand text-brand rounded-sm border px-1 text-[11px] leading-[16px]"
        >
          {t('account.ad.mark')}
        </Text>
        <Text allowFontScaling={false} numberOfLines={1} className="text-brand flex-1 text-[14px] leading-[20px]">
          {t('account.ad.text')}
        </Text>
        <Icon name="chevron-forward" size={16} color="brand" />
      </View>
    </Pressable>
  )
}
