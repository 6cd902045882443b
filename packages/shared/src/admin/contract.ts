import { z } from 'zod'
import { id, listOf, pageQuery, time } from '../contract/fields'
import type { RouteTable } from '../contract/route'
import { person } from '../people'
import { accountAdminRoutes } from './accounts'
import { claimRoutes } from './claims'
import { moderationRoutes } from './moderation'
import { importRoutes } from './place-import'

/** Everything that an admin can do, and how the log says it. */
export const ADMIN_ACTION_LABEL = {
  'provider.verify': 'Verified a provider',
  'provider.reject': 'Turned down a provider',
  'dispute.resolve': 'Settled a dispute',
  'report.dismiss': 'Dismissed a report',
  'content.remove': 'Removed reported content',
  'account.suspend': 'Suspended an account',
  'account.reinstate': 'Lifted a suspension',
  'account.reset_link': 'Made a password reset link',
  'claim.approve': 'Approved a listing claim',
  'claim.reject': 'Turned down a listing claim',
  'park.keep': 'Kept an added park',
  'park.remove': 'Removed an added park',
  'places.import': 'Imported places',
  'support.reply': 'Answered a support request',
  'support.close': 'Closed a support request',
}

export type AdminAction = keyof typeof ADMIN_ACTION_LABEL

const loggedAction = z.object({
  id,
  /** Null once that admin's account has been purged. */
  admin: person.nullable(),
  action: z.string(),
  targetType: z.string(),
  targetId: z.string().nullable(),
  /** The current name of a target that is a person. */
  targetName: z.string().nullable(),
  detail: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
  createdAt: time,
})

const queueName = z.enum(['providers', 'reports', 'disputes', 'claims', 'parks', 'support'])

export type QueueName = z.output<typeof queueName>

export const adminRoutes = {
  ...moderationRoutes,
  ...accountAdminRoutes,
  ...claimRoutes,
  ...importRoutes,
  countWaiting: {
    method: 'GET',
    path: '/admin/queues',
    summary: 'How many things wait for an admin in each queue.',
    access: 'admin',
    answer: z.record(queueName, z.int()),
  },
  listAdminActions: {
    method: 'GET',
    path: '/admin/log',
    summary: 'What admins have done, newest first.',
    access: 'admin',
    query: z.object(pageQuery(50)),
    answer: listOf(loggedAction),
  },
} as const satisfies RouteTable
