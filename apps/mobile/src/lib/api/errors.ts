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
