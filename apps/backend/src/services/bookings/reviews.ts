import { and, desc, eq, getTableColumns } from 'drizzle-orm'
import type { z } from 'zod'
import type { reviewInput } from '@romp/shared'
import type { Context } from '../../context'
import { olderThan, pageOf, type PageRequest } from '../../db/pages'
import { users } from '../../db/schema/accounts'
import { bookings, reviews } from '../../db/schema/bookings'
import { Refusal } from '../../errors'
import { personColumns } from '../people/person'
import { getProvider } from '../providers/profiles'
import { canSeePerson } from '../visibility/visibility'
import { actAs } from './bookings'
import { wrongState } from './lifecycle'
import { announce } from './notices'

export const reviewBooking = (
  ctx: Context,
  authorId: string,
  bookingId: string,
  input: z.output<typeof reviewInput>,
) =>
  actAs(ctx, { userId: authorId, only: 'owner' }, bookingId, async (ctx, booking) => {
    const { state, providerId } = booking
    if (state !== 'completed' || !providerId) throw wrongState(booking)
    const added = await ctx.db
      .insert(reviews)
      .values({ ...input, bookingId, authorId, providerId, createdAt: ctx.clock.now() })
      .onConflictDoNothing()
      .returning()
    if (added.length === 0) throw new Refusal('conflict', 'You have already reviewed this booking')
    await announce(ctx, booking, 'review')
  })

export async function listReviews(
  ctx: Context,
  viewerId: string,
  providerId: string,
  page: PageRequest,
) {
  await getProvider(ctx, viewerId, providerId)
  const rows = await ctx.db
    .select({ ...getTableColumns(reviews), author: personColumns, service: bookings.service })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.authorId))
    .innerJoin(bookings, eq(bookings.id, reviews.bookingId))
    .where(
      and(
        eq(reviews.providerId, providerId),
        canSeePerson(viewerId, users.id),
        olderThan(page, reviews.createdAt, reviews.bookingId),
      ),
    )
    .orderBy(desc(reviews.createdAt), desc(reviews.bookingId))
    .limit(page.limit + 1)
  return pageOf(rows, page, ({ createdAt, bookingId }) => [createdAt, bookingId])
}
