import { z } from 'zod'
import { latitude, longitude, queryNumber } from '../contract/fields'

export const point = z.object({ lat: latitude, lng: longitude })
export type Point = z.output<typeof point>

/** A box of the map. `west` is greater than `east` when it crosses 180° longitude. */
export const area = z.object({ west: longitude, south: latitude, east: longitude, north: latitude })
export type Area = z.output<typeof area>

/** Spread into the query of a route that takes an area. */
export const areaQuery = {
  west: queryNumber(longitude),
  south: queryNumber(latitude),
  east: queryNumber(longitude),
  north: queryNumber(latitude),
}

export const isUpright = ({ south, north }: Area) => south <= north
export const UPRIGHT_MESSAGE = '`south` must not be greater than `north`'

export function areaHolds({ west, south, east, north }: Area, { lat, lng }: Point): boolean {
  if (lat < south || lat > north) return false
  return west <= east ? lng >= west && lng <= east : lng >= west || lng <= east
}

/** The mean radius, which the database's distances use too. */
export const EARTH_RADIUS_M = 6_371_008.8

const radians = (degrees: number) => (degrees * Math.PI) / 180

/** Great-circle distance. */
export function metresBetween(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)))
}
