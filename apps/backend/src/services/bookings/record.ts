import { eq, inArray, ne, or } from 'drizzle-orm'
import { nextDeadline, type BookingRole } from '@romp/shared'
import type { Context } from '../../context'
import { bookings, bookingSlots, type BookingRow, type SlotRow } from '../../db/schema/bookings'
import { notFound } from '../../errors'
import { tell } from '../../realtime/tell'
import { nextPaymentCall } from './payment-calls'

export type BookingRecord = BookingRow & { slots: SlotRow[] }
export type BookingChange = Partial<BookingRow>

/** Nobody sees a request until its payment is authorised. */
export const isPlaced = ne(bookings.funds, 'authorizing')

export const involves = (userId: string) =>
  or(eq(bookings.ownerId, userId), eq(bookings.providerId, userId))

export const partiesOf = ({ ownerId, providerId }: BookingRow) =>
  [ownerId, providerId].filter((id) => id !== null)

/** To anyone but its two parties, a booking does not exist. */
export function roleIn(booking: BookingRow, userId: string): BookingRole {
  if (booking.funds === 'authorizing' || !partiesOf(booking).includes(userId)) {
    throw notFound('booking')
  }
  return booking.ownerId === userId ? 'owner' : 'provider'
}

export async function withSlots(ctx: Context, rows: BookingRow[]): Promise<BookingRecord[]> {
  if (rows.length === 0) return []
  const ids = rows.map(({ id }) => id)
  const slots = await ctx.db
    .select()
    .from(bookingSlots)
    .where(inArray(bookingSlots.bookingId, ids))
    .orderBy(bookingSlots.start)
  return rows.map((row) => ({ ...row, slots: slots.filter((slot) => slot.bookingId === row.id) }))
}

export const selectBooking = (ctx: Context, id: string) =>
  ctx.db.select().from(bookings).where(eq(bookings.id, id))

/** Every write to a booking holds this lock, so that its changes take turns on every node. */
export async function lockBooking(ctx: Context, id: string): Promise<BookingRecord | undefined> {
  const [booking] = await withSlots(ctx, await selectBooking(ctx, id).for('no key update'))
  return booking
}

/** Writes a change to a locked booking, along with when the sweeps must next look at it. */
export async function saveBooking(
  ctx: Context,
  booking: BookingRecord,
  change: BookingChange,
): Promise<BookingRecord> {
  const next = { ...booking, ...change }
  const schedule = {
    dueAt: nextDeadline(next)?.at ?? null,
    paymentDueAt: nextPaymentCall(next) && (next.paymentDueAt ?? ctx.clock.now()),
  }
  await ctx.db
    .update(bookings)
    .set({ ...change, ...schedule })
    .where(eq(bookings.id, booking.id))
  return { ...next, ...schedule }
}

/** Has both parties' open screens read the booking again, even if they have muted its notices. */
export const refreshParties = (ctx: Context, booking: BookingRow) =>
  tell(ctx, partiesOf(booking), { type: 'refresh' })
