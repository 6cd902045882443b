import { formatDistanceStrict } from 'date-fns'
import { lte, sql } from 'drizzle-orm'
import type { RateLimit } from '@romp/shared'
import type { Context } from '../../context'
import { prepared, type Slot } from '../../db/prepared'
import { only } from '../../db/rows'
import { rateCounters } from '../../db/schema/limits'
import { Refusal } from '../../errors'

const countUse = prepared((db, slot: Slot<{ key: string; now: Date; resetsAt: Date }>) => {
  const lapsed = lte(rateCounters.resetsAt, slot('now'))
  return db
    .insert(rateCounters)
    .values({ key: slot('key'), used: 1, resetsAt: slot('resetsAt') })
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: {
        used: sql`case when ${lapsed} then 1 else ${rateCounters.used} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${rateCounters.resetsAt} end`,
      },
    })
    .returning()
})

/** Counts one use under `key`, on every node alike, and refuses the one past the limit. */
export async function spend(ctx: Context, key: string, limit: RateLimit): Promise<void> {
  const now = ctx.clock.now()
  const { used, resetsAt } = only(
    await countUse(ctx, { key, now, resetsAt: new Date(now.getTime() + limit.windowMs) }),
  )
  if (used <= limit.count * ctx.settings.RATE_LIMIT_FACTOR) return
  const wait = formatDistanceStrict(resetsAt, now, { roundingMethod: 'ceil' })
  throw new Refusal('rate_limited', `That is too many for now. Try again in ${wait}.`, {
    retryAt: resetsAt.toISOString(),
  })
}

export async function forgetSpentLimits(ctx: Context, now: Date): Promise<void> {
  await ctx.db.delete(rateCounters).where(lte(rateCounters.resetsAt, now))
}
