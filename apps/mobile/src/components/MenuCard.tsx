import type { ReactElement, ReactNode } from 'react'
import Card from './Card'
import Text from './Text'

/** A group of MenuRows or SwitchRows. */
export default function MenuCard({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <Card className="rounded-2xl px-4 py-2">
      {title ? (
        <Text variant="heading" role="heading" aria-level={2} className="pt-2 pb-1">
          {title}
        </Text>
      ) : null}
      {children}
    </Card>
  )
}
