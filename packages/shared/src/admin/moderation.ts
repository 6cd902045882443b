import { z } from 'zod'
import { byId, id, time } from '../contract/fields'
import type { RouteTable } from '../contract/route'
import { person } from '../people'
import { byPlaceId, place } from '../places'
import { reportState, reportTarget } from '../reports'
import { managedAccount } from './accounts'
import { queueOf } from './queue'

const queuedReport = reportTarget.extend({
  id,
  reporter: person,
  author: managedAccount,
  reason: z.string(),
  /** The content as it stood when it was reported. */
  excerpt: z.string(),
  /** Signed URLs: all its photos and videos while it exists, else the one kept with the report. */
  files: z.array(z.string()),
  state: reportState,
  createdAt: time,
  resolvedAt: time.nullable(),
})

/** With neither, the report is dismissed. */
const reportVerdict = z.object({
  remove: z.boolean().default(false),
  suspend: z.boolean().default(false),
})

const addedParkStatus = z.enum(['new', 'kept'])

const addedPark = place.extend({
  /** Null once that account has been purged. */
  addedBy: person.nullable(),
  addedAt: time,
  checkInCount: z.int(),
})

export type QueuedReport = z.output<typeof queuedReport>
export type ReportVerdict = z.output<typeof reportVerdict>
export type AddedParkStatus = z.output<typeof addedParkStatus>
export type AddedPark = z.output<typeof addedPark>

export const moderationRoutes = {
  listReports: {
    method: 'GET',
    path: '/admin/reports',
    summary: 'Reports in one state, newest first, with what was reported.',
    access: 'admin',
    ...queueOf(reportState, queuedReport),
  },
  resolveReport: {
    method: 'POST',
    path: '/admin/reports/:id/resolve',
    summary:
      'Removes the content, suspends its author, or both, which settles every open report of it. With neither, dismisses this report.',
    access: 'admin',
    params: byId,
    body: reportVerdict,
  },
  listAddedParks: {
    method: 'GET',
    path: '/admin/parks',
    summary: 'Parks that owners added, newest first.',
    access: 'admin',
    ...queueOf(addedParkStatus, addedPark),
  },
  keepAddedPark: {
    method: 'POST',
    path: '/admin/parks/:id/keep',
    summary: 'Marks a park that an owner added as checked.',
    access: 'admin',
    params: byPlaceId,
  },
  removeAddedPark: {
    method: 'DELETE',
    path: '/admin/parks/:id',
    summary:
      'Deletes a park that an owner added, with its check-ins. Posts stay, without the park.',
    access: 'admin',
    params: byPlaceId,
  },
} as const satisfies RouteTable
