import { format } from 'date-fns/format'
import type { ReactElement } from 'react'
import type { TimePickerProps } from './TimePicker'

const localText = (time: Date): string => format(time, "yyyy-MM-dd'T'HH:mm")

/** The browser keeps the text, since it reports nothing for a date that is half typed. */
export default function TimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={localText(value)}
      onChange={({ target }) => onChange(new Date(target.value))}
      className="border-line-strong bg-surface text-ink font-body min-h-12 w-full min-w-0 rounded-lg border px-3 text-[min(1rem,6vw)] scheme-light-dark"
    />
  )
}
