import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { cn } from '@/lib/cn'
import { goBack } from '@/lib/navigation'
import IconButton from './IconButton'
import Text from './Text'

export interface HeaderBandProps {
  title: string
  /** A tab has no back button, and its title is in the wordmark's face. */
  isTab?: boolean
  /** Icon buttons at the end of the title's line. */
  actions?: ReactNode
  /** Shown in the band under the title: a search field. */
  bandContent?: ReactNode
}

/** The title shares its line with buttons, so it grows by a quarter at most: by a prop on phones, and by CSS on the web. */
export default function HeaderBand({ title, isTab, actions, bandContent }: HeaderBandProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View className="bg-band" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className="max-w-page w-full self-center">
        <View className={cn('min-h-12 flex-row items-center pr-1.5', isTab ? 'pl-4' : 'pl-1')}>
          {!isTab && <IconButton icon="chevron-back" color="on-band" label={t('common.back')} onPress={goBack} />}
          <Text
            role="heading"
            variant={isTab ? 'display' : 'title'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.25}
            className={cn('text-on-band flex-1', isTab ? 'web:text-[min(1.5rem,30px)]' : 'web:text-[min(1.125rem,22px)] text-lg')}
          >
            {title}
          </Text>
          {actions}
        </View>
        {bandContent && <View className="px-4 pb-3">{bandContent}</View>}
      </View>
    </View>
  )
}
