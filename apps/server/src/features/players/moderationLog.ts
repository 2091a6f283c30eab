import type { Db } from '#server/db/database'
import { moderationLog } from '#server/db/schema/safety'

type Entry = Omit<typeof moderationLog.$inferInsert, 'seq'>

/** Records who did what, in the transaction that does it. `detail` is a short sentence for other moderators. */
export const logModeration = async (tx: Db, entry: Entry): Promise<void> => {
  await tx.insert(moderationLog).values(entry)
}
