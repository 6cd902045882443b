import { eq } from 'drizzle-orm'
import type { Context } from '../../context'
import { adminActions, type AdminDetail } from '../../db/schema/admin-log'

/** Call it in the action's own transaction, so that neither is kept without the other. */
export async function logAdminAction(
  ctx: Context,
  adminId: string,
  action: string,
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
