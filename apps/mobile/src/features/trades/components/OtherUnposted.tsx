import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Card from '@/components/Card'
import Section from '@/components/Section'
import { SidesSummary } from '@/features/sides'
import { useUnposted, type Unposted } from '@/features/trades/unposted'

export default function OtherUnposted({
  origin,
  onOpen,
}: {
  origin: string
  onOpen: (other: Unposted) => void
}): ReactElement | null {
  const { t } = useTranslation()
  const others = useUnposted().kept.filter((other) => other.origin !== origin)
  if (others.length === 0) return null
  return (
    <Section title={t('trades.post.others')}>
      {others.map((other) => (
        <Card key={other.origin} testID="unposted" onPress={() => onOpen(other)}>
          <SidesSummary sides={other.values} />
        </Card>
      ))}
    </Section>
  )
}
