/** These check no access, and do nothing when the thing is already gone. */
import { eq, type SQL } from 'drizzle-orm'
import { transact, type Context } from '../../context'
import { comments, posts, stories } from '../../db/schema/posts'
import { releaseMedia } from '../media/removal'
import { leave } from '../parks/ending'
import { visitIsOn } from '../parks/visits'

export function removePost(ctx: Context, postId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const { authorId, checkInId, media } = posts
    const [post] = await ctx.db
      .select({ authorId, checkInId, media, isOn: visitIsOn(checkInId, ctx.clock.now()) })
      .from(posts)
      .where(eq(posts.id, postId))
    if (!post) return
    if (post.checkInId && post.isOn) await leave(ctx, post.authorId, post.checkInId)
    await ctx.db.delete(posts).where(eq(posts.id, postId))
    await releaseMedia(
      ctx,
      post.media.map(({ url }) => url),
    )
  })
}

export async function removeComment(ctx: Context, commentId: string): Promise<void> {
  await ctx.db.delete(comments).where(eq(comments.id, commentId))
}

/** Gives how many there were. */
export function removeStories(ctx: Context, which: SQL): Promise<number> {
  return transact(ctx, async (ctx) => {
    const removed = await ctx.db.delete(stories).where(which).returning({ media: stories.media })
    await releaseMedia(
      ctx,
      removed.map(({ media }) => media.url),
    )
    return removed.length
  })
}

export async function removeStory(ctx: Context, storyId: string): Promise<void> {
  await removeStories(ctx, eq(stories.id, storyId))
}
