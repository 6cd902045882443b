import { and, count, desc, eq, gt, inArray, sql, sum, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import { id, sentTime, STATES_OF_GROUP, type BookingGroup, type EarningStatus } from '@romp/shared'
import type { Context } from '../../context'
import { olderThan, pageOf, readCursor, type PageRequest } from '../../db/pages'
import { bookings, type BookingRow } from '../../db/schema/bookings'
import { involves, isPlaced } from './record'
import { applyDeadlinesFor } from './sweeps'
import { presentBookings } from './view'

/** An order of bookings, and how a page continues in it. */
interface Order {
  by: SQL[]
  after(page: PageRequest): SQL | undefined
  keyOf(booking: BookingRow): unknown[]
}

function ascending(parts: SQL[], key: z.ZodType<unknown[]>, keyOf: Order['keyOf']): Order {
  const after = ({ cursor }: PageRequest) =>
    cursor ? sql`${parts} > ${readCursor(cursor, key)}` : undefined
  return { by: parts, after, keyOf }
}

const byStart = (booking: BookingRow) => [booking.start, booking.id]

const LATEST_FIRST: Order = {
  by: [desc(bookings.start), desc(bookings.id)],
  after: (page) => olderThan(page, bookings.start, bookings.id),
  keyOf: byStart,
}
const SOONEST_FIRST = ascending(
  [sql`${bookings.start}`, sql`${bookings.id}`],
  z.tuple([sentTime, id]),
  byStart,
)
const PRIORITY_FIRST = ascending(
  [sql`(not ${bookings.priority})`, sql`${bookings.createdAt}`, sql`${bookings.id}`],
  z.tuple([z.boolean(), sentTime, id]),
  (booking) => [!booking.priority, booking.createdAt, booking.id],
)

async function pageFor(
  ctx: Context,
  userId: string,
  which: SQL | undefined,
  order: Order,
  page: PageRequest,
) {
  await applyDeadlinesFor(ctx, userId)
  const rows = await ctx.db
    .select()
    .from(bookings)
    .where(and(which, order.after(page)))
    .orderBy(...order.by)
    .limit(page.limit + 1)
  const { items, nextCursor } = pageOf(rows, page, order.keyOf)
  return { items: await presentBookings(ctx, { userId }, items), nextCursor }
}

export async function listBookings(
  ctx: Context,
  userId: string,
  { group, ...page }: PageRequest & { group?: BookingGroup },
) {
  const mine = and(involves(userId), isPlaced)
  const inGroup = group && inArray(bookings.state, STATES_OF_GROUP[group])
  const order = group === 'pending' || group === 'upcoming' ? SOONEST_FIRST : LATEST_FIRST
  const listed = await pageFor(ctx, userId, and(mine, inGroup), order, page)
  const tallies = await ctx.db
    .select({ state: bookings.state, count: count() })
    .from(bookings)
    .where(mine)
    .groupBy(bookings.state)
  const countOf = (name: BookingGroup) =>
    tallies
      .filter(({ state }) => STATES_OF_GROUP[name].includes(state))
      .reduce((total, { count }) => total + count, 0)
  const counts = {
    pending: countOf('pending'),
    upcoming: countOf('upcoming'),
    past: countOf('past'),
    cancelled: countOf('cancelled'),
  }
  return { ...listed, counts }
}

export async function listRequests(ctx: Context, userId: string, page: PageRequest) {
  const waiting = and(eq(bookings.providerId, userId), eq(bookings.state, 'requested'), isPlaced)
  const listed = await pageFor(ctx, userId, waiting, PRIORITY_FIRST, page)
  return { ...listed, total: await ctx.db.$count(bookings, waiting) }
}

const earningStatusOf = (isSettled: boolean, isPaidOut: boolean): EarningStatus =>
  isPaidOut ? 'paid' : isSettled ? 'due' : 'held'

export async function listEarnings(ctx: Context, userId: string, page: PageRequest) {
  const earns = and(
    eq(bookings.providerId, userId),
    eq(bookings.funds, 'charged'),
    gt(bookings.providerCents, 0),
  )
  const { items, nextCursor } = await pageFor(ctx, userId, earns, LATEST_FIRST, page)
  const isSettled = sql<boolean>`settled_at is not null`
  const isPaidOut = sql<boolean>`paid_out_at is not null`
  const sums = await ctx.db
    .select({ isSettled, isPaidOut, cents: sum(bookings.providerCents).mapWith(Number) })
    .from(bookings)
    .where(earns)
    .groupBy(isSettled, isPaidOut)
  const totals = { held: 0, due: 0, paid: 0 }
  for (const row of sums) totals[earningStatusOf(row.isSettled, row.isPaidOut)] += row.cents
  return {
    items: items.map((booking) => ({
      ...booking,
      earningStatus: earningStatusOf(booking.settledAt !== null, booking.paidOutAt !== null),
    })),
    nextCursor,
    totals,
  }
}
