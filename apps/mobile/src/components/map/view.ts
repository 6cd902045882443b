import {
  clamp,
  eastOf,
  toPoint,
  toWorld,
  type Area,
  type Point,
  type WorldPoint,
} from '@romp/shared'

/** The world's width at zoom 0, in points. Google's maps and Leaflet agree on it. */
export const TILE_SIZE = 256

export const MIN_ZOOM = 2
export const MAX_ZOOM = 18

/** What a map is centred on, and how closely. */
export interface Pose extends WorldPoint {
  zoom: number
}

export interface Size {
  width: number
  height: number
}

export interface MapView extends Pose, Size {}

export const worldSize = (zoom: number) => TILE_SIZE * 2 ** zoom

export const poseAt = (point: Point, zoom: number): Pose => ({ ...toWorld(point), zoom })

export function toScreen(view: MapView, { x, y }: WorldPoint) {
  const size = worldSize(view.zoom)
  return {
    left: eastOf(x, view.x) * size + view.width / 2,
    top: (y - view.y) * size + view.height / 2,
  }
}

export function inView(view: MapView, at: WorldPoint, margin = 0): boolean {
  const { left, top } = toScreen(view, at)
  return (
    left >= -margin && left <= view.width + margin && top >= -margin && top <= view.height + margin
  )
}

/** Keeps an area's edges off the grid's lines, where rounding could add a row of cells. */
const HAIR = 1e-9

/** The view and a margin, rounded out to a grid, so that a small pan asks for nothing new. */
export function areaAround(view: MapView): Area {
  const step = 2 ** -(Math.floor(view.zoom) + 1)
  const reach = (points: number) => (points / 2 + TILE_SIZE / 4) / worldSize(view.zoom)
  const from = (edge: number) => Math.floor(edge / step) * step + HAIR
  const to = (edge: number) => Math.ceil(edge / step) * step - HAIR
  const first = { x: from(view.x - reach(view.width)), y: from(view.y - reach(view.height)) }
  const last = { x: to(view.x + reach(view.width)), y: to(view.y + reach(view.height)) }
  const { lat: north, lng: west } = toPoint(first)
  const { lat: south, lng: east } = toPoint(last)
  return last.x - first.x >= 1
    ? { west: -180, south, east: 180, north }
    : { west, south, east, north }
}

/** The closest pose, up to `closest`, that shows every point in a box of this size. */
export function poseToFit(points: WorldPoint[], box: Size, closest = MAX_ZOOM): Pose {
  const origin = points[0]?.x ?? 0
  const xs = points.map(({ x }) => eastOf(x, origin))
  const ys = points.map(({ y }) => y)
  const [west, east] = [Math.min(...xs), Math.max(...xs)]
  const [north, south] = [Math.min(...ys), Math.max(...ys)]
  const room = (length: number, span: number) => Math.max(1, length) / (span * TILE_SIZE)
  const zoom = Math.log2(Math.min(room(box.width, east - west), room(box.height, south - north)))
  return {
    x: origin + (west + east) / 2,
    y: (north + south) / 2,
    zoom: clamp(zoom, MIN_ZOOM, closest),
  }
}
