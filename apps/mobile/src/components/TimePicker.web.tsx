import { format } from 'date-fns/format'
import { isValid } from 'date-fns/isValid'
import { useState, type ReactElement } from 'react'
import type { TimePickerProps } from './TimePicker'

/** The browser keeps the text, since it reports nothing for a date that is half typed. */
export default function TimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const [firstText] = useState(() => (isValid(value) ? format(value, "yyyy-MM-dd'T'HH:mm") : ''))
  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={firstText}
      onChange={({ target }) => onChange(new Date(target.value))}
      className="border-line-strong bg-sunken text-ink font-body min-h-12 w-full min-w-0 rounded-lg border px-3 text-[min(1rem,6vw)] scheme-light-dark"
    />
  )
}
