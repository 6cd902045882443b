import { and, arrayContains, between, eq, ne, sql } from 'drizzle-orm'
import { z } from 'zod'
import { id, MAX_SERVICE_RADIUS_KM, type Received, type Routes } from '@romp/shared'
import type { Context } from '../../context'
import { pageOf, readCursor } from '../../db/pages'
import { users, type User } from '../../db/schema/accounts'
import { providerProfiles } from '../../db/schema/providers'
import { invalid } from '../../errors'
import { canSeePerson } from '../visibility/visibility'
import { kmToHome } from './position'
import { providerColumns, withTimeZone } from './profiles'

type Search = Received<Routes['searchProviders']>['query']

/** Wider than any radius plus the grid, so it spares work and decides nothing. */
const BAND_DEGREES = MAX_SERVICE_RADIUS_KM / 100

export async function searchProviders(ctx: Context, viewer: User, search: Search) {
  const { lat = viewer.homeLat, lng = viewer.homeLng, kind, service, maxKm, cursor } = search
  if (lat === null || lng === null) throw invalid('lat', 'Send lat and lng, or set your home')
  const km = kmToHome({ lat, lng })
  const tenths = sql<number>`round(${km} * 10)::int`
  const last = cursor ? readCursor(cursor, z.tuple([z.int32(), id])) : undefined
  const rows = await ctx.db
    .select({ ...providerColumns, tenths })
    .from(providerProfiles)
    .innerJoin(users, eq(users.id, providerProfiles.userId))
    .where(
      and(
        eq(providerProfiles.verification, 'verified'),
        kind && eq(providerProfiles.kind, kind),
        service && arrayContains(providerProfiles.services, [service]),
        between(users.homeLat, lat - BAND_DEGREES, lat + BAND_DEGREES),
        sql`${km} <= least(${providerProfiles.radiusKm}, ${maxKm}::float8)`,
        ne(users.id, viewer.id),
        canSeePerson(viewer.id, users.id),
        last && sql`(${tenths}, ${users.id}) > ${last}`,
      ),
    )
    .orderBy(tenths, users.id)
    .limit(search.limit + 1)
  const nearby = rows.map((row) => ({ ...withTimeZone(row), distanceKm: row.tenths / 10 }))
  return pageOf(nearby, search, (row) => [row.tenths, row.userId])
}
