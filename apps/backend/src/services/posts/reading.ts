import { TZDate } from '@date-fns/tz'
import { format, startOfDay } from 'date-fns'
import { and, desc, eq, sql, type SQL } from 'drizzle-orm'
import type { Audience } from '@romp/shared'
import type { Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { dogs } from '../../db/schema/dogs'
import { places } from '../../db/schema/places'
import { comments, likes, posts } from '../../db/schema/posts'
import { found } from '../../errors'
import { visitAudience, visitIsOn } from '../parks/visits'
import { personColumns } from '../people/person'
import { areFriends, canSeePerson, inAudience } from '../visibility/visibility'

export const currentAudience = sql<Audience | null>`coalesce(${visitAudience(posts.checkInId)}, ${posts.audience})`

export const maySeeVisit = (viewerId: string) =>
  inAudience(viewerId, posts.authorId, currentAudience)

export const dogColumns = { id: dogs.id, name: dogs.name, photoUrl: dogs.photoUrl }

function postRows(ctx: Context, viewerId: string, which: SQL | undefined, limit: number) {
  const ofPost = eq(likes.postId, posts.id)
  const shownComments = and(
    eq(comments.postId, posts.id),
    canSeePerson(viewerId, comments.authorId),
  )
  return ctx.db
    .select({
      post: posts,
      author: personColumns,
      dog: dogColumns,
      place: { id: places.id, name: places.name, timeZone: places.timeZone },
      audience: currentAudience,
      isOn: visitIsOn(posts.checkInId, ctx.clock.now()),
      isFriend: areFriends(viewerId, posts.authorId),
      // Counted when read, so that no race, block or deleted account can leave a count wrong.
      likeCount: ctx.db.$count(likes, ofPost),
      commentCount: ctx.db.$count(comments, shownComments),
      liked: sql<boolean>`exists (select from ${likes} where ${and(ofPost, eq(likes.userId, viewerId))})`,
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .leftJoin(dogs, eq(dogs.id, posts.dogId))
    .leftJoin(places, and(eq(places.id, posts.placeId), maySeeVisit(viewerId)))
    .where(and(which, canSeePerson(viewerId, posts.authorId)))
    .orderBy(desc(posts.seq))
    .limit(limit)
}

type PostRow = Awaited<ReturnType<typeof postRows>>[number]

function dayOnly(time: Date, timeZone: string) {
  const start = startOfDay(new TZDate(time, timeZone))
  return { createdAt: new Date(start.getTime()), day: format(start, 'yyyy-MM-dd') }
}

function asSeenBy(viewerId: string, { post, place, audience, isOn, isFriend, ...rest }: PostRow) {
  const isMine = post.authorId === viewerId
  const hasEnded = post.visitStatus === 'here_now' && !isOn
  return {
    ...post,
    ...rest,
    place,
    placeId: place?.id ?? null,
    visitStatus: place && (hasEnded ? ('was_here' as const) : post.visitStatus),
    audience: isMine ? audience : null,
    day: null,
    // Such a post's time is the dog's arrival, of which strangers learn only the day afterwards.
    ...(place && hasEnded && !isMine && !isFriend && dayOnly(post.createdAt, place.timeZone)),
  }
}

/** Every route reads posts through this, newest first, so blocks and audiences hold on each. */
export async function readPosts(
  ctx: Context,
  viewerId: string,
  which: SQL | undefined,
  limit: number,
) {
  return (await postRows(ctx, viewerId, which, limit)).map((row) => asSeenBy(viewerId, row))
}

export const getPost = async (ctx: Context, viewerId: string, postId: string) =>
  found(await readPosts(ctx, viewerId, eq(posts.id, postId), 1), 'post')

export async function requirePostVisible(ctx: Context, viewerId: string, postId: string) {
  const visible = and(eq(posts.id, postId), canSeePerson(viewerId, posts.authorId))
  found(await ctx.db.select({ id: posts.id }).from(posts).where(visible), 'post')
}
