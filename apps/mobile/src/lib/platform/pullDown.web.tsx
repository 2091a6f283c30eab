import {
  createContext,
  use,
  useMemo,
  useRef,
  type HTMLAttributes,
  type PointerEvent,
  type ReactElement,
  type ReactNode,
} from 'react'
import type { PullableProps } from './pullDown'

const Pull = createContext<HTMLAttributes<HTMLElement>>({})

export function Pullable({ onRelease, children }: PullableProps): ReactElement {
  const box = useRef<HTMLDivElement>(null)
  const start = useRef<PointerEvent | null>(null)
  const pull = useMemo((): HTMLAttributes<HTMLElement> => {
    const moveTo = (offset: number): void => box.current?.style.setProperty('translate', `0 ${Math.max(offset, 0)}px`)
    return {
      onPointerDown: (event) => {
        // A captured pointer would not click the button.
        if ((event.target as Element).closest('button')) return
        start.current = event
        event.currentTarget.setPointerCapture(event.pointerId)
      },
      onPointerMove: ({ clientY }) => start.current && moveTo(clientY - start.current.clientY),
      onPointerUp: ({ clientY, timeStamp }) => {
        if (!start.current) return
        const distance = clientY - start.current.clientY
        onRelease(distance, (1000 * distance) / (timeStamp - start.current.timeStamp))
      },
      onLostPointerCapture: () => {
        start.current = null
        moveTo(0)
      },
    }
  }, [onRelease])

  return (
    <div ref={box} className="plain-view flex-1">
      <Pull value={pull}>{children}</Pull>
    </div>
  )
}

export function PullHandle({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className="plain-view touch-none select-none" {...use(Pull)}>
      {children}
    </div>
  )
}
