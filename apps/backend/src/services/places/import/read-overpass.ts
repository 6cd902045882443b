import { z } from 'zod'
import type { Position } from '../shapes'
import { cellsOf, type Row } from './table'

const spot = z.object({ lat: z.number(), lon: z.number() })
const path = z.array(spot).optional().catch(undefined)

const element = spot.partial().extend({
  type: z.enum(['node', 'way', 'relation']),
  id: z.int(),
  tags: z.record(z.string(), z.unknown()).optional(),
  center: spot.optional(),
  geometry: path,
  nodes: z.array(z.int()).optional(),
  members: z.array(z.object({ role: z.string().optional(), geometry: path })).optional(),
})

type Element = z.output<typeof element>

const positionOf = ({ lon, lat }: z.output<typeof spot>): Position => [lon, lat]
const isSame = (a?: Position, b?: Position) => a?.[0] === b?.[0] && a?.[1] === b?.[1]
const isRing = (line: Position[]) => line.length > 3 && isSame(line[0], line.at(-1))

/** A relation's edge comes as ways in any order and direction. More than this keeps only a pin. */
const MAX_WAYS_JOINED = 500

function joinEnds(ways: Position[][]): Position[][] {
  const left = [...ways]
  const lines: Position[][] = []
  for (let line = left.pop(); line; line = left.pop()) {
    while (!isRing(line)) {
      const end = line.at(-1)
      const at = left.findIndex((way) => isSame(way[0], end) || isSame(way.at(-1), end))
      const [next] = at < 0 ? [] : left.splice(at, 1)
      if (!next) break
      line = line.concat((isSame(next[0], end) ? next : next.toReversed()).slice(1))
    }
    lines.push(line)
  }
  return lines
}

function waysOf({ geometry, nodes, members = [] }: Element, spots: Map<number, Position>) {
  if (geometry) return [geometry.map(positionOf)]
  if (nodes) return [nodes.map((id) => spots.get(id)).filter((position) => position !== undefined)]
  return members.flatMap((member) =>
    member.role !== 'inner' && member.geometry ? [member.geometry.map(positionOf)] : [],
  )
}

/** Reads what `out center`, `out geom` and `out body; >; out skel` each give. */
function geometryOf(item: Element, spots: Map<number, Position>) {
  const ways = waysOf(item, spots).filter((way) => way.length > 0)
  const rings = ways.length <= MAX_WAYS_JOINED ? joinEnds(ways).filter(isRing) : []
  if (rings.length > 0) return { type: 'MultiPolygon', coordinates: rings.map((ring) => [ring]) }
  const centre = item.center ?? spot.safeParse(item).data
  if (centre) return { type: 'Point', coordinates: positionOf(centre) }
  return ways.length > 0 ? { type: 'MultiLineString', coordinates: ways } : undefined
}

export function overpassRows(given: unknown[]): Row[] {
  const elements = given.map((item) => element.safeParse(item).data)
  const spots = new Map<number, Position>()
  for (const { type, id, lat, lon } of elements.filter((item) => item !== undefined)) {
    if (type === 'node' && lat !== undefined && lon !== undefined) spots.set(id, [lon, lat])
  }
  const corners = new Set(elements.flatMap((item) => item?.nodes ?? []))

  return elements.flatMap((item, at): Row[] => {
    if (!item) {
      return [
        { where: `element ${at + 1}`, cells: new Map(), fault: 'not a node, way or relation' },
      ]
    }
    const { type, id, tags } = item
    if (!tags && type === 'node' && corners.has(id)) return []
    const cells = cellsOf([['@id', id], ['@type', type], ...Object.entries(tags ?? {})])
    return [{ where: `${type} ${id}`, cells, geometry: geometryOf(item, spots) }]
  })
}
