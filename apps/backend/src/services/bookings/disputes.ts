import { and, desc, isNotNull, isNull } from 'drizzle-orm'
import type { z } from 'zod'
import { partialRefundRange, type DisputeStatus, type resolutionInput } from '@romp/shared'
import type { Context } from '../../context'
import { olderThan, pageOf, type PageRequest } from '../../db/pages'
import { bookings } from '../../db/schema/bookings'
import { invalid } from '../../errors'
import { logAdminAction } from '../admin/log'
import { actAs } from './bookings'
import { move, settlement, withBooking, wrongState } from './lifecycle'
import { makePaymentCalls } from './payments'
import type { BookingRecord } from './record'
import { minRefundOf, presentBooking, presentBookings } from './view'

type Resolution = z.output<typeof resolutionInput>

export const disputeBooking = (ctx: Context, userId: string, id: string, reason: string) =>
  actAs(ctx, { userId, only: 'owner' }, id, async (ctx, booking, role) => {
    if (booking.state === 'disputed') return
    await move(ctx, booking, 'dispute', role, {
      disputedAt: ctx.clock.now(),
      disputeReason: reason,
    })
  })

const WITH_STATUS = {
  open: and(isNotNull(bookings.disputedAt), isNull(bookings.resolvedAt)),
  resolved: and(isNotNull(bookings.disputedAt), isNotNull(bookings.resolvedAt)),
}

export async function listDisputes(ctx: Context, query: PageRequest & { status: DisputeStatus }) {
  const rows = await ctx.db
    .select()
    .from(bookings)
    .where(and(WITH_STATUS[query.status], olderThan(query, bookings.disputedAt, bookings.id)))
    .orderBy(desc(bookings.disputedAt), desc(bookings.id))
    .limit(query.limit + 1)
  const { items, nextCursor } = pageOf(rows, query, ({ disputedAt, id }) => [disputedAt, id])
  const counts = {
    open: await ctx.db.$count(bookings, WITH_STATUS.open),
    resolved: await ctx.db.$count(bookings, WITH_STATUS.resolved),
  }
  return { items: await presentBookings(ctx, 'admin', items), nextCursor, counts }
}

function refundFor(booking: BookingRecord, { outcome, refundCents = 0 }: Resolution): number {
  if (outcome === 'full') return booking.chargedCents
  if (outcome === 'none') return booking.refundCents
  const range = partialRefundRange(booking.chargedCents, minRefundOf(booking))
  if (range.holds(refundCents)) return refundCents
  throw invalid('refundCents', range.hint)
}

/** A refund ends the booking. Without one, a booking that was under way carries on. */
export async function resolveDispute(ctx: Context, adminId: string, id: string, input: Resolution) {
  const { outcome, note } = input
  await withBooking(ctx, id, async (ctx, booking) => {
    if (booking.state !== 'disputed') throw wrongState(booking)
    const now = ctx.clock.now()
    const refundCents = refundFor(booking, input)
    const decision = { disputeOutcome: outcome, disputeNote: note, resolvedAt: now }
    if (outcome === 'none' && !booking.completedAt) {
      await move(ctx, booking, 'resume', 'admin', decision)
    } else {
      await move(ctx, booking, 'resolve', 'admin', {
        ...decision,
        ...settlement(booking.chargedCents, refundCents, now),
        completedAt: booking.completedAt ?? now,
      })
    }
    const target = { type: 'booking', id }
    await logAdminAction(ctx, adminId, 'dispute.resolve', target, { outcome, refundCents })
  })
  await makePaymentCalls(ctx, id)
  return presentBooking(ctx, 'admin', id)
}
