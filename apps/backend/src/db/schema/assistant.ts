import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import type { AssistantMessage, NearbyVet } from '@romp/shared'
import { moment, primaryId } from '../columns'
import { userRef } from './accounts'
import { dogs } from './dogs'

export const assistantMessages = pgTable(
  'assistant_messages',
  {
    id: primaryId(),
    /** A question and its answer share a time, so this orders them. */
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: userRef(),
    dogId: uuid().references(() => dogs.id, { onDelete: 'cascade' }),
    /** On an answer: its question's. */
    clientId: uuid(),
    role: text().$type<AssistantMessage['role']>().notNull(),
    text: text().notNull(),
    source: text().$type<NonNullable<AssistantMessage['source']>>(),
    vets: jsonb().$type<NearbyVet[]>().notNull().default([]),
    createdAt: moment().notNull(),
  },
  (table) => [
    index('assistant_messages_user_index').on(table.userId, table.seq),
    index('assistant_messages_dog_index').on(table.dogId),
    uniqueIndex('assistant_messages_client_index').on(table.userId, table.clientId),
  ],
)

export type AssistantMessageRow = typeof assistantMessages.$inferSelect

/** Apart from the messages, so that clearing a conversation gives no questions back. */
export const assistantUsage = pgTable('assistant_usage', {
  userId: userRef().primaryKey(),
  used: integer().notNull(),
  resetsAt: moment().notNull(),
})
