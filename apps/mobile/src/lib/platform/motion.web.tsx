import { useRef, type PointerEvent, type ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import type { DragAreaProps } from './motion'

export const MovingView = View

export const cubicBezier = (...points: number[]): string => `cubic-bezier(${points.join()})`

const reducedMotion = window.matchMedia('(prefers-reduced-motion: reduce)')

export const useReducedMotion = (): boolean => reducedMotion.matches

/** The class is in index.html. */
export function Rising(props: ViewProps): ReactElement {
  return <View className="rising" {...props} />
}

export function DragArea({ onDrag, onRelease, children }: DragAreaProps): ReactElement {
  const start = useRef<PointerEvent | null>(null)
  return (
    <div
      className="touch-none select-none"
      onPointerDown={(event) => {
        // A captured pointer would not click the button.
        if ((event.target as Element).closest('button')) return
        start.current = event
        event.currentTarget.setPointerCapture(event.pointerId)
      }}
      onPointerMove={({ clientY }) => start.current && onDrag(clientY - start.current.clientY)}
      onPointerUp={({ clientY, timeStamp }) => {
        if (!start.current) return
        const distance = clientY - start.current.clientY
        onRelease(distance, (1000 * distance) / (timeStamp - start.current.timeStamp))
      }}
      onLostPointerCapture={() => {
        start.current = null
        onDrag(0)
      }}
    >
      {children}
    </div>
  )
}
