/** What becomes of bookings when an account or a dog goes. */
import { and, eq, inArray, not, or, sql } from 'drizzle-orm'
import { STATES_OF_GROUP, unusedSessions } from '@romp/shared'
import type { Context } from '../../context'
import { bookings, reviews } from '../../db/schema/bookings'
import { Refusal } from '../../errors'
import { cancel, withBooking } from './lifecycle'
import { involves } from './record'

const OPEN_STATES = [...STATES_OF_GROUP.pending, ...STATES_OF_GROUP.upcoming]
const isOpen = inArray(bookings.state, OPEN_STATES)

/** As if the person had cancelled each. The sweep sends the refunds once this has committed. */
export async function cancelFutureBookings(ctx: Context, userId: string): Promise<void> {
  const open = await ctx.db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(involves(userId), isOpen))
    .orderBy(bookings.id)
    .for('no key update')
  for (const { id } of open) {
    await withBooking(ctx, id, async (ctx, booking) => {
      const isAhead = unusedSessions(booking, ctx.clock.now()) > 0
      if (!isAhead || !OPEN_STATES.includes(booking.state)) return
      await cancel(ctx, booking, booking.ownerId === userId ? 'owner' : 'provider')
    })
  }
}

/** Cancelling can cost money, so the owner does it knowingly. Past bookings keep no dog. */
export async function releaseDog(ctx: Context, dogId: string): Promise<void> {
  const ofDog = eq(bookings.dogId, dogId)
  if ((await ctx.db.$count(bookings, and(ofDog, isOpen))) > 0) {
    const message = 'This dog has a booking. Cancel it, or wait until it is over.'
    throw new Refusal('conflict', message, { reason: 'has_booking' })
  }
  await ctx.db.update(bookings).set({ dogName: null }).where(ofDog)
}

/** A deadline, a decision or a payment call is still to come. A payout with no account is not one. */
const isUnsettled = sql`(${bookings.dueAt} is not null or ${bookings.paymentDueAt} is not null
  or ${bookings.state} = 'disputed')`

export async function hasUnsettledMoney(ctx: Context, userId: string): Promise<boolean> {
  return (await ctx.db.$count(bookings, and(involves(userId), isUnsettled))) > 0
}

/** Leaves only amounts, times and states. Call it before the person's row is deleted. */
export async function forgetPerson(ctx: Context, userId: string): Promise<void> {
  await ctx.db
    .update(bookings)
    .set({ notes: '', disputeReason: '', disputeNote: '' })
    .where(involves(userId))
  await ctx.db.update(bookings).set({ dogName: null }).where(eq(bookings.ownerId, userId))
  await ctx.db
    .update(bookings)
    .set({ payoutAccountId: null })
    .where(and(eq(bookings.providerId, userId), not(isUnsettled)))
  await ctx.db
    .delete(reviews)
    .where(or(eq(reviews.authorId, userId), eq(reviews.providerId, userId)))
}
