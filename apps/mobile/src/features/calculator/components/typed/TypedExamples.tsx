import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import Section from '@/components/Section'
import Text from '@/components/Text'

const EXAMPLES = ['short', 'sides', 'sentence'] as const

/** Shows a newcomer what the reader understands. */
export default function TypedExamples({ onChoose }: { onChoose: (text: string) => void }): ReactElement {
  const { t } = useTranslation()
  return (
    <Section title={t('calculator.typed.tryExample')}>
      {EXAMPLES.map((name) => t(`calculator.typed.examples.${name}`)).map((text) => (
        <Card key={text} onPress={() => onChoose(text)} className="min-h-11 flex-row items-center gap-2">
          <Icon name="flash-outline" size={16} color="brand" />
          <Text variant="meta" className="text-ink flex-1">
            {text}
          </Text>
        </Card>
      ))}
    </Section>
  )
}
