import { eastOf, toWorld, type LayerRole, type WorldPoint } from '@romp/shared'
import type { FeatureCollection, Geometry, Position } from 'geojson'

/** A line, or a polygon with its holes, in world units: `[x, y, x, y, ...]` for each part. */
export interface Shape {
  parts: Float64Array[]
  west: number
  north: number
  east: number
  south: number
}

export interface Label extends WorldPoint {
  name: string
}

export interface ShapeLayer {
  role: LayerRole
  shapes: Shape[]
  labels: Label[]
}

const worldOf = ([lng = 0, lat = 0]: Position) => toWorld({ lat, lng })

/** A part that crosses 180° runs on past the world's edge, instead of jumping across the map. */
function shapeOf(lines: Position[][]): Shape {
  const box = { west: Infinity, north: Infinity, east: -Infinity, south: -Infinity }
  const parts = lines.map((line) => {
    const part = new Float64Array(line.length * 2)
    let last: number | undefined
    line.map(worldOf).forEach(({ x, y }, index) => {
      last = last === undefined ? x : last + eastOf(x, last)
      part.set([last, y], index * 2)
      box.west = Math.min(box.west, last)
      box.east = Math.max(box.east, last)
      box.north = Math.min(box.north, y)
      box.south = Math.max(box.south, y)
    })
    return part
  })
  return { parts, ...box }
}

function shapesOf(geometry: Geometry | null): Shape[] {
  switch (geometry?.type) {
    case 'LineString':
      return [shapeOf([geometry.coordinates])]
    case 'MultiLineString':
      return geometry.coordinates.map((line) => shapeOf([line]))
    case 'Polygon':
      return [shapeOf(geometry.coordinates)]
    case 'MultiPolygon':
      return geometry.coordinates.map(shapeOf)
    case 'GeometryCollection':
      return geometry.geometries.flatMap(shapesOf)
    default:
      return []
  }
}

const LONGEST_LABEL = 20

/** A census joins neighbourhoods, as in "Murray Hill-Kips Bay", and the map has room for one. */
const firstName = (name: string) => (name.length > LONGEST_LABEL ? name.replace(/-.*/, '') : name)

export function shapeLayerOf(role: LayerRole, { features }: FeatureCollection): ShapeLayer {
  const labels = features.flatMap(({ geometry, properties }) =>
    geometry?.type === 'Point' && typeof properties?.name === 'string'
      ? [{ ...worldOf(geometry.coordinates), name: firstName(properties.name) }]
      : [],
  )
  return { role, labels, shapes: features.flatMap(({ geometry }) => shapesOf(geometry)) }
}
