import { format } from 'date-fns/format'
import { isValid } from 'date-fns/isValid'
import { useState, type ReactElement } from 'react'
import type { TimePickerProps } from './TimePicker'

/** Each pads the field's text to a whole date and time, which `Date` reads as local. */
const FIELDS = {
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm", before: '', after: '' },
  date: { type: 'date', pattern: 'yyyy-MM-dd', before: '', after: 'T12:00' },
  time: { type: 'time', pattern: 'HH:mm', before: '2001-01-01T', after: '' },
}

/** The browser keeps the text, since it reports nothing for a date that is half typed. */
export default function TimePicker({ label, mode = 'datetime', value, onChange }: TimePickerProps): ReactElement {
  const { type, pattern, before, after } = FIELDS[mode]
  const [firstText] = useState(() => (isValid(value) ? format(value, pattern) : ''))
  return (
    <input
      type={type}
      aria-label={label}
      defaultValue={firstText}
      onChange={({ target }) => onChange(new Date(target.value && before + target.value + after))}
      className="border-line-strong bg-sunken text-ink font-body min-h-12 w-full min-w-0 rounded-lg border px-3 text-[min(1rem,6vw)] scheme-light-dark"
    />
  )
}
