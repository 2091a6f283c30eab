import { weekChangeOf, type Form, type Item } from '@pet-trade/core'
import { createContext, use, useLayoutEffect, useRef, type ReactElement } from 'react'
import { View } from 'react-native'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { ChangeArrow, ItemTile, kindText, valueText } from '@/features/items'
import { i18n } from '@/lib/i18n'
import { goTo } from '@/lib/navigation'
import { roomForText } from '@/lib/roomForText'

interface ValueRowProps {
  item: Item
  form: Form
}

/** A keystroke or a scroll gives a row another item. As a context, that redraws these four parts and not the card around them. */
const Shown = createContext({} as ValueRowProps)

const Picture = (): ReactElement => <ItemTile isFlush {...use(Shown)} />
const Name = (): string => use(Shown).item.name
const Kind = (): string => kindText(use(Shown).item)

function Worth(): ReactElement {
  const { item, form } = use(Shown)
  const value = item.values[form]
  const change = weekChangeOf(item, form)
  const estimate = <Text variant="caption">{i18n.t('item.estimate')}</Text>
  return (
    <>
      <Text variant={value === undefined ? 'meta' : 'figure'} className="leading-tight">
        {valueText(value)}
      </Text>
      {item.estimatedForms.includes(form) && estimate}
      {change ? <ChangeArrow change={change} /> : null}
    </>
  )
}

export default function ValueRow({ item, form }: ValueRowProps): ReactElement {
  const target = useRef({ itemId: item.id, form })
  useLayoutEffect(() => void (target.current = { itemId: item.id, form }))
  return (
    <Shown value={{ item, form }}>
      <Card
        testID="value-row"
        picture={<Picture />}
        onPress={() => goTo('ItemDetail', target.current)}
        className="flex-row flex-wrap content-center items-center justify-start gap-x-3 gap-y-0 py-1"
      >
        <View className="shrink grow gap-0.5" style={roomForText(96)}>
          <Text variant="heading" className="leading-tight">
            <Name />
          </Text>
          <Text variant="caption">
            <Kind />
          </Text>
        </View>
        <View className="max-w-full items-end">
          <Worth />
        </View>
      </Card>
    </Shown>
  )
}
