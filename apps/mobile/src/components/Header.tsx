import { createContext, use, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { cn } from '@/lib/cn'
import { goBack } from '@/lib/navigation'
import IconButton from './IconButton'
import Text from './Text'

/** The button that ends every tab's header. */
export const TabAction = createContext<ReactNode>(null)

export interface HeaderProps {
  title: string
  subtitle?: string
  /** A tab has no back button. */
  isTab?: boolean
  /** Sets the title as the app's wordmark. */
  isWordmark?: boolean
  /** Icon buttons at the end of the title's line. */
  actions?: ReactNode
  /** A search field, under the title. */
  search?: ReactNode
  /** UnderlineTabs, on the header's lower edge. */
  tabs?: ReactNode
}

/** The title shares its line with buttons, so it grows by a quarter at most: by a prop on phones, and by CSS on the web. */
export default function Header({ title, subtitle, isTab, isWordmark, actions, search, tabs }: HeaderProps): ReactElement {
  const { t } = useTranslation()
  const { top, left, right } = useSafeAreaInsets()
  return (
    <View className="border-line bg-surface border-b" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <View className="max-w-page w-full self-center">
        <View className={cn('min-h-13 flex-row items-center pr-1.5', isTab ? 'pl-4' : 'pl-1')}>
          {!isTab && <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />}
          <View className="flex-1">
            <Text
              role="heading"
              variant={isWordmark ? 'display' : 'title'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.25}
              className={isWordmark ? 'text-brand web:text-[min(1.5rem,30px)]' : 'web:text-[min(1.25rem,22px)]'}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text selectable variant="caption" maxFontSizeMultiplier={1.25} className="web:text-[min(0.75rem,15px)] -mt-0.5">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions}
          {isTab && use(TabAction)}
        </View>
        {search && <View className={cn('px-4', !tabs && 'pb-2')}>{search}</View>}
        {tabs}
      </View>
    </View>
  )
}
