import { and, between, gte, lte, or, type Column } from 'drizzle-orm'
import type { Area } from '@romp/shared'

/** The database's form of `areaHolds`. */
export function withinArea({ west, south, east, north }: Area, at: { lat: Column; lng: Column }) {
  return and(
    between(at.lat, south, north),
    west <= east ? between(at.lng, west, east) : or(gte(at.lng, west), lte(at.lng, east)),
  )
}
