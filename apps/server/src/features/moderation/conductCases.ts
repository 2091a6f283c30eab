import { DAY_MS, findSurelyUnsafeText } from '@pet-trade/core'
import { and, eq, gt } from 'drizzle-orm'
import { lockPerson, refreshModerators } from '#features/players'
import type { Context } from '#server/context'
import type { Db } from '#server/db/database'
import { refusedTexts } from '#server/db/schema/people'
import { cases, type CaseRow } from '#server/db/schema/safety'
import type { Events } from '#server/plumbing/events'
import { inTransaction } from '#server/plumbing/transaction'

const MAX_LINES = 12
const ATTEMPTS_TO_OPEN = 3
export const ATTEMPTS_WINDOW_MS = DAY_MS
/** Rude words are refused too, but open no case. */
const WATCHED_KINDS = ['contact', 'personal', 'pictures', 'secrecy', 'sexual']

export type NewCase = Pick<CaseRow, 'kind' | 'authorId' | 'personId' | 'lines' | 'openedAt'>

const findOpenCase = async (tx: Db, { personId, kind }: NewCase): Promise<CaseRow | undefined> => {
  const isOpenCase = and(eq(cases.personId, personId!), eq(cases.kind, kind), eq(cases.status, 'open'))
  return (await tx.select().from(cases).where(isOpenCase).for('no key update'))[0]
}

/** A person has one open case of each kind about their conduct, which gathers any new words. Hold `lockPerson`. */
export const addToConductCase = async (tx: Db, fresh: NewCase): Promise<CaseRow> => {
  const open = await findOpenCase(tx, fresh)
  if (!open) return (await tx.insert(cases).values(fresh).returning())[0]!
  const unseen = fresh.lines.filter(({ text }) => !open.lines.some((line) => line.text === text))
  const lines = [...open.lines, ...unseen].slice(0, MAX_LINES)
  await tx.update(cases).set({ lines, authorId: fresh.authorId }).where(eq(cases.id, open.id))
  return open
}

/** Opens a case by itself on whoever keeps trying to get contact details, pictures or the like. Close calls do not count. */
export const noteRefusedText = async (outer: Context, { player, text }: Events['textRefused']): Promise<void> => {
  const found = findSurelyUnsafeText(text)
  if (!found || !WATCHED_KINDS.includes(found.kind)) return
  await inTransaction(outer, async (context) => {
    const [tx, now, { personId }] = [context.db, context.clock.now(), player]
    await lockPerson(tx, personId)
    await tx.insert(refusedTexts).values({ personId, text, at: now })
    const isRecent = and(eq(refusedTexts.personId, personId), gt(refusedTexts.at, new Date(now.getTime() - ATTEMPTS_WINDOW_MS)))
    const recent = await tx.select().from(refusedTexts).where(isRecent).orderBy(refusedTexts.seq)
    const lines = recent.map(({ text }) => ({ text, role: 'reported' as const }))
    const fresh: NewCase = { kind: 'attempts', authorId: player.id, personId, lines, openedAt: now }
    if (recent.length < ATTEMPTS_TO_OPEN && !(await findOpenCase(tx, fresh))) return
    await addToConductCase(tx, fresh)
    await tx.delete(refusedTexts).where(isRecent)
    await refreshModerators(context)
  })
}
