import type { SheetQuestion } from '@pet-trade/core/api/sheets'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Card from '@/components/Card'
import ChipGroup from '@/components/ChipGroup'
import Section from '@/components/Section'
import Text from '@/components/Text'

interface SheetQuestionsProps {
  questions: SheetQuestion[]
  answers: Record<string, string>
  onAnswer: (id: string, value: string) => void
}

export default function SheetQuestions({ questions, answers, onAnswer }: SheetQuestionsProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Section title={t('catalogueAdmin.questions')}>
      {questions.map(({ id, text, choices }) => (
        <Card key={id} className="gap-1">
          <Text>{text}</Text>
          <ChipGroup
            label={text}
            options={choices.map(({ value }) => value)}
            value={answers[id] ?? null}
            labelOf={(option) => choices.find(({ value }) => value === option)!.label}
            onChange={(value) => onAnswer(id, value)}
          />
        </Card>
      ))}
    </Section>
  )
}
