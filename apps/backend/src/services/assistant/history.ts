import { and, desc, eq, sql } from 'drizzle-orm'
import type { Context } from '../../context'
import { checkIns } from '../../db/schema/parks'
import { places } from '../../db/schema/places'
import { posts } from '../../db/schema/posts'
import { visitMinutes } from '../premium/insights'
import { HISTORY_LENGTH, type Happening } from './subject'

/** A dog's latest posts and park visits together, newest first. */
export async function historyOf(ctx: Context, dogId: string): Promise<Happening[]> {
  const visits = await ctx.db
    .select({
      at: checkIns.arrivedAt,
      park: places.name,
      minutes: sql<number>`round(${visitMinutes(ctx.clock.now())})::int`,
    })
    .from(checkIns)
    .innerJoin(places, eq(places.id, checkIns.placeId))
    .where(and(eq(checkIns.dogId, dogId), eq(checkIns.renewed, false)))
    .orderBy(desc(checkIns.startedAt))
    .limit(HISTORY_LENGTH)
  const captions = await ctx.db
    .select({ at: posts.createdAt, caption: posts.caption })
    .from(posts)
    .where(eq(posts.dogId, dogId))
    .orderBy(desc(posts.seq))
    .limit(HISTORY_LENGTH)
  return [...visits, ...captions]
    .sort((a, b) => b.at.getTime() - a.at.getTime())
    .slice(0, HISTORY_LENGTH)
}
