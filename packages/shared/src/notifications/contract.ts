import { z } from 'zod'
import { id, listOf, pageQuery, time } from '../contract/fields'
import type { RouteTable } from '../contract/route'

export const notificationKind = z.enum([
  'lost_dog',
  'message',
  'booking',
  'park_quiet',
  'friend_arrived',
  'support',
])

export type NotificationKind = z.output<typeof notificationKind>

export const NOTIFICATION_LABEL: Record<NotificationKind, string> = {
  lost_dog: 'Lost dogs near home',
  message: 'Messages',
  booking: 'Bookings',
  park_quiet: 'A park has gone quiet',
  friend_arrived: 'A friend arrived at a park',
  support: 'Replies from support',
}

/** What a notification opens. It has at most one of these. */
export const notificationTarget = z
  .object({ reportId: id, threadId: id, bookingId: id, placeId: z.string(), ticketId: id })
  .partial()

export const notification = notificationTarget.extend({
  id,
  kind: notificationKind,
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  createdAt: time,
})

export type NotificationTarget = z.output<typeof notificationTarget>
export type Notification = z.output<typeof notification>

export const notificationRoutes = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'Your stored notifications, newest first.',
    access: 'user',
    query: z.object(pageQuery(30)),
    answer: listOf(notification).extend({ unreadCount: z.int() }),
  },
  readNotifications: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Marks notifications as read.',
    access: 'user',
    body: z.object({ ids: z.array(id).max(200) }),
  },
} as const satisfies RouteTable

export const notificationEvents = [
  z
    .object({ type: z.literal('notification'), notification })
    .describe('Something to show as a banner.'),
] as const
