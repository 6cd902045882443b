import { and, eq, sql } from 'drizzle-orm'
import { isStay, type BookingService, type TimeSlot } from '@romp/shared'
import type { Context } from '../../context'
import { only } from '../../db/rows'
import { bookingSlots, type BookingRow } from '../../db/schema/bookings'
import { Refusal, sqlState } from '../../errors'

const EXCLUSION_VIOLATION = '23P01'

const laneOf = (service: BookingService) => (isStay(service) ? 'stay' : 'visit')

export async function addSlot(ctx: Context, booking: BookingRow, { start, end }: TimeSlot) {
  const { id: bookingId, providerId, service } = booking
  const row = { bookingId, providerId, lane: laneOf(service), start, end, reserved: false } as const
  return only(await ctx.db.insert(bookingSlots).values(row).returning())
}

/** Puts a booking's slots on its provider's calendar, or refuses with `message` if one is taken. */
export async function reserveSlots(ctx: Context, booking: BookingRow, message: string) {
  // The constraint alone would be right, but two writers who wait on each other's row deadlock.
  await ctx.db.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${booking.providerId}, 0))`,
  )
  try {
    await ctx.db
      .update(bookingSlots)
      .set({ reserved: true })
      .where(eq(bookingSlots.bookingId, booking.id))
  } catch (error) {
    if (sqlState(error) !== EXCLUSION_VIOLATION) throw error
    throw new Refusal('conflict', message, { reason: 'time_taken' })
  }
}

export async function freeSlots(ctx: Context, booking: BookingRow): Promise<void> {
  await ctx.db
    .update(bookingSlots)
    .set({ reserved: false })
    .where(eq(bookingSlots.bookingId, booking.id))
}

export async function isTaken(
  ctx: Context,
  providerId: string,
  { service, start, end }: TimeSlot & { service: BookingService },
): Promise<boolean> {
  const overlapping = and(
    eq(bookingSlots.providerId, providerId),
    eq(bookingSlots.lane, laneOf(service)),
    sql`${bookingSlots.reserved}`,
    sql`tstzrange(${bookingSlots.start}, ${bookingSlots.end}) && tstzrange(${start}, ${end})`,
  )
  return (await ctx.db.$count(bookingSlots, overlapping)) > 0
}
