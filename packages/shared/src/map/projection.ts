import type { Point } from '../geo'

/** Web Mercator: the world as a unit square, with (0, 0) at its north-west corner. */
export interface WorldPoint {
  x: number
  y: number
}

/** The latitude at which the square ends. */
const MERCATOR_LIMIT = 85.0511287798

export const clamp = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value))

export function toWorld({ lat, lng }: Point): WorldPoint {
  const radians = (clamp(lat, -MERCATOR_LIMIT, MERCATOR_LIMIT) * Math.PI) / 180
  return { x: (lng + 180) / 360, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) }
}

/** An `x` past either edge comes round the other side. */
export function toPoint({ x, y }: WorldPoint): Point {
  const radians = Math.atan(Math.sinh((0.5 - clamp(y, 0, 1)) * 2 * Math.PI))
  return { lat: (radians * 180) / Math.PI, lng: (x - Math.floor(x)) * 360 - 180 }
}

/** How far east `x` lies of `origin`, by the shorter way round the world. */
export const eastOf = (x: number, origin: number) => x - origin - Math.round(x - origin)
