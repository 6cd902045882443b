import { notificationRoutes } from '@romp/shared'
import { listNotifications, markRead } from '../services/notifications/notifications'
import { implement } from './endpoint'

export const notificationEndpoints = implement(notificationRoutes, {
  listNotifications: (ctx, { user, query }) => listNotifications(ctx, user.id, query),
  readNotifications: (ctx, { user, body }) => markRead(ctx, user.id, body.ids),
})
