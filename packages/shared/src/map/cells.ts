import type { Area, Point } from '../geo'
import { clamp, toWorld } from './projection'

/** At level n, the world is cut into 2^n by 2^n cells. */
export interface Cell {
  x: number
  y: number
}

/** The most cells that one answer is made from, whatever its area. */
export const MAX_CELLS = 640

/** The coarsest level holds the whole world within `MAX_CELLS`. */
const CELL_LEVELS = [20, 18, 16, 14, 12, 10, 8, 6] as const
const COARSEST_LEVEL = 4

export function cellOf(point: Point, level: number): Cell {
  const side = 2 ** level
  const { x, y } = toWorld(point)
  return {
    x: clamp(Math.floor(x * side), 0, side - 1),
    y: clamp(Math.floor(y * side), 0, side - 1),
  }
}

export const cellKey = ({ x, y }: Cell) => `${x},${y}`

/** The columns that an area touches, from west to east, and its first and last rows. */
export function cellsOf({ west, south, east, north }: Area, level: number) {
  const side = 2 ** level
  const first = cellOf({ lat: north, lng: west }, level)
  const last = cellOf({ lat: south, lng: east }, level)
  const across = Math.min(side, last.x - first.x + 1 + (west > east ? side : 0))
  return {
    count: across * (last.y - first.y + 1),
    top: first.y,
    bottom: last.y,
    columns: () => Array.from({ length: across }, (_, step) => (first.x + step) % side),
  }
}

/** The finest level at which an area stays within `MAX_CELLS`. */
export const levelFor = (area: Area): number =>
  CELL_LEVELS.find((level) => cellsOf(area, level).count <= MAX_CELLS) ?? COARSEST_LEVEL
