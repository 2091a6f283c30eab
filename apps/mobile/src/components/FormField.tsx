import type { ReactElement } from 'react'
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form'
import TextField, { type TextFieldProps } from './TextField'

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>
  name: Path<Values>
}

/** A text field of a react-hook-form form, with its error beside it. */
export default function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  )
}
