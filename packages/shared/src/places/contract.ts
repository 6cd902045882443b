import { z } from 'zod'
import {
  clientId,
  latitude,
  listOf,
  longitude,
  MAX_PAGE_SIZE,
  queryFlag,
  queryNumber,
  requiredText,
  text,
} from '../contract/fields'
import type { RouteTable } from '../contract/route'
import { DAY } from '../time'
import { basemap, byPlaceId, city, listedPlace, placeDetail, placeKind } from './schemas'

export const MAX_SEARCH_LENGTH = 200

/** Only parks that were really added count. */
export const ADD_PARK_LIMIT = { count: 10, windowMs: DAY }

export const parkInput = z.object({
  name: requiredText(80, "Enter the park's name").regex(/[\p{L}\p{N}]/u, "Enter the park's name"),
  lat: latitude,
  lng: longitude,
  fenced: z.boolean().nullish(),
  water: z.boolean().nullish(),
})

const searchQuery = (size: number) => ({
  q: text(MAX_SEARCH_LENGTH).optional(),
  lat: queryNumber(latitude).optional(),
  lng: queryNumber(longitude).optional(),
  limit: queryNumber(z.int().min(1).max(MAX_PAGE_SIZE)).default(size),
})

const hasWholePosition = ({ lat, lng }: { lat?: number; lng?: number }) =>
  (lat === undefined) === (lng === undefined)
const HALF_POSITION = { path: ['lat'], error: 'Send lat and lng together' }

export const placeRoutes = {
  listPlaces: {
    method: 'GET',
    path: '/places',
    summary:
      'Places nearest first (to home, by default). `q` searches name, address, city and state.',
    access: 'user',
    query: z
      .object({
        ...searchQuery(20),
        kind: placeKind.optional(),
        fenced: queryFlag.optional(),
        water: queryFlag.optional(),
      })
      .refine(hasWholePosition, HALF_POSITION),
    answer: listOf(listedPlace),
  },
  getPlace: {
    method: 'GET',
    path: '/places/:id',
    summary: 'A place, with its outline.',
    access: 'user',
    params: byPlaceId,
    answer: placeDetail,
  },
  addPark: {
    method: 'POST',
    path: '/places',
    summary: 'Adds a missing park. A duplicate is refused, with the known park in `context.place`.',
    access: 'user',
    body: parkInput.extend({ clientId }),
    answer: placeDetail,
  },
  listCities: {
    method: 'GET',
    path: '/cities',
    summary:
      'Towns whose name starts with `q`, largest first, or else those nearest to a position.',
    access: 'user',
    query: z.object(searchQuery(10)).refine(hasWholePosition, HALF_POSITION),
    answer: listOf(city),
  },
  getBasemap: {
    method: 'GET',
    path: '/basemap',
    summary: 'The layers that the web map draws under its pins.',
    access: 'public',
    answer: basemap,
  },
} as const satisfies RouteTable
