import { and, eq, lt, lte, or, sql } from 'drizzle-orm'
import { DAY, QUESTIONS_A_DAY } from '@romp/shared'
import type { Context } from '../../context'
import type { User } from '../../db/schema/accounts'
import { assistantUsage } from '../../db/schema/assistant'
import { Refusal } from '../../errors'
import { isPremium } from '../accounts/account'

/** The day ends at midnight UTC for everyone, so moving home or the phone's clock gains nothing. */
function todayFor(ctx: Context, user: User) {
  const now = ctx.clock.now()
  return {
    limit: isPremium(user, now) ? QUESTIONS_A_DAY.premium : QUESTIONS_A_DAY.free,
    resetsAt: new Date((Math.floor(now.getTime() / DAY) + 1) * DAY),
  }
}

const usageOn = (userId: string, resetsAt: Date) =>
  and(eq(assistantUsage.userId, userId), eq(assistantUsage.resetsAt, resetsAt))

export async function getAllowance(ctx: Context, user: User) {
  const { limit, resetsAt } = todayFor(ctx, user)
  const [usage] = await ctx.db.select().from(assistantUsage).where(usageOn(user.id, resetsAt))
  return { limit, left: Math.max(0, limit - (usage?.used ?? 0)), resetsAt }
}

/**
 * Counts a question before it is answered, so that simultaneous ones cannot pass the limit.
 * Returns a function that gives it back.
 */
export async function takeQuestion(ctx: Context, user: User): Promise<() => Promise<unknown>> {
  const { limit, resetsAt } = todayFor(ctx, user)
  const { used } = assistantUsage
  const lapsed = lte(assistantUsage.resetsAt, ctx.clock.now())
  const taken = await ctx.db
    .insert(assistantUsage)
    .values({ userId: user.id, used: 1, resetsAt })
    .onConflictDoUpdate({
      target: assistantUsage.userId,
      set: { used: sql`case when ${lapsed} then 1 else ${used} + 1 end`, resetsAt },
      setWhere: or(lapsed, lt(used, limit)),
    })
    .returning()
  if (taken.length === 0) {
    throw new Refusal('rate_limited', `You have asked today’s ${limit} questions`, {
      reason: 'daily_limit',
      retryAt: resetsAt.toISOString(),
    })
  }
  return () =>
    ctx.db
      .update(assistantUsage)
      .set({ used: sql`${used} - 1` })
      .where(usageOn(user.id, resetsAt))
}
