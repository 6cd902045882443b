import { and, desc, eq, exists, isNotNull, not, sql } from 'drizzle-orm'
import { z } from 'zod'
import { placeId, sentTime, type AddedParkStatus } from '@romp/shared'
import { transact, type Context } from '../../context'
import { pageOf, readCursor, type PageRequest } from '../../db/pages'
import { users } from '../../db/schema/accounts'
import { keptParks } from '../../db/schema/admin'
import { checkIns } from '../../db/schema/parks'
import { places } from '../../db/schema/places'
import { posts } from '../../db/schema/posts'
import { found } from '../../errors'
import { recordChange } from '../parks/changes'
import { endOpen } from '../parks/ending'
import { personColumns } from '../people/person'
import { lockPlaces } from '../places/store'
import { withSignedAvatar } from './accounts'
import { logAdminAction } from './log'

const isAdded = isNotNull(places.addedAt)

function addedBefore({ cursor }: PageRequest) {
  if (!cursor) return undefined
  const [time, id] = readCursor(cursor, z.tuple([sentTime, placeId]))
  return sql`(${places.addedAt}, ${places.id}) < (${time}, ${id})`
}

export async function listAddedParks(
  ctx: Context,
  query: PageRequest & { status: AddedParkStatus },
) {
  const isKept = exists(ctx.db.select().from(keptParks).where(eq(keptParks.placeId, places.id)))
  const inStatus = { new: and(isAdded, not(isKept)), kept: and(isAdded, isKept) }
  const rows = await ctx.db
    .select({
      park: places,
      adder: personColumns,
      checkInCount: ctx.db.$count(checkIns, eq(checkIns.placeId, places.id)),
    })
    .from(places)
    .leftJoin(users, eq(users.id, places.addedBy))
    .where(and(inStatus[query.status], addedBefore(query)))
    .orderBy(desc(places.addedAt), desc(places.id))
    .limit(query.limit + 1)
  const items = rows.map(({ park, adder, checkInCount }) => ({
    ...park,
    addedAt: park.addedAt ?? park.cachedAt,
    addedBy: adder && withSignedAvatar(ctx, adder),
    checkInCount,
  }))
  const counts = {
    new: await ctx.db.$count(places, inStatus.new),
    kept: await ctx.db.$count(places, inStatus.kept),
  }
  return { ...pageOf(items, query, (item) => [item.addedAt, item.id]), counts }
}

/** Until the transaction ends, nobody checks in there. */
async function lockAddedPark(ctx: Context, id: string) {
  const named = and(eq(places.id, id), isAdded)
  const rows = await ctx.db.select({ name: places.name }).from(places).where(named).for('update')
  return found(rows, 'park')
}

export function keepAddedPark(ctx: Context, adminId: string, id: string) {
  return transact(ctx, async (ctx) => {
    const park = await lockAddedPark(ctx, id)
    const kept = await ctx.db
      .insert(keptParks)
      .values({ placeId: id })
      .onConflictDoNothing()
      .returning()
    if (kept.length > 0)
      await logAdminAction(ctx, adminId, 'park.keep', { type: 'place', id }, park)
  })
}

export function removeAddedPark(ctx: Context, adminId: string, id: string) {
  return transact(ctx, async (ctx) => {
    await lockPlaces(ctx)
    const park = await lockAddedPark(ctx, id)
    await recordChange(ctx, { ended: await endOpen(ctx, eq(checkIns.placeId, id)) })
    await ctx.db.update(posts).set({ visitStatus: null }).where(eq(posts.placeId, id))
    await ctx.db.delete(places).where(eq(places.id, id))
    await logAdminAction(ctx, adminId, 'park.remove', { type: 'place', id }, park)
  })
}
