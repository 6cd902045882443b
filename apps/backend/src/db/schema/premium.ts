import { sql } from 'drizzle-orm'
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import type { TicketState } from '@romp/shared'
import { moment, primaryId } from '../columns'
import { userRef } from './accounts'

export const subscriptions = pgTable(
  'subscriptions',
  {
    userId: userRef().primaryKey(),
    /** The start of the latest unbroken run of periods. */
    startedAt: moment().notNull(),
    periodEnd: moment().notNull(),
    renews: boolean().notNull(),
    founderNo: integer(),
  },
  (table) => [
    index('subscriptions_due_index')
      .on(table.periodEnd)
      .where(sql`renews`),
  ],
)

export type SubscriptionRow = typeof subscriptions.$inferSelect

/**
 * One row. A sequence would skip a number whenever a transaction rolled back, and the highest
 * number in use would be given out again after its holder was purged.
 */
export const founderCounter = pgTable('founder_counter', {
  single: boolean().primaryKey().default(true),
  issued: integer().notNull(),
})

export const tickets = pgTable(
  'support_tickets',
  {
    id: primaryId(),
    userId: userRef(),
    clientId: uuid().notNull(),
    subject: text().notNull(),
    message: text().notNull(),
    priority: boolean().notNull(),
    state: text().$type<TicketState>().notNull().default('open'),
    reply: text(),
    createdAt: moment().notNull(),
    resolvedAt: moment(),
  },
  (table) => [
    uniqueIndex('support_tickets_client_index').on(table.userId, table.clientId),
    index('support_tickets_state_index').on(table.state, table.createdAt, table.id),
  ],
)
