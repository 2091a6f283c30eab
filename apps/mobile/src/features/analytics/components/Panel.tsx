import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import Card from '@/components/Card'
import Notice from '@/components/Notice'
import Section from '@/components/Section'
import Text from '@/components/Text'

interface PanelProps {
  title: string
  period: string
  /** What is lacking, when there is too little to show. */
  lack: string | false
  children: ReactNode
}

export default function Panel({ title, period, lack, children }: PanelProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Section title={title} aside={<Text variant="meta">{period}</Text>}>
      {lack ? (
        <Notice tone="neutral" icon="hourglass-outline" message={`${t('analytics.tooLittle')} ${lack}`} />
      ) : (
        <Card className="gap-3">{children}</Card>
      )}
    </Section>
  )
}
