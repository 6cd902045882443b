import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { moment, primaryId } from '../columns'
import { userRef } from './accounts'

/** Every write to a thread, its members or its messages locks this row first. */
export const threads = pgTable(
  'threads',
  {
    id: primaryId(),
    lowId: userRef(),
    highId: userRef(),
    lastSeq: integer().notNull().default(0),
    version: integer().notNull().default(0),
    createdAt: moment().notNull(),
  },
  (table) => [
    check('threads_pair_check', sql`low_id < high_id`),
    uniqueIndex('threads_pair_index').on(table.lowId, table.highId),
    index('threads_high_index').on(table.highId),
  ],
)

const threadRef = () =>
  uuid()
    .notNull()
    .references(() => threads.id, { onDelete: 'cascade' })

/** A thread from one member's side. It goes with the thread, which goes with either person. */
export const threadMembers = pgTable(
  'thread_members',
  {
    threadId: threadRef(),
    userId: uuid().notNull(),
    peerId: uuid().notNull(),
    readSeq: integer().notNull().default(0),
    unreadCount: integer().notNull().default(0),
    /** Its place in this member's Inbox. Null while only the other has opened it, still empty. */
    listedAt: moment(),
  },
  (table) => [
    primaryKey({ name: 'thread_members_pkey', columns: [table.threadId, table.userId] }),
    index('thread_members_inbox_index').on(table.userId, table.listedAt, table.threadId),
  ],
)

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    threadId: threadRef(),
    senderId: userRef(),
    clientId: uuid().notNull(),
    seq: integer().notNull(),
    version: integer().notNull(),
    body: text(),
    /** Outlives the message's deletion only while a report about it is open. */
    photoUrl: text(),
    flaggedContact: boolean().notNull(),
    createdAt: moment().notNull(),
    editedAt: moment(),
    deletedAt: moment(),
  },
  (table) => [
    uniqueIndex('messages_seq_index').on(table.threadId, table.seq),
    uniqueIndex('messages_client_index').on(table.senderId, table.clientId),
    index('messages_deleted_photo_index')
      .on(table.id)
      .where(sql`deleted_at is not null and photo_url is not null`),
  ],
)

export type MessageRow = typeof messages.$inferSelect
