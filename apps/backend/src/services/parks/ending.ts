import { and, eq, gt, isNull, lte, or, sql, type SQL } from 'drizzle-orm'
import { transact, type Context } from '../../context'
import type { Db } from '../../db/open'
import { prepared, type Slot } from '../../db/prepared'
import { checkIns } from '../../db/schema/parks'
import { notFound } from '../../errors'
import { lockAccount } from '../accounts/account'
import { recordChange } from './changes'

const EXPIRY_BATCH = 500

/** Locks open check-ins, in the one order that every transaction uses. */
export const lockOpen = (db: Db, which: SQL) =>
  db
    .select({ id: checkIns.id })
    .from(checkIns)
    .where(and(isNull(checkIns.endedAt), which))
    .orderBy(checkIns.id)
    .limit(EXPIRY_BATCH)
    .for('no key update')

/** Ends open check-ins now, or at their 90 minutes if that came first. The caller records it. */
const ending = (db: Db, now: SQL, which: SQL, renewed: SQL | boolean = false) =>
  db
    .update(checkIns)
    .set({ endedAt: sql`least(${checkIns.endsAt}, ${now}::timestamptz)`, renewed })
    .where(sql`${checkIns.id} = any(array${lockOpen(db, which)})`)
    .returning()

export const endOpen = (ctx: Context, which: SQL) => ending(ctx.db, sql`${ctx.clock.now()}`, which)

/** Makes way for these dogs' next check-in. One still running at the same park is `renewed`. */
export const endBeforeArrival = prepared(
  (db, slot: Slot<{ dogIds: string[]; placeId: string; now: Date }>) => {
    const isRenewal = and(eq(checkIns.placeId, slot('placeId')), gt(checkIns.endsAt, slot('now')))
    return ending(db, slot('now'), sql`${checkIns.dogId} = any(${slot('dogIds')})`, isRenewal)
  },
)

const visitsNamed = prepared((db, slot: Slot<{ userId: string; id: string }>) => {
  const isNamed = or(eq(checkIns.id, slot('id')), eq(checkIns.clientId, slot('id')))
  return db
    .select({ visitId: checkIns.visitId })
    .from(checkIns)
    .where(and(eq(checkIns.userId, slot('userId')), isNamed))
})

const endVisits = prepared((db, slot: Slot<{ visitIds: string[]; now: Date }>) =>
  ending(db, slot('now'), sql`${checkIns.visitId} = any(${slot('visitIds')})`),
)

/** Ends the visits of a check-in's id, or of the `clientId` that started them. */
export function leave(ctx: Context, userId: string, id: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    await lockAccount(ctx, userId)
    const named = await visitsNamed(ctx, { userId, id })
    if (named.length === 0) throw notFound('check-in')
    const visitIds = named.map(({ visitId }) => visitId)
    await recordChange(ctx, { ended: await endVisits(ctx, { visitIds, now: ctx.clock.now() }) })
  })
}

export async function endCheckInsOfDog(ctx: Context, dogId: string): Promise<void> {
  await recordChange(ctx, { ended: await endOpen(ctx, eq(checkIns.dogId, dogId)) })
}

export async function endCheckInsOfAccount(ctx: Context, userId: string): Promise<void> {
  await recordChange(ctx, { ended: await endOpen(ctx, eq(checkIns.userId, userId)), reread: true })
}

const firstToEnd = prepared((db) =>
  db
    .select({ endsAt: checkIns.endsAt })
    .from(checkIns)
    .where(isNull(checkIns.endedAt))
    .orderBy(checkIns.endsAt)
    .limit(1),
)

/**
 * Ends what has reached its 90 minutes. A sweep runs it for watchers, and every read of a count runs
 * it first, so that a count is never late and never changes without its version.
 */
export async function endDueCheckIns(ctx: Context): Promise<void> {
  const now = ctx.clock.now()
  const isDue = lte(checkIns.endsAt, now)
  while ((await firstToEnd(ctx, {})).some(({ endsAt }) => endsAt <= now)) {
    await transact(ctx, async (ctx) => recordChange(ctx, { ended: await endOpen(ctx, isDue) }))
  }
}
