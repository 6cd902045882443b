import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { moment, primaryId } from '../columns'
import { users } from './accounts'

export type AdminDetail = Record<string, string | number | boolean | null>

export const adminActions = pgTable(
  'admin_actions',
  {
    id: primaryId(),
    adminId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Such as `provider.verify`. */
    action: text().notNull(),
    targetType: text().notNull(),
    /** Null once the person it named has been purged. */
    targetId: text(),
    detail: jsonb().$type<AdminDetail>().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index('admin_actions_time_index').on(table.createdAt, table.id),
    index('admin_actions_admin_index').on(table.adminId),
    index('admin_actions_target_index').on(table.targetId),
  ],
)
