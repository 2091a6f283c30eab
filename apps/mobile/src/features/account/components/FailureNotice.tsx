import type { ReactElement } from 'react'
import Notice from '@/components/Notice'
import { messageOf } from '@/lib/api/errors'

/** Why a form was not taken, shown until the next try. */
export default function FailureNotice({ error }: { error: unknown }): ReactElement | null {
  return error ? <Notice tone="lose" icon="alert-circle-outline" message={messageOf(error)} /> : null
}
