import { appraise, SIDES, type Appraisal, type TradeLine, type TradeSides } from '@pet-trade/core'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import { useCatalogue, valueText } from '@/features/items'
import LineTile from './LineTile'
import { sideText } from './sideText'
import StatusBadge, { type Status } from './StatusBadge'

/** The spaces after a form's code and before a count. On another line than its name, either seems to be a neighbour's. */
const BINDING_SPACE = /(, [NMFR]{1,3}) | (?=×)/g

/** At most three rows on the narrowest phone. */
const tileSizeFor = (count: number): number => (count > 6 ? 37 : count > 2 ? 46 : 56)

function Tiles({ lines }: { lines: TradeLine[] }): ReactElement {
  return (
    <View className="flex-1 flex-row flex-wrap content-center justify-center gap-x-1 gap-y-2 py-1.5">
      {lines.map((line, slot) => (
        <LineTile key={slot} line={line} size={tileSizeFor(lines.length)} />
      ))}
      {lines.length === 0 && (
        <View className="border-line-strong size-14 items-center justify-center rounded-xl border border-dashed">
          <Icon name="help" size={24} color="subtle" />
        </View>
      )}
    </View>
  )
}

interface SidesSummaryProps {
  sides: TradeSides
  /** In place of today's values. */
  appraisal?: Appraisal
  /** How it ended, shown on a scrim over the pictures. */
  finished?: Status
}

/** Both sides of a trade at a glance, for whoever gives `sides.give`. */
export default function SidesSummary({ sides, appraisal, finished }: SidesSummaryProps): ReactElement {
  const { t } = useTranslation()
  const catalogue = useCatalogue()
  const totals = appraisal ?? appraise(sides, catalogue)

  return (
    <View className="gap-0.5">
      <View className="flex-row gap-6">
        <Tiles lines={sides.give} />
        <Tiles lines={sides.get} />
        {finished && <View className="bg-backdrop absolute inset-0 rounded-lg opacity-60" />}
        <View className="absolute inset-0 items-center justify-center">
          {finished ? <StatusBadge status={finished} /> : <Icon name="swap-horizontal" size={16} color="subtle" />}
        </View>
      </View>
      <View className="flex-row gap-6">
        {SIDES.map((side) => (
          <View key={side} className="flex-1">
            <View className="min-h-6 flex-row flex-wrap content-center items-center justify-center gap-x-1.5">
              <Text variant="caption">{t(`trade.sides.${side}`)}</Text>
              {(sides[side].length > 0 || totals[side] > 0) && (
                <Text variant="figure" className="text-base">
                  {valueText(sides[side].some((line) => totals.unlisted.includes(line)) ? undefined : totals[side])}
                </Text>
              )}
            </View>
            <Text variant="meta" numberOfLines={2} className="text-ink text-center">
              {sideText(sides[side], catalogue, finished).replace(BINDING_SPACE, '$1\u00a0')}
            </Text>
          </View>
        ))}
      </View>
    </View>
  )
}
