import { tradeLinkOf, tradeTextOf, type TradeSides } from '@pet-trade/core'
import { useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import Sheet from '@/components/Sheet'
import { rememberCheck } from '@/features/calculator/checks'
import { priceTrade } from '@/features/calculator/pricedTrade'
import { plainReading, useReading } from '@/features/calculator/reading'
import { spokenOf } from '@/features/calculator/verdictText'
import { shareText } from '@/lib/platform/share'
import { shareImage } from '@/lib/platform/shareImage'
import { urlOf } from '@/lib/serverUrl'
import { toast } from '@/lib/toasts'
import CheckPicture from './CheckPicture'

const KINDS = ['image', 'text', 'link'] as const
const ICONS = { image: 'image-outline', text: 'text-outline', link: 'link-outline' } as const

export default function ShareSheet({ sides, onClose }: { sides: TradeSides; onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const { catalogue, valueSet } = useReading()
  const picture = useRef<View>(null)
  const trade = priceTrade(sides, plainReading(catalogue))

  const share = (kind: (typeof KINDS)[number]): void => {
    const link = tradeLinkOf(sides, urlOf(''))
    const text = tradeTextOf(sides, catalogue, { verdict: spokenOf(trade.explanation, trade.reading), link })
    const sharing = kind === 'image' ? shareImage(picture.current!, 'pet-trade-check') : shareText(kind === 'link' ? link : text)
    sharing.catch(() => toast.error(t('calculator.share.failed')))
    rememberCheck(sides)
  }

  return (
    <Sheet
      title={t('calculator.share.title')}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {KINDS.map((kind) => (
            <Button
              key={kind}
              size="sm"
              variant={kind === 'link' ? 'primary' : 'secondary'}
              icon={ICONS[kind]}
              label={t(`calculator.share.${kind}`)}
              onPress={() => share(kind)}
              className="grow"
            />
          ))}
        </View>
      }
    >
      {valueSet === 'externalValues' && (
        <Notice tone="warn" icon="git-compare-outline" message={t('calculator.share.ownValues')} />
      )}
      <View className="border-line-strong overflow-hidden rounded-2xl border">
        <CheckPicture ref={picture} trade={trade} />
      </View>
      <Notice icon="shield-checkmark-outline" message={t('calculator.share.why')} />
    </Sheet>
  )
}
