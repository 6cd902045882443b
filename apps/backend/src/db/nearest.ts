import { sql, type SQLWrapper } from 'drizzle-orm'
import type { Point } from '@romp/shared'

interface Position {
  lat: SQLWrapper
  lng: SQLWrapper
}

/** Give this a GiST index, and `nearestTo` reads only the rows that it returns. */
export const globePoint = ({ lat, lng }: Position | Point) => sql`globe_point(${lat}, ${lng})`

/** For `orderBy`: by true distance, at the poles and across 180° too. */
export const nearestTo = (from: Point, at: Position) =>
  sql`${globePoint(at)} <-> ${globePoint(from)}`
