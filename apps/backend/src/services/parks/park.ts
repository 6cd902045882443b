import timeZoneAt from '@photostructure/tz-lookup'
import { and, eq, type SQL } from 'drizzle-orm'
import type { Context } from '../../context'
import { prepared, type Slot } from '../../db/prepared'
import { places } from '../../db/schema/places'
import { found } from '../../errors'

export type Park = Awaited<ReturnType<typeof requirePark>>

export const isPark = (placeId: string | SQL) =>
  and(eq(places.id, placeId), eq(places.kind, 'park'))

export const parkColumns = { id: places.id, name: places.name, lat: places.lat, lng: places.lng }

const parksById = prepared((db, slot: Slot<{ placeId: string }>) =>
  db
    .select(parkColumns)
    .from(places)
    .where(isPark(slot('placeId'))),
)

export async function requirePark(ctx: Context, placeId: string) {
  const park = found(await parksById(ctx, { placeId }), 'park')
  return { ...park, timeZone: timeZoneAt(park.lat, park.lng) }
}
