import { and, desc, eq, getTableColumns, gt, inArray, lte, or, sql, type SQL } from 'drizzle-orm'
import type { z } from 'zod'
import { MAX_STORIES_PER_DOG, STORY_LIFE_MS, type storyInput } from '@romp/shared'
import { transact, type Context } from '../../context'
import { only } from '../../db/rows'
import { dogs } from '../../db/schema/dogs'
import { follows } from '../../db/schema/people'
import { stories, storyViews } from '../../db/schema/posts'
import { found, Refusal } from '../../errors'
import { lockAccount } from '../accounts/account'
import { requireOwnDog } from '../dogs/dogs'
import { attachMedia } from '../media/attachments'
import { getDogProfile } from '../people/profiles'
import { canSeePerson } from '../visibility/visibility'
import { removeStories, removeStory } from './moderation'
import { requireAuthor } from './ownership'
import { dogColumns } from './reading'

const MAX_STORIES_LISTED = 300
const EXPIRY_BATCH = 500

/** Newest first. A story is gone at its 24 hours, whether or not the sweep has come. */
function readStories(ctx: Context, viewerId: string, which: SQL | undefined) {
  const viewed = and(eq(storyViews.storyId, stories.id), eq(storyViews.userId, viewerId))
  return ctx.db
    .select({
      ...getTableColumns(stories),
      dog: { ...dogColumns, ownerId: dogs.ownerId },
      seen: sql<boolean>`exists (select from ${storyViews} where ${viewed})`,
    })
    .from(stories)
    .innerJoin(dogs, eq(dogs.id, stories.dogId))
    .where(
      and(which, gt(stories.expiresAt, ctx.clock.now()), canSeePerson(viewerId, stories.authorId)),
    )
    .orderBy(desc(stories.seq))
    .limit(MAX_STORIES_LISTED)
}

export const getStory = async (ctx: Context, viewerId: string, storyId: string) =>
  found(await readStories(ctx, viewerId, eq(stories.id, storyId)), 'story')

export async function listStories(ctx: Context, viewerId: string) {
  const isFollowed = sql`exists (select from ${follows} where ${and(
    eq(follows.followerId, viewerId),
    or(eq(follows.targetId, stories.authorId), eq(follows.targetId, stories.dogId)),
  )})`
  const nearby = sql`${stories.authorId} = any(array(
    select owner_id from follows where follower_id = ${viewerId} union select ${viewerId}::uuid))`
  const rows = await readStories(
    ctx,
    viewerId,
    and(nearby, or(eq(stories.authorId, viewerId), isFollowed)),
  )
  const dogsShown = new Map(rows.map(({ dog }) => [dog.id, dog]))
  const items = [...dogsShown.values()].map((dog) => ({
    dog,
    stories: rows.filter(({ dogId }) => dogId === dog.id).reverse(),
  }))
  return { items }
}

export async function getDogStories(ctx: Context, viewerId: string, dogId: string) {
  const dog = await getDogProfile(ctx, viewerId, dogId)
  return { dog, stories: (await readStories(ctx, viewerId, eq(stories.dogId, dogId))).reverse() }
}

export function addStory(ctx: Context, authorId: string, input: z.output<typeof storyInput>) {
  const { clientId, dogId } = input
  return transact(ctx, async (ctx) => {
    await lockAccount(ctx, authorId)
    const thisStory = and(eq(stories.authorId, authorId), eq(stories.clientId, clientId))
    const [repeated] = await ctx.db.select().from(stories).where(thisStory)
    if (repeated) return { ...repeated, seen: false }
    await requireOwnDog(ctx, authorId, dogId)
    const live = await readStories(ctx, authorId, eq(stories.dogId, dogId))
    if (live.length >= MAX_STORIES_PER_DOG) {
      throw new Refusal('conflict', `A dog can have ${MAX_STORIES_PER_DOG} stories at a time`)
    }
    const media = only(await attachMedia(ctx, authorId, [input.media], 'public'))
    const createdAt = ctx.clock.now()
    const expiresAt = new Date(createdAt.getTime() + STORY_LIFE_MS)
    const row = { authorId, clientId, dogId, media, createdAt, expiresAt }
    return { ...only(await ctx.db.insert(stories).values(row).returning()), seen: false }
  })
}

export async function seeStory(ctx: Context, userId: string, storyId: string): Promise<void> {
  await getStory(ctx, userId, storyId)
  await ctx.db.insert(storyViews).values({ storyId, userId }).onConflictDoNothing()
}

export async function deleteStory(ctx: Context, userId: string, storyId: string): Promise<void> {
  requireAuthor(userId, await getStory(ctx, userId, storyId))
  await removeStory(ctx, storyId)
}

export const removeStoriesOf = (ctx: Context, dogId: string) =>
  removeStories(ctx, eq(stories.dogId, dogId))

export async function removeExpiredStories(ctx: Context, now: Date): Promise<void> {
  const due = ctx.db
    .select({ id: stories.id })
    .from(stories)
    .where(lte(stories.expiresAt, now))
    .limit(EXPIRY_BATCH)
    .for('update', { skipLocked: true })
  let removed
  do removed = await removeStories(ctx, inArray(stories.id, due))
  while (removed >= EXPIRY_BATCH)
}
