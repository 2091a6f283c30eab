import type { ProfileEdit } from '@pet-trade/core/api/accounts'
import type { ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from '@/components/Icon'
import Pressable from '@/components/Pressable'
import Text from '@/components/Text'

/** These are stored with the profile, so they are the same in both themes. No text is drawn on them. */
const BANNERS = [
  ['none', null],
  ['sky', '#7cc4f5'],
  ['mint', '#86dfb4'],
  ['lemon', '#fbdc6e'],
  ['peach', '#fdb08a'],
  ['rose', '#f79ac0'],
  ['grape', '#b79cf2'],
] as const

export default function BannerField({ control }: { control: Control<ProfileEdit> }): ReactElement {
  const { t } = useTranslation()
  const { value, onChange } = useController({ control, name: 'bannerColor' }).field
  return (
    <View className="gap-1">
      <Text variant="label">{t('account.edit.banner')}</Text>
      <View role="radiogroup" aria-label={t('account.edit.banner')} className="flex-row flex-wrap gap-1.5">
        {BANNERS.map(([name, color]) => (
          <Pressable
            key={name}
            role="radio"
            aria-label={t(`account.edit.banners.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            className="border-line-strong bg-tint size-[44px] items-center justify-center rounded-full border"
            style={color && { backgroundColor: color }}
          >
            {color === value && (
              <View className="bg-surface rounded-full p-[3px]">
                <Icon name="checkmark" size={18} color="ink" />
              </View>
            )}
          </Pressable>
        ))}
      </View>
    </View>
  )
}
