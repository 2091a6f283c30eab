import type { Context } from '#server/context'

/** What features announce to the features built on them. Each declares its own in its events.ts. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Events {}

export type Listeners = { [Name in keyof Events]?: (context: Context, event: Events[Name]) => Promise<void> }

/** Runs every feature's listener in turn. Announced inside `inTransaction`, their changes commit or fail with its own. */
export const announce = async <Name extends keyof Events>(context: Context, name: Name, event: Events[Name]): Promise<void> => {
  for (const listeners of context.listeners) await listeners[name]?.(context, event)
}
