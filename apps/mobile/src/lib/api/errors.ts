import type { FieldValues, Path, UseFormSetError } from 'react-hook-form'
import { i18n } from '@/lib/i18n'

/** A failed call. Status 0 means that no answer came, so the server may or may not have acted. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string
  ) {
    super(message)
  }

  /** Whether the same request may succeed later. */
  get isPassing(): boolean {
    return this.status === 0 || this.status >= 500
  }
}

export const unreachable = (): ApiError => new ApiError(0, 'unreachable', i18n.t('common.unreachable'))

/** What to tell the player about any error. */
export const messageOf = (error: unknown): string => (error instanceof ApiError ? error.message : i18n.t('common.wentWrong'))

/** The field that the server refused, and why. */
export const fieldErrorOf = (error: unknown): { field: string; message: string } | null => {
  const parts = error instanceof ApiError && error.code === 'invalid' && /^(\w+): ([^]+)/.exec(error.message)
  return parts ? { field: parts[1]!, message: parts[2]! } : null
}

/** A mutation's `onError`, which shows such a refusal beside its field in a form. */
export const showBesideField =
  <Values extends FieldValues>(setError: UseFormSetError<Values>) =>
  (error: unknown): void => {
    const refused = fieldErrorOf(error)
    if (refused) setError(refused.field as Path<Values>, { message: refused.message }, { shouldFocus: true })
  }
