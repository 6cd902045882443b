import { rescueRoutes } from '@romp/shared'
import { getLostReport, listLostReports, listMyLostReports } from '../services/rescue/board'
import { addLostReport, deleteLostReport, updateLostReport } from '../services/rescue/reports'
import { implement } from './endpoint'

export const rescueEndpoints = implement(rescueRoutes, {
  addLostReport: (ctx, { user, body }) => addLostReport(ctx, user.id, body),
  listLostReports: (ctx, { user, query }) => listLostReports(ctx, user, query),
  listMyLostReports: (ctx, { user, query }) => listMyLostReports(ctx, user.id, query),
  getLostReport: (ctx, { user, params }) => getLostReport(ctx, user.id, params.id),
  updateLostReport: (ctx, { user, params, body }) =>
    updateLostReport(ctx, user.id, params.id, body),
  deleteLostReport: (ctx, { user, params }) => deleteLostReport(ctx, user.id, params.id),
})
