import { and, desc, eq, sql, type SQLWrapper } from 'drizzle-orm'
import type { FollowTarget } from '@romp/shared'
import type { Context } from '../../context'
import { olderThan, pageOf, type PageRequest } from '../../db/pages'
import { users } from '../../db/schema/accounts'
import { dogs, type DogRow } from '../../db/schema/dogs'
import { follows } from '../../db/schema/people'
import { found, invalid } from '../../errors'
import { canSeePerson, isListed, tieChanged } from '../visibility/visibility'
import { personColumns } from './person'

/** The `followerCount` and `isFollowed` of the person or dog in `targetId`. */
export function followColumns(viewerId: string, targetId: SQLWrapper) {
  const ofTarget = sql`from follows followed where followed.target_id = ${targetId}`
  const listed = isListed(sql`followed.follower_id`)
  return {
    followerCount: sql<number>`(select count(*)::int ${ofTarget} and ${listed})`,
    isFollowed: sql<boolean>`exists (select ${ofTarget} and followed.follower_id = ${viewerId})`,
  }
}

async function visibleOwnerOf(ctx: Context, viewerId: string, target: FollowTarget) {
  const [table, owner, thing] =
    target.targetType === 'dog' ? [dogs, dogs.ownerId, 'dog'] : [users, users.id, 'person']
  const rows = await ctx.db
    .select({ id: owner })
    .from(table)
    .where(and(eq(table.id, target.targetId), canSeePerson(viewerId, owner)))
  return found(rows, thing).id
}

function announce(ctx: Context, changed: { followerId: string; ownerId: string }[]): void {
  for (const { followerId, ownerId } of changed) {
    tieChanged.publish(ctx, { userIds: [followerId, ownerId] })
  }
}

export async function follow(ctx: Context, followerId: string, target: FollowTarget) {
  const ownerId = await visibleOwnerOf(ctx, followerId, target)
  if (ownerId === followerId) throw invalid('targetId', 'You cannot follow yourself or your dogs')
  const dogId = target.targetType === 'dog' ? target.targetId : null
  const added = await ctx.db
    .insert(follows)
    .values({ ...target, followerId, ownerId, dogId, createdAt: ctx.clock.now() })
    .onConflictDoNothing()
    .returning()
  announce(ctx, added)
}

export async function unfollow(ctx: Context, followerId: string, { targetId }: FollowTarget) {
  const mine = and(eq(follows.followerId, followerId), eq(follows.targetId, targetId))
  announce(ctx, await ctx.db.delete(follows).where(mine).returning())
}

/** A dog that is deleted may have been all that made two people friends. */
export async function dropFollowersOf(ctx: Context, dog: DogRow): Promise<void> {
  announce(ctx, await ctx.db.delete(follows).where(eq(follows.dogId, dog.id)).returning())
}

export async function listFollowers(
  ctx: Context,
  viewerId: string,
  target: FollowTarget,
  page: PageRequest,
) {
  await visibleOwnerOf(ctx, viewerId, target)
  const rows = await ctx.db
    .select({ ...personColumns, since: follows.createdAt })
    .from(follows)
    .innerJoin(users, eq(users.id, follows.followerId))
    .where(
      and(
        eq(follows.targetId, target.targetId),
        canSeePerson(viewerId, users.id),
        olderThan(page, follows.createdAt, users.id),
      ),
    )
    .orderBy(desc(follows.createdAt), desc(users.id))
    .limit(page.limit + 1)
  return pageOf(rows, page, ({ since, id }) => [since, id])
}
