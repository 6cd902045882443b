/** What the two parties do to a booking. Doing the same again gives the same booking. */
import { sql } from 'drizzle-orm'
import { cancellationRefund, formatCents, stateAfter, type BookingRole } from '@romp/shared'
import type { Context } from '../../context'
import { Refusal } from '../../errors'
import { requirePayments } from '../payments/payment-service'
import { isBookable } from '../providers/profiles'
import { reserveSlots } from './calendar'
import { cancel, move, settlement, withBooking, wrongState } from './lifecycle'
import { makePaymentCalls } from './payments'
import { roleIn, saveBooking, type BookingRecord } from './record'
import { applyDeadlinesFor } from './sweeps'
import { presentBooking } from './view'

/** Runs one side's change, makes the payment calls that follow from it, and gives the booking. */
export async function actAs(
  ctx: Context,
  who: { userId: string; only?: BookingRole },
  id: string,
  work: (ctx: Context, booking: BookingRecord, role: BookingRole) => Promise<unknown>,
) {
  await withBooking(ctx, id, (ctx, booking) => {
    const role = roleIn(booking, who.userId)
    if (who.only && role !== who.only) {
      throw new Refusal('forbidden', `Only the booking's ${who.only} can do this`)
    }
    return work(ctx, booking, role)
  })
  await makePaymentCalls(ctx, id)
  return presentBooking(ctx, who, id)
}

export async function getBooking(ctx: Context, userId: string, id: string) {
  await applyDeadlinesFor(ctx, userId)
  return presentBooking(ctx, { userId }, id)
}

/** A block, or a verification taken back, also stops a request that was already waiting. */
async function requireStillBookable(ctx: Context, ownerId: string | null, providerId: string) {
  const { rows } = await ctx.db.execute(
    sql`select 1 where ${ownerId === null ? sql`false` : isBookable(ownerId, providerId)}`,
  )
  if (rows.length === 0) throw new Refusal('conflict', 'This request can no longer be accepted')
}

export function acceptBooking(ctx: Context, userId: string, id: string) {
  requirePayments(ctx)
  return actAs(ctx, { userId, only: 'provider' }, id, async (ctx, booking, role) => {
    if (booking.state === 'accepted' || booking.state === 'paid') return
    await move(ctx, booking, 'accept', role, { acceptedAt: ctx.clock.now(), funds: 'capturing' })
    await requireStillBookable(ctx, booking.ownerId, userId)
    await reserveSlots(ctx, booking, 'You have accepted another booking at this time')
  })
}

export const declineBooking = (ctx: Context, userId: string, id: string) =>
  actAs(ctx, { userId, only: 'provider' }, id, async (ctx, booking, role) => {
    if (booking.state === 'declined') return
    const nothing = settlement(0, 0, ctx.clock.now())
    await move(ctx, booking, 'decline', role, { ...nothing, endedBy: role })
  })

export async function payBooking(ctx: Context, userId: string, id: string) {
  requirePayments(ctx)
  const tried = await actAs(ctx, { userId, only: 'owner' }, id, async (ctx, booking) => {
    if (booking.state === 'paid') return
    if (booking.state !== 'accepted') throw wrongState(booking)
    await saveBooking(ctx, booking, { funds: 'capturing' })
  })
  if (tried.funds !== 'unpaid') return tried
  throw new Refusal('payment_failed', 'Your payment did not go through. You were not charged.')
}

export const cancelBooking = (ctx: Context, userId: string, id: string, shownRefund?: number) =>
  actAs(ctx, { userId }, id, async (ctx, booking, role) => {
    if (booking.state === 'cancelled') return
    const now = ctx.clock.now()
    if (!stateAfter(booking, 'cancel', role, now)) throw wrongState(booking)
    const refund = cancellationRefund(booking, role, now)
    if (shownRefund !== undefined && shownRefund !== refund) {
      const message = `The refund is now ${formatCents(refund)}, so nothing was cancelled`
      throw new Refusal('conflict', message, { reason: 'refund_changed' })
    }
    await cancel(ctx, booking, role)
  })
