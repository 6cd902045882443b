import { z } from 'zod'
import {
  byId,
  clientId,
  id,
  latitude,
  listOf,
  longitude,
  pageQuery,
  queryNumber,
  requiredText,
  sentTime,
  text,
  time,
} from '../contract/fields'
import type { RouteTable } from '../contract/route'
import { uploadUrl } from '../media'
import { person } from '../people'
import { MAX_LOST_PHOTOS } from './rules'

export const lostReportType = z.enum(['lost', 'found'], 'Choose lost or found')
export const lostReportState = z.enum(['open', 'reunited', 'closed'])

/** The form holds files from the device where the route takes their URLs. */
export const lostPhotos = <Photo extends z.ZodType>(photo: Photo) =>
  z
    .array(photo)
    .min(1, 'Add at least one photo')
    .max(MAX_LOST_PHOTOS, `Add at most ${MAX_LOST_PHOTOS} photos`)

export const lostReportInput = z.object({
  type: lostReportType,
  dogName: text(40).nullish(),
  breed: requiredText(60, 'Enter a breed, or "Not sure"'),
  description: requiredText(2000, 'Say what the dog looks like'),
  photos: lostPhotos(uploadUrl),
  lastSeenLat: latitude,
  lastSeenLng: longitude,
  lastSeenAt: sentTime,
})

export const lostReportChange = lostReportInput
  .omit({ type: true })
  .extend({ state: lostReportState })
  .partial()
  .refine((change) => (change.lastSeenLat === undefined) === (change.lastSeenLng === undefined), {
    path: ['lastSeenLat'],
    error: 'Send lastSeenLat and lastSeenLng together',
  })

export const lostReport = z.object({
  id,
  posterId: id,
  poster: person,
  type: lostReportType,
  dogName: z.string().nullable(),
  breed: z.string(),
  description: z.string(),
  photos: z.array(z.string()),
  lastSeenLat: z.number(),
  lastSeenLng: z.number(),
  lastSeenAt: time,
  state: lostReportState,
  createdAt: time,
  closesAt: time,
})

export type LostReportType = z.output<typeof lostReportType>
export type LostReportState = z.output<typeof lostReportState>
export type LostReportInput = z.output<typeof lostReportInput>
export type LostReportChange = z.output<typeof lostReportChange>
export type LostReport = z.output<typeof lostReport>

const boardQuery = z
  .object({
    lat: queryNumber(latitude).optional(),
    lng: queryNumber(longitude).optional(),
    type: lostReportType.optional(),
    ...pageQuery(50),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lat'],
    error: 'Send lat and lng together',
  })

export type BoardQuery = z.output<typeof boardQuery>

export const rescueRoutes = {
  addLostReport: {
    method: 'POST',
    path: '/lost-reports',
    summary: 'Reports a lost or found dog. A lost one alerts the homes in range.',
    access: 'user',
    body: lostReportInput.extend({ clientId }),
    answer: lostReport,
  },
  listLostReports: {
    method: 'GET',
    path: '/lost-reports',
    summary: 'Open reports near a position (home, by default), newest first.',
    access: 'user',
    query: boardQuery,
    answer: listOf(lostReport),
  },
  listMyLostReports: {
    method: 'GET',
    path: '/me/lost-reports',
    summary: 'Your own reports in any state, newest first.',
    access: 'user',
    query: z.object(pageQuery(50)),
    answer: listOf(lostReport),
  },
  getLostReport: {
    method: 'GET',
    path: '/lost-reports/:id',
    summary: 'One report.',
    access: 'user',
    params: byId,
    answer: lostReport,
  },
  updateLostReport: {
    method: 'PATCH',
    path: '/lost-reports/:id',
    summary: 'Edits your report or sets its state. Moving the pin alerts the homes newly in range.',
    access: 'user',
    params: byId,
    body: lostReportChange,
    answer: lostReport,
  },
  deleteLostReport: {
    method: 'DELETE',
    path: '/lost-reports/:id',
    summary: 'Deletes your report, with its photos and alerts.',
    access: 'user',
    params: byId,
  },
} as const satisfies RouteTable
