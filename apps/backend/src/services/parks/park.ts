import timeZoneAt from '@photostructure/tz-lookup'
import { and, eq } from 'drizzle-orm'
import type { Context } from '../../context'
import { places } from '../../db/schema/places'
import { found } from '../../errors'

export type Park = Awaited<ReturnType<typeof requirePark>>

export const isPark = (placeId: string) => and(eq(places.id, placeId), eq(places.kind, 'park'))

export const parkColumns = { id: places.id, name: places.name, lat: places.lat, lng: places.lng }

export async function requirePark(ctx: Context, placeId: string) {
  const park = found(await ctx.db.select(parkColumns).from(places).where(isPark(placeId)), 'park')
  return { ...park, timeZone: timeZoneAt(park.lat, park.lng) }
}
