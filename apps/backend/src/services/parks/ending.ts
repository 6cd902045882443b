import { and, eq, inArray, isNull, lte, or, sql, type SQL } from 'drizzle-orm'
import { transact, type Context } from '../../context'
import { checkIns } from '../../db/schema/parks'
import { notFound } from '../../errors'
import { lockAccount } from '../accounts/account'
import { recordChange } from './changes'

const EXPIRY_BATCH = 500

/** Locks open check-ins, in the one order that every transaction uses. */
export const lockOpen = (ctx: Context, which: SQL | undefined) =>
  ctx.db
    .select({ id: checkIns.id })
    .from(checkIns)
    .where(and(isNull(checkIns.endedAt), which))
    .orderBy(checkIns.id)
    .limit(EXPIRY_BATCH)
    .for('no key update')

/** Ends open check-ins now, or at their 90 minutes if that came first. The caller records it. */
export function endOpen(ctx: Context, which: SQL | undefined, renewed: SQL | boolean = false) {
  return ctx.db
    .update(checkIns)
    .set({ endedAt: sql`least(${checkIns.endsAt}, ${ctx.clock.now()}::timestamptz)`, renewed })
    .where(sql`${checkIns.id} = any(array${lockOpen(ctx, which)})`)
    .returning()
}

/** Ends the visits of a check-in's id, or of the `clientId` that started them. */
export function leave(ctx: Context, userId: string, id: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    await lockAccount(ctx, userId)
    const named = await ctx.db
      .select({ visitId: checkIns.visitId })
      .from(checkIns)
      .where(and(eq(checkIns.userId, userId), or(eq(checkIns.id, id), eq(checkIns.clientId, id))))
    if (named.length === 0) throw notFound('check-in')
    const visitIds = named.map(({ visitId }) => visitId)
    await recordChange(ctx, { ended: await endOpen(ctx, inArray(checkIns.visitId, visitIds)) })
  })
}

export async function endCheckInsOfDog(ctx: Context, dogId: string): Promise<void> {
  await recordChange(ctx, { ended: await endOpen(ctx, eq(checkIns.dogId, dogId)) })
}

export async function endCheckInsOfAccount(ctx: Context, userId: string): Promise<void> {
  await recordChange(ctx, { ended: await endOpen(ctx, eq(checkIns.userId, userId)), reread: true })
}

/**
 * Ends what has reached its 90 minutes. A sweep runs it for watchers, and every read of a count runs
 * it first, so that a count is never late and never changes without its version.
 */
export async function endDueCheckIns(ctx: Context): Promise<void> {
  const isDue = lte(checkIns.endsAt, ctx.clock.now())
  const anyDue = () =>
    ctx.db
      .select({ id: checkIns.id })
      .from(checkIns)
      .where(and(isNull(checkIns.endedAt), isDue))
      .orderBy(checkIns.endsAt)
      .limit(1)
  while ((await anyDue()).length > 0) {
    await transact(ctx, async (ctx) => recordChange(ctx, { ended: await endOpen(ctx, isDue) }))
  }
}
