import { polygonArea, polygonContains } from 'd3-polygon'
import polylabel from 'polylabel'
import type { Area, Outline, Point } from '@romp/shared'

export type Position = [lng: number, lat: number]
type Polygon = Position[][]

/** How close to the best spot a pin must be, as a share of its outline's width. */
const PIN_PRECISION = 0.01

/** To about a centimetre. */
export const roundDegrees = (degrees: number) => Math.round(degrees * 1e7) / 1e7 + 0

export function boundsOf(positions: Iterable<Position>): Area {
  const area = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity }
  for (const [lng, lat] of positions) {
    area.west = Math.min(area.west, lng)
    area.east = Math.max(area.east, lng)
    area.south = Math.min(area.south, lat)
    area.north = Math.max(area.north, lat)
  }
  return area
}

export const outlineHolds = (outline: Outline, { lat, lng }: Point) =>
  outline.some(
    ([edge = [], ...holes]) =>
      polygonContains(edge, [lng, lat]) && !holes.some((hole) => polygonContains(hole, [lng, lat])),
  )

const sizeOf = ([edge = []]: Polygon) => Math.abs(polygonArea(edge))

/** The spot deepest inside the largest part. A centroid can fall outside an L or a ring. */
export function pinOf(outline: Outline): Point {
  const largest = outline.reduce((best, part) => (sizeOf(part) > sizeOf(best) ? part : best))
  const { west, south, east, north } = boundsOf(largest.flat())
  const precision = Math.max(east - west, north - south) * PIN_PRECISION
  // A sliver takes many times longer to search, and any point of it will do.
  const isSliver = Math.min(east - west, north - south) < precision / 10
  const [lng = west, lat = south] = isSliver
    ? (largest[0]?.[0] ?? [])
    : polylabel(largest, precision / 10)
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) }
}
