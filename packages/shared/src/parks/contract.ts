import { z } from 'zod'
import { byId, clientId, id, listOf, pageQuery, queryNumber, sentTime } from '../contract/fields'
import type { RouteTable } from '../contract/route'
import { MAX_DOGS } from '../dogs'
import { areaQuery, isUpright, UPRIGHT_MESSAGE } from '../geo'
import { audience } from '../people'
import { byPlaceId, placeId, placeSummary } from '../places'
import { HOUR, MINUTE } from '../time'
import { checkIn, heat, parkPreferences, pastVisit, roster, usualWeek } from './schemas'

export const MAX_SAVED_PARKS = 200

/** Shared by `GET /places/:id/roster` and `watch`, so that nobody can sweep a city for one dog. */
export const ROSTER_READ_LIMIT = { count: 300, windowMs: 10 * MINUTE }

export const CHECK_IN_LIMIT = { count: 120, windowMs: HOUR }

export const checkInInput = z.object({
  clientId,
  placeId,
  dogIds: z.array(id).min(1, 'Choose a dog').max(MAX_DOGS),
  /** Without one, the remembered audience is used. */
  audience: audience.optional(),
  /** For a write that waited offline: when it was made, on the server's clock. */
  madeAt: sentTime.optional(),
})

export const parkRoutes = {
  getHeat: {
    method: 'GET',
    path: '/heat',
    summary: 'Counts for the parks in an area that have check-ins or just had some, busiest first.',
    access: 'user',
    query: z.object(areaQuery).refine(isUpright, UPRIGHT_MESSAGE),
    answer: listOf(heat).extend({ complete: z.boolean() }),
  },
  getUsualHeat: {
    method: 'GET',
    path: '/heat/usual',
    summary: "Typical dogs in each hour of a weekday (0 is Sunday), in each park's own time zone.",
    access: 'user',
    query: z
      .object({ ...areaQuery, weekday: queryNumber(z.int().min(0).max(6)) })
      .refine(isUpright, UPRIGHT_MESSAGE),
    answer: listOf(
      z.object({ placeId, lat: z.number(), lng: z.number(), hours: z.array(z.number()) }),
    ),
  },
  getRoster: {
    method: 'GET',
    path: '/places/:id/roster',
    summary: 'Who is at a park now.',
    access: 'user',
    params: byPlaceId,
    answer: roster,
  },
  listPastVisits: {
    method: 'GET',
    path: '/places/:id/visits',
    summary: 'Dogs that visited in the last 14 days, latest day first.',
    access: 'user',
    limit: ROSTER_READ_LIMIT,
    params: byPlaceId,
    query: z.object(pageQuery(10)),
    answer: listOf(pastVisit),
  },
  getUsualWeek: {
    method: 'GET',
    path: '/places/:id/usual',
    summary: 'How busy a park usually is.',
    access: 'user',
    params: byPlaceId,
    answer: usualWeek,
  },
  checkIn: {
    method: 'POST',
    path: '/check-ins',
    summary: 'Checks dogs in for 90 minutes. It ends their last check-in, at this park or another.',
    access: 'user',
    body: checkInInput,
    answer: listOf(checkIn),
  },
  listMyCheckIns: {
    method: 'GET',
    path: '/check-ins',
    summary: 'Your active check-ins.',
    access: 'user',
    answer: listOf(checkIn),
  },
  changeAudience: {
    method: 'PATCH',
    path: '/check-ins/:id',
    summary: 'Changes who may see a visit, and remembers the choice.',
    access: 'user',
    limit: CHECK_IN_LIMIT,
    params: byId,
    body: z.object({ audience }),
    answer: checkIn,
  },
  leave: {
    method: 'DELETE',
    path: '/check-ins/:id',
    summary: "Leaves. A check-in's `clientId` in place of its id ends all that it started.",
    access: 'user',
    params: byId,
  },
  listSavedParks: {
    method: 'GET',
    path: '/me/parks',
    summary: 'Your favourite parks, and those with an alert on.',
    access: 'user',
    answer: listOf(
      parkPreferences.extend({ place: placeSummary.extend({ lat: z.number(), lng: z.number() }) }),
    ),
  },
  savePark: {
    method: 'PATCH',
    path: '/me/parks/:id',
    summary: 'Makes a park a favourite, or turns its alerts on or off.',
    access: 'user',
    params: byPlaceId,
    body: parkPreferences.partial(),
    answer: parkPreferences,
  },
} as const satisfies RouteTable
