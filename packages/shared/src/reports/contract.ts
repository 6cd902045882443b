import { z } from 'zod'
import { id, requiredText, time } from '../contract/fields'
import type { RouteTable } from '../contract/route'
import { HOUR } from '../time'

export const MAX_REPORT_REASON_LENGTH = 1000

export const reportTarget = z.object({
  targetType: z.enum(['user', 'dog', 'post', 'comment', 'story', 'message', 'lost_report']),
  targetId: id,
})

/** `open` until an admin removes the content, suspends its author or dismisses the report. */
export const reportState = z.enum(['open', 'removed', 'suspended', 'dismissed'])

export const reportInput = reportTarget.extend({
  reason: requiredText(MAX_REPORT_REASON_LENGTH, 'Say what is wrong'),
})

export const report = reportTarget.extend({
  id,
  reporterId: id,
  reason: z.string(),
  state: reportState,
  createdAt: time,
})

export type ReportTarget = z.output<typeof reportTarget>
export type ReportState = z.output<typeof reportState>
export type ReportInput = z.output<typeof reportInput>

export const reportRoutes = {
  addReport: {
    method: 'POST',
    path: '/reports',
    summary: 'Reports something you can see. While it is open, repeating it gives the same report.',
    access: 'user',
    limit: { count: 60, windowMs: HOUR },
    body: reportInput,
    answer: report,
  },
} as const satisfies RouteTable
