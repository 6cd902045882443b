import { and, desc, eq, or } from 'drizzle-orm'
import { transact, type Context } from '../../context'
import { olderThan, pageOf, type PageRequest } from '../../db/pages'
import { users } from '../../db/schema/accounts'
import { blocks, follows } from '../../db/schema/people'
import { invalid } from '../../errors'
import { tell } from '../../realtime/tell'
import { isListed, tieChanged } from '../visibility/visibility'
import { personColumns } from './person'

const followsOf = (followerId: string, ownerId: string) =>
  and(eq(follows.followerId, followerId), eq(follows.ownerId, ownerId))

function announce(ctx: Context, userIds: [string, string]): void {
  tieChanged.publish(ctx, { userIds })
  tell(ctx, userIds, { type: 'refresh' })
}

export function block(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw invalid('userId', 'You cannot block yourself')
  return transact(ctx, async (ctx) => {
    const added = await ctx.db
      .insert(blocks)
      .values({ blockerId, blockedId, createdAt: ctx.clock.now() })
      .onConflictDoNothing()
      .returning()
    await ctx.db
      .delete(follows)
      .where(or(followsOf(blockerId, blockedId), followsOf(blockedId, blockerId)))
    if (added.length > 0) announce(ctx, [blockerId, blockedId])
  })
}

export async function unblock(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  const removed = await ctx.db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)))
    .returning()
  if (removed.length > 0) announce(ctx, [blockerId, blockedId])
}

export async function listBlocked(ctx: Context, blockerId: string, page: PageRequest) {
  const rows = await ctx.db
    .select({ ...personColumns, since: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(
      and(
        eq(blocks.blockerId, blockerId),
        isListed(users.id),
        olderThan(page, blocks.createdAt, users.id),
      ),
    )
    .orderBy(desc(blocks.createdAt), desc(users.id))
    .limit(page.limit + 1)
  return pageOf(rows, page, ({ since, id }) => [since, id])
}
