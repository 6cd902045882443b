import { and, gt, lte, type SQL } from 'drizzle-orm'
import { transact, type Context } from '../../context'
import { bookings } from '../../db/schema/bookings'
import { catchUp } from './lifecycle'
import { makePaymentCalls } from './payments'
import { involves, lockBooking } from './record'

const BATCH = 200

/** Visits each match once. One that fails is logged, and holds up none of the others. */
async function forEachBooking(
  ctx: Context,
  which: SQL | undefined,
  work: (ctx: Context, id: string) => Promise<unknown>,
): Promise<void> {
  let last: string | undefined
  do {
    const batch = await ctx.db
      .select({ id: bookings.id })
      .from(bookings)
      .where(and(which, last === undefined ? undefined : gt(bookings.id, last)))
      .orderBy(bookings.id)
      .limit(BATCH)
    for (const { id } of batch) {
      await work(ctx, id).catch((err: unknown) =>
        ctx.log.error({ err, bookingId: id }, 'A booking could not be brought up to date'),
      )
    }
    last = batch[BATCH - 1]?.id
  } while (last)
}

const applyDeadlinesOf = (ctx: Context, id: string) =>
  transact(ctx, async (ctx) => {
    const booking = await lockBooking(ctx, id)
    if (booking) await catchUp(ctx, booking)
  })

export const applyDeadlines = (ctx: Context, now: Date) =>
  forEachBooking(ctx, lte(bookings.dueAt, now), applyDeadlinesOf)

/** Before a read, so that nobody is shown a state whose deadline the sweep has yet to reach. */
export const applyDeadlinesFor = (ctx: Context, userId: string) =>
  forEachBooking(ctx, and(involves(userId), lte(bookings.dueAt, ctx.clock.now())), applyDeadlinesOf)

export const makeDuePayments = (ctx: Context, now: Date, among?: SQL) =>
  forEachBooking(ctx, and(lte(bookings.paymentDueAt, now), among), makePaymentCalls)
