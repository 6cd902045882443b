import { randomUUID } from 'node:crypto'
import type { Context } from '../../src/context'
import { only } from '../../src/db/rows'
import { savePlaces, type PlaceToSave } from '../../src/services/places/store'

export async function addPlace(ctx: Context, place: Partial<PlaceToSave> = {}) {
  const row = {
    id: `test:${randomUUID()}`,
    kind: 'park' as const,
    name: 'Elm Street Dog Run',
    city: 'New York',
    state: 'NY',
    lat: 0,
    lng: 0,
    ...place,
  }
  return only(await savePlaces(ctx, [row]))
}
