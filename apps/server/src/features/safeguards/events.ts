import type { UnsafeText } from '@pet-trade/core'
import type { Viewer } from '#features/players'

declare module '#server/plumbing/events' {
  interface Events {
    /** Announced outside any transaction, so what a listener stores outlives the refusal. */
    textRefused: UnsafeText & { player: Viewer; text: string }
  }
}
