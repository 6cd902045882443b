import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import type { NotificationKind, NotificationTarget } from '@romp/shared'
import { moment, primaryId } from '../columns'
import { userRef, users } from './accounts'

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    userId: userRef(),
    /** The person it tells of. A block hides it, and it goes with their account. */
    actorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    kind: text().$type<NotificationKind>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    target: jsonb().$type<NotificationTarget>().notNull(),
    onceKey: text(),
    read: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (table) => [
    index('notifications_user_index').on(table.userId, table.createdAt, table.id),
    index('notifications_actor_index').on(table.actorId),
    uniqueIndex('notifications_once_index').on(table.onceKey, table.userId),
  ],
)
