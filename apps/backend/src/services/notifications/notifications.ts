import { and, desc, eq, inArray, isNull, or, sql } from 'drizzle-orm'
import type { NotificationKind, NotificationTarget } from '@romp/shared'
import type { Context } from '../../context'
import { olderThan, pageOf, type PageRequest } from '../../db/pages'
import { users } from '../../db/schema/accounts'
import { notifications } from '../../db/schema/notifications'
import { tell } from '../../realtime/tell'
import { canSeePerson, isListed } from '../visibility/visibility'

export interface Notice {
  kind: NotificationKind
  title: string
  body: string
  target: NotificationTarget
  /** The person it tells of. Nobody who cannot see them gets it. */
  actorId?: string
  /** Each person gets at most one notification with this key. */
  onceKey?: string
}

/** Stores a notification for each person who has not muted its kind, and pushes it to their sockets. */
export async function notify(ctx: Context, userIds: string[], notice: Notice): Promise<void> {
  if (userIds.length === 0) return
  const { kind, title, body, target, actorId = null, onceKey = null } = notice
  const createdAt = ctx.clock.now()
  const { rows } = await ctx.db.execute<{ id: string; user_id: string }>(sql`
    insert into ${notifications} (user_id, actor_id, kind, title, body, target, once_key, created_at)
    select ${users.id}, ${actorId}::uuid, ${kind}, ${title}, ${body}, ${JSON.stringify(target)}::jsonb,
      ${onceKey}, ${createdAt}::timestamptz
    from ${users}
    where ${users.id} = any(${sql.param(userIds)}::uuid[]) and ${kind} <> all(${users.mutedKinds})
      and ${actorId ? canSeePerson(actorId, users.id) : isListed(users.id)}
    on conflict do nothing
    returning id, user_id`)
  for (const { id, user_id: userId } of rows) {
    const notification = { ...target, id, kind, title, body, createdAt, read: false }
    tell(ctx, [userId], { type: 'notification', notification })
  }
}

/** Takes back what should no longer be known, such as the alert for a deleted report. */
export async function withdraw(ctx: Context, onceKey: string): Promise<void> {
  await ctx.db.delete(notifications).where(eq(notifications.onceKey, onceKey))
}

export async function listNotifications(ctx: Context, userId: string, page: PageRequest) {
  const shown = and(
    eq(notifications.userId, userId),
    or(isNull(notifications.actorId), canSeePerson(userId, notifications.actorId)),
  )
  const rows = await ctx.db
    .select()
    .from(notifications)
    .where(and(shown, olderThan(page, notifications.createdAt, notifications.id)))
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(page.limit + 1)
  const flat = rows.map((row) => ({ ...row, ...row.target }))
  return {
    ...pageOf(flat, page, ({ createdAt, id }) => [createdAt, id]),
    unreadCount: await ctx.db.$count(notifications, and(shown, eq(notifications.read, false))),
  }
}

export async function markRead(ctx: Context, userId: string, ids: string[]): Promise<void> {
  await ctx.db
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.userId, userId), inArray(notifications.id, ids)))
}
