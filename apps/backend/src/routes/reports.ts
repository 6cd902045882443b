import { reportRoutes } from '@romp/shared'
import { addReport } from '../services/reports/reports'
import { implement } from './endpoint'

export const reportEndpoints = implement(reportRoutes, {
  addReport: (ctx, { user, body }) => addReport(ctx, user.id, body),
})
