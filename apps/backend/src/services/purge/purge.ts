import { and, eq, gt, like, lte } from 'drizzle-orm'
import { DAY } from '@romp/shared'
import { transact, type Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { dogs } from '../../db/schema/dogs'
import { rateCounters } from '../../db/schema/limits'
import { forgetAdminTarget } from '../admin/log'
import { forgetPerson, hasUnsettledMoney } from '../bookings/leaving'
import { releasePhotosSentTo } from '../chat/changing'
import { releaseAllMediaOf } from '../media/removal'

/** Long enough that deleting an account does not wipe out a report of abuse before it is read. */
const HOLD_MS = 7 * DAY
/** An open booking or dispute extends the hold, to a day short of the 30 that we promise. */
const LONGEST_HOLD_MS = 29 * DAY
const BATCH = 100

/** Deleting the row takes everything that refers to it. What a foreign key cannot reach goes first. */
function purgeAccount(ctx: Context, userId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const named = eq(users.id, userId)
    const claimed = await ctx.db
      .select({ id: users.id })
      .from(users)
      .where(named)
      .for('update', { skipLocked: true })
    if (claimed.length === 0) return
    await forgetPerson(ctx, userId)
    await forgetAdminTarget(ctx, userId)
    await releaseAllMediaOf(ctx, userId)
    await releasePhotosSentTo(ctx, userId)
    await ctx.db.delete(rateCounters).where(like(rateCounters.key, `%${userId}%`))
    // Left to the cascade, a booking would lose its owner while it still named their deleted dog.
    await ctx.db.delete(dogs).where(eq(dogs.ownerId, userId))
    await ctx.db.delete(users).where(named)
  })
}

export async function purgeClosedAccounts(ctx: Context, now: Date): Promise<void> {
  const ago = (ms: number) => new Date(now.getTime() - ms)
  const longest = ago(LONGEST_HOLD_MS)
  let after: string | undefined
  do {
    const due = await ctx.db
      .select({ id: users.id, isOverdue: lte(users.closedAt, longest).mapWith(Boolean) })
      .from(users)
      .where(and(lte(users.closedAt, ago(HOLD_MS)), after ? gt(users.id, after) : undefined))
      .orderBy(users.id)
      .limit(BATCH)
    for (const { id, isOverdue } of due) {
      if (!isOverdue && (await hasUnsettledMoney(ctx, id))) continue
      // One account that cannot be purged must not hold up the rest.
      await purgeAccount(ctx, id).catch((err: unknown) => ctx.log.error({ err }, 'A purge failed'))
    }
    after = due[BATCH - 1]?.id
  } while (after)
}
