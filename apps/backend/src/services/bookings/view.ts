import { and, inArray, isNull } from 'drizzle-orm'
import { cancellationRefund, unusedRefund } from '@romp/shared'
import type { Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { reviews, type BookingRow } from '../../db/schema/bookings'
import { found } from '../../errors'
import { personColumns } from '../people/person'
import { isListed } from '../visibility/visibility'
import { actionsOf, canRemove } from './actions'
import { partiesOf, roleIn, selectBooking, withSlots, type BookingRecord } from './record'

/** One of the two parties, or an admin. */
type Viewer = { userId: string } | 'admin'

/** A package's sessions that were unused when a problem was reported are refunded if it ends there. */
export const minRefundOf = (booking: BookingRecord) =>
  booking.disputedAt ? unusedRefund(booking, booking.disputedAt) : 0

const disputeOf = (booking: BookingRow) =>
  booking.disputedAt && {
    reason: booking.disputeReason,
    openedAt: booking.disputedAt,
    outcome: booking.disputeOutcome,
    note: booking.disputeNote,
    resolvedAt: booking.resolvedAt,
  }

/** A block stops new bookings, but the two still see each other in those they have. */
export async function presentBookings(ctx: Context, viewer: Viewer, rows: BookingRow[]) {
  if (rows.length === 0) return []
  const now = ctx.clock.now()
  const isShown = viewer === 'admin' ? isNull(users.closedAt) : isListed(users.id)
  const people = await ctx.db
    .select(personColumns)
    .from(users)
    .where(and(inArray(users.id, rows.flatMap(partiesOf)), isShown))
  const ids = rows.map(({ id }) => id)
  const written = await ctx.db.select().from(reviews).where(inArray(reviews.bookingId, ids))
  const personWith = (id: string | null) => people.find((person) => person.id === id) ?? null

  return (await withSlots(ctx, rows)).map((booking) => {
    const role = viewer === 'admin' ? null : roleIn(booking, viewer.userId)
    const review = written.find(({ bookingId }) => bookingId === booking.id) ?? null
    const actions = role ? actionsOf(booking, role, review !== null, now) : []
    return {
      ...booking,
      owner: personWith(booking.ownerId),
      provider: personWith(booking.providerId),
      slots: booking.slots.map((slot) => ({
        ...slot,
        canRemove: role !== null && canRemove(booking, slot, role, now),
      })),
      dispute: disputeOf(booking),
      minRefundCents: minRefundOf(booking),
      review,
      actions,
      cancelRefundCents:
        role && actions.includes('cancel') ? cancellationRefund(booking, role, now) : null,
    }
  })
}

export const presentBooking = async (ctx: Context, viewer: Viewer, id: string) =>
  found(await presentBookings(ctx, viewer, await selectBooking(ctx, id)), 'booking')
