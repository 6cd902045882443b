import { and, desc, eq, gt, inArray, lt, ne, not, sql } from 'drizzle-orm'
import { DAY, PLAN_LIFE_MS } from '@romp/shared'
import type { Context } from '../../context'
import { pageOf, type PageRequest } from '../../db/pages'
import { checkIns } from '../../db/schema/parks'
import { posts } from '../../db/schema/posts'
import { requirePark } from '../parks/park'
import { getDogProfile } from '../people/profiles'
import { canSeePerson, inAudience } from '../visibility/visibility'
import { maySeeVisit, readPosts } from './reading'
import { seqBound, seqOf } from './sequence'

const PARK_PHOTO_AGE_MS = 90 * DAY
const MAX_PARK_PHOTOS = 12
const MAX_PARK_PLANS = 20

/**
 * The ids of a feed's next `count` posts. Each followed person or dog is a source, and no post has
 * two. Only the `count` sources with the newest posts can reach the page, so the work is one index
 * probe a source and a few short scans, however many posts there are.
 */
function feedIds(viewerId: string, bound: number, count: number) {
  const newestOf = (source: string, limit: number) => sql`lateral (
    (select id, seq from posts
      where ${sql.raw(source)}.dog_id is null and author_id = ${sql.raw(source)}.owner_id and seq < ${bound}
      order by seq desc limit ${limit})
    union all
    (select id, seq from posts
      where dog_id = ${sql.raw(source)}.dog_id and seq < ${bound} order by seq desc limit ${limit}))`
  return sql`
    with sources as (
      select ${viewerId}::uuid as owner_id, null::uuid as dog_id
      union all
      select owner_id, dog_id from follows followed
      where follower_id = ${viewerId} and owner_id <> ${viewerId} and (dog_id is null or not exists (
        select from follows whole
        where whole.follower_id = ${viewerId} and whole.target_id = followed.owner_id))
    ), ranked as materialized (
      select sources.*, head.seq from sources, ${newestOf('sources', 1)} head order by head.seq desc
    ), leaders as (
      select * from ranked where ${canSeePerson(viewerId, sql`ranked.owner_id`)}
      order by seq desc limit ${count}
    )
    select newest.id from leaders, ${newestOf('leaders', count)} newest
    order by newest.seq desc limit ${count}`
}

export async function getFeed(ctx: Context, viewerId: string, page: PageRequest) {
  const count = page.limit + 1
  const onPage = sql`${posts.id} = any(array(${feedIds(viewerId, seqBound(page), count)}))`
  return pageOf(await readPosts(ctx, viewerId, onPage, count), page, seqOf)
}

export async function listDogPosts(
  ctx: Context,
  viewerId: string,
  dogId: string,
  page: PageRequest,
) {
  await getDogProfile(ctx, viewerId, dogId)
  const onPage = and(eq(posts.dogId, dogId), lt(posts.seq, seqBound(page)))
  return pageOf(await readPosts(ctx, viewerId, onPage, page.limit + 1), page, seqOf)
}

export async function getParkPosts(ctx: Context, viewerId: string, placeId: string) {
  await requirePark(ctx, placeId)
  const sharedWithin = (ageMs: number) =>
    and(
      eq(posts.placeId, placeId),
      gt(posts.createdAt, new Date(ctx.clock.now().getTime() - ageMs)),
      maySeeVisit(viewerId),
    )
  const hasPicture = and(ne(posts.visitStatus, 'planning'), sql`${posts.media} <> '[]'`)
  const latestPlans = ctx.db
    .selectDistinctOn([posts.authorId, posts.dogId], { id: posts.id })
    .from(posts)
    .where(and(sharedWithin(PLAN_LIFE_MS), eq(posts.visitStatus, 'planning')))
    .orderBy(posts.authorId, posts.dogId, desc(posts.seq))
  // A plan ends when its author is seen to arrive. A hidden arrival must not show by ending it.
  const hasArrived = sql`exists (select from ${checkIns} where ${and(
    eq(checkIns.placeId, placeId),
    eq(checkIns.userId, posts.authorId),
    gt(checkIns.startedAt, posts.createdAt),
    inAudience(viewerId, checkIns.userId, checkIns.audience),
  )})`
  const stillPlanned = and(inArray(posts.id, latestPlans), not(hasArrived))
  return {
    visits: await readPosts(
      ctx,
      viewerId,
      and(sharedWithin(PARK_PHOTO_AGE_MS), hasPicture),
      MAX_PARK_PHOTOS,
    ),
    plans: await readPosts(ctx, viewerId, stillPlanned, MAX_PARK_PLANS),
  }
}
