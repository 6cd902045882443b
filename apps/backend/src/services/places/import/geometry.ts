import { z } from 'zod'
import type { Outline } from '@romp/shared'
import { roundDegrees, type Position } from '../shapes'
import { numberIn } from './values'

/** Some exporters write coordinates as text. */
const coordinate = z.union([z.number(), z.string().transform(numberIn).pipe(z.number())])
const position = z
  .tuple([coordinate, coordinate], z.unknown())
  .transform(([lng, lat]): Position => [roundDegrees(lng), roundDegrees(lat)])
const line = z.array(position)
const polygon = z.array(line)

const simple = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: position }),
  z.object({ type: z.enum(['MultiPoint', 'LineString']), coordinates: line }),
  z.object({ type: z.literal('MultiLineString'), coordinates: polygon }),
  z.object({ type: z.literal('Polygon'), coordinates: polygon }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygon) }),
])

export const geometry = z.discriminatedUnion('type', [
  simple,
  z.object({ type: z.literal('GeometryCollection'), geometries: z.array(simple) }),
])

export type Geometry = z.output<typeof geometry>

export function positionsIn(shape: Geometry): Position[] {
  switch (shape.type) {
    case 'Point':
      return [shape.coordinates]
    case 'MultiPoint':
    case 'LineString':
      return shape.coordinates
    case 'MultiLineString':
    case 'Polygon':
      return shape.coordinates.flat()
    case 'MultiPolygon':
      return shape.coordinates.flat(2)
    case 'GeometryCollection':
      return shape.geometries.flatMap(positionsIn)
  }
}

const isRing = (ring: Position[] = []) => ring.length >= 3

/** Empty when the shape encloses nothing. */
export function outlineIn(shape: Geometry): Outline {
  if (shape.type === 'GeometryCollection') return shape.geometries.flatMap(outlineIn)
  if (shape.type !== 'Polygon' && shape.type !== 'MultiPolygon') return []
  const polygons = shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates
  return polygons.filter(([edge]) => isRing(edge)).map((rings) => rings.filter(isRing))
}

export const isOnEarth = ([lng, lat]: Position) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90
