import { sql } from 'drizzle-orm'
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import type { MediaType } from '@romp/shared'
import { moment, primaryId } from '../columns'
import { users } from './accounts'

/** A row is written before its files and removed after them, so a crash strands no file. */
export const uploads = pgTable(
  'uploads',
  {
    id: primaryId(),
    /** Does not cascade: the row must outlive its owner until the files are gone. */
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    type: text().$type<MediaType>().notNull(),
    state: text().$type<'unattached' | 'public' | 'private' | 'released'>().notNull(),
    bytes: integer().notNull(),
    durationS: integer(),
    width: integer().notNull(),
    height: integer().notNull(),
    hasThumb: boolean().notNull(),
    /** Null while it is attached. */
    deleteAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index('uploads_owner_index').on(table.ownerId, table.state),
    index('uploads_delete_index')
      .on(table.deleteAt)
      .where(sql`${table.deleteAt} is not null`),
  ],
)

export type UploadRow = typeof uploads.$inferSelect

/** Keys that every node must share. The first node to start makes each. */
export const signingKeys = pgTable('signing_keys', {
  name: text().primaryKey(),
  secret: text().notNull(),
})
