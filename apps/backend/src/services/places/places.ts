import { eq, inArray } from 'drizzle-orm'
import type { z } from 'zod'
import { ADD_PARK_LIMIT, type parkInput, type Point } from '@romp/shared'
import { transact, type Context } from '../../context'
import { only } from '../../db/rows'
import { places } from '../../db/schema/places'
import { found, Refusal } from '../../errors'
import { spend } from '../limits/limits'
import { digestOf } from './digest'
import { findPlaces } from './search/search'
import { nameKeyOf, wordsOf } from './search/words'
import { outlineHolds } from './shapes'
import { lockPlaces, savePlaces } from './store'
import { loadTowns } from './towns'

type ParkInput = z.output<typeof parkInput>

/** Within this distance, a place of the same kind and name is the same place. */
export const SAME_PLACE_M = 100
/** Within this distance, a new park is the same park whatever it is called. */
const SAME_SPOT_M = 25
const NEIGHBOURS_CHECKED = 20
/** A new park takes its city from a place this near, which is surer than the nearest town. */
const SAME_CITY_M = 3000

const withId = (ctx: Context, id: string) => ctx.db.select().from(places).where(eq(places.id, id))

export const requirePlace = async (ctx: Context, id: string) =>
  found(await withId(ctx, id), 'place')

/** "Tompkins dog run" and "Tompkins Square Park Dog Run" are alike. */
function areAlike(name: string, other: string): boolean {
  const covers = (long: string, short: string) =>
    wordsOf(short).every((word) => wordsOf(long).includes(word))
  return nameKeyOf(name) === nameKeyOf(other) || covers(name, other) || covers(other, name)
}

async function knownPark(ctx: Context, park: ParkInput) {
  const near = await findPlaces(ctx, { from: park, kind: 'park', limit: NEIGHBOURS_CHECKED })
  const outlines = await ctx.db
    .select({ id: places.id, outline: places.outline })
    .from(places)
    .where(
      inArray(
        places.id,
        near.map(({ id }) => id),
      ),
    )
  const around = outlines.find(({ outline }) => outline && outlineHolds(outline, park))
  return near.find(
    ({ id, name, distanceM }) =>
      id === around?.id ||
      (distanceM ?? Infinity) <= (areAlike(name, park.name) ? SAME_PLACE_M : SAME_SPOT_M),
  )
}

async function cityAt(ctx: Context, from: Point) {
  const [place] = await findPlaces(ctx, { from, limit: 1 })
  if (place?.city && (place.distanceM ?? Infinity) <= SAME_CITY_M) {
    return { city: place.city, state: place.state }
  }
  return (await loadTowns()).cityAt(from)
}

export async function addPark(ctx: Context, userId: string, clientId: string, park: ParkInput) {
  const id = `owner:${digestOf(userId, clientId)}`
  const city = await cityAt(ctx, park)
  return transact(ctx, async (ctx) => {
    await lockPlaces(ctx)
    const [repeated] = await withId(ctx, id)
    if (repeated) return repeated
    const known = await knownPark(ctx, park)
    if (known) {
      throw new Refusal('conflict', `${known.name} is already on the map here`, {
        reason: 'duplicate',
        place: { id: known.id, name: known.name },
      })
    }
    await spend(ctx, `addPark:${userId}`, ADD_PARK_LIMIT)
    const added = { addedBy: userId, addedAt: ctx.clock.now() }
    return only(await savePlaces(ctx, [{ ...park, ...city, ...added, id, kind: 'park' }]))
  })
}
