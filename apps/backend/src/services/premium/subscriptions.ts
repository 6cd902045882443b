import { and, eq, lte } from 'drizzle-orm'
import { HOUR, periodEndAfter, PREMIUM_PRICE_CENTS, type SubscriptionStatus } from '@romp/shared'
import { transact, type Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { subscriptions, type SubscriptionRow } from '../../db/schema/premium'
import { Refusal } from '../../errors'
import { lockAccount } from '../accounts/account'
import { founderNumbersLeft, isCharter, takeFounderNumber } from './founders'

/** Like the stores, local billing renews early, so that premium never lapses between two sweeps. */
const RENEW_AHEAD_MS = HOUR
const RENEWAL_BATCH = 200

async function recordOf(ctx: Context, userId: string) {
  const [record] = await ctx.db.select().from(subscriptions).where(eq(subscriptions.userId, userId))
  return record
}

/** The only writer of a subscription and of the account's premium columns, which follow from it. */
function changeRecord(
  ctx: Context,
  userId: string,
  change: (
    ctx: Context,
    record?: SubscriptionRow,
  ) => Promise<SubscriptionRow | undefined> | SubscriptionRow | undefined,
) {
  return transact(ctx, async (ctx) => {
    await lockAccount(ctx, userId)
    const record = await change(ctx, await recordOf(ctx, userId))
    if (!record) return
    const { startedAt, periodEnd, founderNo } = record
    await ctx.db
      .insert(subscriptions)
      .values(record)
      .onConflictDoUpdate({ target: subscriptions.userId, set: record })
    await ctx.db
      .update(users)
      .set({
        premiumSince: startedAt,
        premiumUntil: periodEnd,
        founderNo,
        charter: isCharter(founderNo),
      })
      .where(eq(users.id, userId))
  })
}

function stateOf(record: SubscriptionRow | undefined, now: Date): SubscriptionStatus['state'] {
  if (!record) return 'none'
  if (record.periodEnd <= now) return 'ended'
  return record.renews ? 'renewing' : 'ending'
}

export async function getSubscription(ctx: Context, userId: string) {
  const record = await recordOf(ctx, userId)
  const state = stateOf(record, ctx.clock.now())
  const founderNo = record?.founderNo ?? null
  return {
    state,
    isPremium: state === 'renewing' || state === 'ending',
    periodEnd: record?.periodEnd ?? null,
    founderNo,
    charter: isCharter(founderNo),
    ...(await founderNumbersLeft(ctx)),
    priceCents: PREMIUM_PRICE_CENTS,
    billing: ctx.settings.PAYMENTS ?? null,
  }
}

export async function subscribe(ctx: Context, userId: string) {
  if (ctx.settings.PAYMENTS !== 'local') {
    throw new Refusal('unavailable', 'Premium is not on sale here yet', { reason: 'no_payments' })
  }
  await changeRecord(ctx, userId, async (ctx, record) => {
    const now = ctx.clock.now()
    if (record && record.periodEnd > now) return { ...record, renews: true }
    const founderNo = record ? record.founderNo : await takeFounderNumber(ctx)
    return { userId, startedAt: now, periodEnd: periodEndAfter(now, now), renews: true, founderNo }
  })
  return getSubscription(ctx, userId)
}

export const stopRenewal = (ctx: Context, userId: string) =>
  changeRecord(ctx, userId, (_, record) => record && { ...record, renews: false })

export async function cancelSubscription(ctx: Context, userId: string) {
  await stopRenewal(ctx, userId)
  return getSubscription(ctx, userId)
}

/** Brings the account in line with the record, after any renewal that is due. */
const bringUpToDate = (ctx: Context, userId: string) =>
  changeRecord(ctx, userId, (ctx, record) => {
    const horizon = new Date(ctx.clock.now().getTime() + RENEW_AHEAD_MS)
    if (!record?.renews || record.periodEnd > horizon) return record
    if (ctx.settings.PAYMENTS !== 'local') return { ...record, renews: false }
    return { ...record, periodEnd: periodEndAfter(record.startedAt, horizon) }
  })

export async function restoreSubscription(ctx: Context, userId: string) {
  await bringUpToDate(ctx, userId)
  return getSubscription(ctx, userId)
}

export async function renewDueSubscriptions(ctx: Context, now: Date): Promise<void> {
  const horizon = new Date(now.getTime() + RENEW_AHEAD_MS)
  for (;;) {
    const due = await ctx.db
      .select({ userId: subscriptions.userId })
      .from(subscriptions)
      .where(and(eq(subscriptions.renews, true), lte(subscriptions.periodEnd, horizon)))
      .limit(RENEWAL_BATCH)
    for (const { userId } of due) await bringUpToDate(ctx, userId)
    if (due.length < RENEWAL_BATCH) return
  }
}
