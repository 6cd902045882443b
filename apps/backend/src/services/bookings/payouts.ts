import { and, eq, gt, isNull } from 'drizzle-orm'
import { transact, type Context } from '../../context'
import { bookings } from '../../db/schema/bookings'
import { providerProfiles } from '../../db/schema/providers'
import { Refusal } from '../../errors'
import { lockAccount } from '../accounts/account'
import { askPayments } from '../payments/payment-service'
import { requireApplication } from '../providers/profiles'
import { saveBooking, withSlots } from './record'
import { makeDuePayments } from './sweeps'

/** Each booking carries the account, so that its payout does not depend on the profile lasting. */
function keepPayoutAccount(ctx: Context, userId: string, payoutAccountId: string) {
  return transact(ctx, async (ctx) => {
    await lockAccount(ctx, userId)
    await ctx.db
      .update(providerProfiles)
      .set({ payoutAccountId })
      .where(eq(providerProfiles.userId, userId))
    const waiting = await ctx.db
      .select()
      .from(bookings)
      .where(
        and(
          eq(bookings.providerId, userId),
          isNull(bookings.payoutAccountId),
          gt(bookings.providerCents, 0),
        ),
      )
      .orderBy(bookings.id)
      .for('no key update')
    for (const booking of await withSlots(ctx, waiting)) {
      await saveBooking(ctx, booking, { payoutAccountId })
    }
  })
}

export async function setUpPayouts(ctx: Context, userId: string) {
  const profile = await requireApplication(ctx, userId)
  if (profile.payoutAccountId) return profile
  const answer = await askPayments(ctx, (service) =>
    service.openPayoutAccount({ key: `${userId}:account`, userId }),
  )
  if (!answer) throw new Refusal('unavailable', 'The payment service did not answer. Try again.')
  if (!answer.ok) throw new Refusal('payment_failed', answer.reason)
  await keepPayoutAccount(ctx, userId, answer.ref)
  await makeDuePayments(ctx, ctx.clock.now(), eq(bookings.providerId, userId))
  return requireApplication(ctx, userId)
}
