import { premiumRoutes } from '@romp/shared'
import { getInsights } from '../services/premium/insights'
import {
  cancelSubscription,
  getSubscription,
  restoreSubscription,
  subscribe,
} from '../services/premium/subscriptions'
import {
  addTicket,
  listMyTickets,
  listSupportQueue,
  resolveTicket,
} from '../services/premium/support'
import { implement } from './endpoint'

export const premiumEndpoints = implement(premiumRoutes, {
  getSubscription: (ctx, { user }) => getSubscription(ctx, user.id),
  subscribe: (ctx, { user }) => subscribe(ctx, user.id),
  restoreSubscription: (ctx, { user }) => restoreSubscription(ctx, user.id),
  cancelSubscription: (ctx, { user }) => cancelSubscription(ctx, user.id),
  getInsights: (ctx, { user, params }) => getInsights(ctx, user, params.id),
  addTicket: (ctx, { user, body }) => addTicket(ctx, user.id, body),
  listMyTickets: (ctx, { user, query }) => listMyTickets(ctx, user.id, query),
  listSupportQueue: (ctx, { query }) => listSupportQueue(ctx, query),
  answerTicket: (ctx, { user, params, body }) => resolveTicket(ctx, user.id, params.id, body.reply),
  closeTicket: (ctx, { user, params }) => resolveTicket(ctx, user.id, params.id, null),
})
