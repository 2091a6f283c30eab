import { createContext, use, type ReactElement, type ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { cn } from '@/lib/cn'
import { HasFloatingButton } from './FloatingButton'

const IsPadded = createContext(false)

/** Content that scrolls, with the page's padding. Inside another, it adds neither. */
export default function Padded({ children }: { children: ReactNode }): ReactElement {
  if (use(IsPadded)) return <>{children}</>
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={cn('gap-4 p-4', use(HasFloatingButton) && 'pb-22')}
    >
      <IsPadded value>{children}</IsPadded>
    </ScrollView>
  )
}
