import { sql } from 'drizzle-orm'
import { EARTH_RADIUS_M, type Point } from '@romp/shared'
import { users } from '../../db/schema/accounts'

/** About 1.1 km of latitude. */
const GRID_DEGREES = sql.raw('0.01')

const lat = sql<number | null>`(round(${users.homeLat} / ${GRID_DEGREES}) * ${GRID_DEGREES})`
// A degree of longitude shrinks toward the poles, so the step grows to keep the cell square.
const lngStep = sql`(${GRID_DEGREES} / greatest(cosd(${lat}), 0.01))`
const lng = sql<number | null>`(case when ${users.homeLng} is not null
  then least(180, greatest(-180, round(${users.homeLng} / ${lngStep}) * ${lngStep})) end)`

/** All that a search may know of a provider's home, so that no run of searches can find the door. */
export const snappedHome = { lat, lng }

export const kmToHome = (from: Point) =>
  sql<number>`(earth_distance(ll_to_earth(${lat}, ${lng}), ll_to_earth(${from.lat}, ${from.lng}))
    / earth() * ${EARTH_RADIUS_M / 1000})`
