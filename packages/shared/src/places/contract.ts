import { z } from 'zod'
import type { RouteTable } from '../contract/route'

/** A place's source, a colon, and the source's own id for it. */
export const placeId = z.string().regex(/^[\w.:~-]{1,200}$/, 'This is not a place id')
export const byPlaceId = z.object({ id: placeId })

export const placeKind = z.enum(['park', 'vet', 'shop'])

/** Enough to name a place and lead to it. */
export const placeSummary = z.object({ id: placeId, name: z.string() })

export type PlaceKind = z.output<typeof placeKind>

export const placeRoutes = {} as const satisfies RouteTable
