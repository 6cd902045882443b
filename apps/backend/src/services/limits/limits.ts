import { formatDistanceStrict } from 'date-fns'
import { lte, sql } from 'drizzle-orm'
import type { RateLimit } from '@romp/shared'
import type { Context } from '../../context'
import { only } from '../../db/rows'
import { rateCounters } from '../../db/schema/limits'
import { Refusal } from '../../errors'

/** Counts one use under `key`, on every node alike, and refuses the one past the limit. */
export async function spend(ctx: Context, key: string, limit: RateLimit): Promise<void> {
  const now = ctx.clock.now()
  const lapsed = lte(rateCounters.resetsAt, now)
  const { used, resetsAt } = only(
    await ctx.db
      .insert(rateCounters)
      .values({ key, used: 1, resetsAt: new Date(now.getTime() + limit.windowMs) })
      .onConflictDoUpdate({
        target: rateCounters.key,
        set: {
          used: sql`case when ${lapsed} then 1 else ${rateCounters.used} + 1 end`,
          resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${rateCounters.resetsAt} end`,
        },
      })
      .returning(),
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
