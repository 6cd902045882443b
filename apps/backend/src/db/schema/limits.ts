import { integer, pgTable, text } from 'drizzle-orm/pg-core'
import { moment } from '../columns'

export const rateCounters = pgTable('rate_counters', {
  key: text().primaryKey(),
  used: integer().notNull(),
  resetsAt: moment().notNull(),
})
