import { desc, eq, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { AdminAction } from '@romp/shared'
import type { Context } from '../../context'
import { olderThan, pageOf, type PageRequest } from '../../db/pages'
import { users } from '../../db/schema/accounts'
import { adminActions, type AdminDetail } from '../../db/schema/admin-log'
import { personColumns } from '../people/person'

/** Call it in the action's own transaction, so that neither is kept without the other. */
export async function logAdminAction(
  ctx: Context,
  adminId: string,
  action: AdminAction,
  target: { type: string; id: string },
  detail: AdminDetail = {},
): Promise<void> {
  await ctx.db.insert(adminActions).values({
    adminId,
    action,
    targetType: target.type,
    targetId: target.id,
    detail,
    createdAt: ctx.clock.now(),
  })
}

/** Keeps that an admin acted on a purged person, without saying who or why. */
export async function forgetAdminTarget(ctx: Context, userId: string): Promise<void> {
  await ctx.db
    .update(adminActions)
    .set({ targetId: null, detail: {} })
    .where(eq(adminActions.targetId, userId))
}

export async function listAdminActions(ctx: Context, page: PageRequest) {
  const { id, createdAt, targetType, targetId } = adminActions
  const target = alias(users, 'target')
  const rows = await ctx.db
    .select({ entry: adminActions, admin: personColumns, targetName: target.displayName })
    .from(adminActions)
    .leftJoin(users, eq(users.id, adminActions.adminId))
    .leftJoin(
      target,
      eq(target.id, sql`case when ${targetType} = 'user' then ${targetId}::uuid end`),
    )
    .where(olderThan(page, createdAt, id))
    .orderBy(desc(createdAt), desc(id))
    .limit(page.limit + 1)
  const items = rows.map(({ entry, ...people }) => ({ ...entry, ...people }))
  return pageOf(items, page, (item) => [item.createdAt, item.id])
}
