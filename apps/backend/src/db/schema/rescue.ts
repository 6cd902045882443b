import { sql } from 'drizzle-orm'
import { doublePrecision, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import type { LostReportState, LostReportType } from '@romp/shared'
import { moment, primaryId } from '../columns'
import { userRef } from './accounts'

export const lostReports = pgTable(
  'lost_reports',
  {
    id: primaryId(),
    posterId: userRef(),
    clientId: uuid().notNull(),
    type: text().$type<LostReportType>().notNull(),
    dogName: text(),
    breed: text().notNull(),
    description: text().notNull(),
    photos: text().array().notNull(),
    lastSeenLat: doublePrecision().notNull(),
    lastSeenLng: doublePrecision().notNull(),
    lastSeenAt: moment().notNull(),
    /** What the poster chose. An open report reads as closed from `closesAt`. */
    state: text().$type<LostReportState>().notNull().default('open'),
    createdAt: moment().notNull(),
    closesAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex('lost_reports_client_index').on(table.posterId, table.clientId),
    index('lost_reports_board_index')
      .on(table.lastSeenLat, table.lastSeenLng)
      .where(sql`state = 'open'`),
    index('lost_reports_due_index')
      .on(table.closesAt)
      .where(sql`state = 'open'`),
  ],
)

export type LostReportRow = typeof lostReports.$inferSelect
