import { and, eq, isNotNull } from 'drizzle-orm'
import type { z } from 'zod'
import { EMPTY_POST_MESSAGE, type postInput } from '@romp/shared'
import { transact, type Context } from '../../context'
import { only } from '../../db/rows'
import { likes, posts } from '../../db/schema/posts'
import { invalid, Refusal } from '../../errors'
import { lockAccount } from '../accounts/account'
import { requireOwnDog } from '../dogs/dogs'
import { attachMedia } from '../media/attachments'
import { settleAudience } from '../parks/audience'
import { checkIn } from '../parks/check-ins'
import { requirePark } from '../parks/park'
import { removePost } from './moderation'
import { requireAuthor } from './ownership'
import { currentAudience, getPost, readPosts, requirePostVisible } from './reading'

type PostInput = z.output<typeof postInput>

/** The visit's columns. "Here now" checks the dog in, unless it waited too long to be true. */
async function recordVisit(ctx: Context, userId: string, input: PostInput) {
  const { clientId, placeId, dogId, visitStatus, madeAt } = input
  if (!placeId) return {}
  await requirePark(ctx, placeId)
  const audience = await settleAudience(ctx, userId, input.audience ?? undefined)
  const visit = { placeId, audience, visitStatus: visitStatus ?? 'was_here' }
  if (visitStatus !== 'here_now' || !dogId) return visit
  try {
    const made = await checkIn(ctx, userId, {
      clientId,
      placeId,
      dogIds: [dogId],
      audience,
      madeAt,
    })
    return { ...visit, checkInId: only(made).id }
  } catch (error) {
    if (!(error instanceof Refusal && error.context?.reason === 'too_late')) throw error
    return { ...visit, visitStatus: 'was_here' as const }
  }
}

export function addPost(ctx: Context, authorId: string, input: PostInput) {
  const { clientId, dogId, caption } = input
  return transact(ctx, async (ctx) => {
    await lockAccount(ctx, authorId)
    const thisPost = and(eq(posts.authorId, authorId), eq(posts.clientId, clientId))
    const [repeated] = await readPosts(ctx, authorId, thisPost, 1)
    if (repeated) return repeated
    if (dogId) await requireOwnDog(ctx, authorId, dogId)
    const media = await attachMedia(ctx, authorId, input.media, 'public')
    const visit = await recordVisit(ctx, authorId, input)
    const createdAt = ctx.clock.now()
    await ctx.db
      .insert(posts)
      .values({ authorId, clientId, dogId, caption, media, createdAt, ...visit })
    return only(await readPosts(ctx, authorId, thisPost, 1))
  })
}

export async function updatePost(ctx: Context, userId: string, postId: string, caption: string) {
  const post = await getPost(ctx, userId, postId)
  requireAuthor(userId, post)
  if (caption === post.caption) return post
  if (!caption && post.media.length === 0 && !post.place)
    throw invalid('caption', EMPTY_POST_MESSAGE)
  await ctx.db.update(posts).set({ caption, edited: true }).where(eq(posts.id, postId))
  return { ...post, caption, edited: true }
}

export async function deletePost(ctx: Context, userId: string, postId: string): Promise<void> {
  requireAuthor(userId, await getPost(ctx, userId, postId))
  await removePost(ctx, postId)
}

export async function setLiked(ctx: Context, userId: string, postId: string, liked: boolean) {
  await requirePostVisible(ctx, userId, postId)
  if (liked) await ctx.db.insert(likes).values({ postId, userId }).onConflictDoNothing()
  else await ctx.db.delete(likes).where(and(eq(likes.postId, postId), eq(likes.userId, userId)))
  return getPost(ctx, userId, postId)
}

/** A dog's check-ins go with it, and its posts must keep the audience that those last had. */
export async function keepAudiencesOf(ctx: Context, dogId: string): Promise<void> {
  await ctx.db
    .update(posts)
    .set({ audience: currentAudience })
    .where(and(eq(posts.dogId, dogId), isNotNull(posts.checkInId)))
}
