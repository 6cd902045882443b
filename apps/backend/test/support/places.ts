import { randomUUID } from 'node:crypto'
import type { Context } from '../../src/context'
import { only } from '../../src/db/rows'
import { places } from '../../src/db/schema/places'

export async function addPlace(ctx: Context, place: Partial<typeof places.$inferInsert> = {}) {
  const row = {
    id: `test:${randomUUID()}`,
    kind: 'park' as const,
    name: 'Elm Street Dog Run',
    city: 'New York',
    state: 'NY',
    lat: 0,
    lng: 0,
    cachedAt: ctx.clock.now(),
    ...place,
  }
  return only(await ctx.db.insert(places).values(row).returning())
}
