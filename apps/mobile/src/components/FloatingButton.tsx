import { createContext, type ComponentProps, type ReactElement } from 'react'
import Button from './Button'

/** Tells what scrolls under the button to leave room for it at its end. */
export const HasFloatingButton = createContext(false)

/** The main action of a list, for a Screen's `floating`. */
export default function FloatingButton(props: ComponentProps<typeof Button>): ReactElement {
  return (
    <Button
      size="sm"
      className="shadow-floating absolute right-4 bottom-4 min-h-12 max-w-[90%] gap-1.5 rounded-full pr-5 pl-4"
      {...props}
    />
  )
}
