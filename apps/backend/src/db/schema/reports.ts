import { sql } from 'drizzle-orm'
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import type { ReportState, ReportTarget } from '@romp/shared'
import { moment, primaryId } from '../columns'
import { userRef } from './accounts'

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    reporterId: userRef(),
    targetType: text().$type<ReportTarget['targetType']>().notNull(),
    targetId: uuid().notNull(),
    /** The reported person, or whoever made the reported thing. */
    authorId: userRef(),
    reason: text().notNull(),
    /** What the reporter saw, so that editing or deleting it does not escape the report. */
    excerpt: text().notNull(),
    photoUrl: text(),
    state: text().$type<ReportState>().notNull().default('open'),
    createdAt: moment().notNull(),
    resolvedAt: moment(),
  },
  (table) => [
    uniqueIndex('reports_open_index')
      .on(table.targetId, table.reporterId)
      .where(sql`state = 'open'`),
    index('reports_state_index').on(table.state, table.createdAt, table.id),
    index('reports_reporter_index').on(table.reporterId),
    index('reports_author_index').on(table.authorId),
  ],
)
