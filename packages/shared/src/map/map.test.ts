import fc from 'fast-check'
import { expect, test } from 'vitest'
import { areaHolds, metresBetween } from '../geo'
import { cellOf, cellsOf, levelFor, MAX_CELLS } from './cells'
import { eastOf, toPoint, toWorld } from './projection'

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true })
const anyPoint = fc.record({ lat: between(-90, 90), lng: between(-180, 180) })
const anyArea = fc.tuple(anyPoint, anyPoint).map(([a, b]) => ({
  west: a.lng,
  east: b.lng,
  south: Math.min(a.lat, b.lat),
  north: Math.max(a.lat, b.lat),
}))
const SEEDED = { seed: 1, numRuns: 500 }

test('a point comes back from the projection, however many times the map has gone round', () => {
  const onMap = fc.record({ lat: between(-85, 85), lng: between(-180, 180) })
  fc.assert(
    fc.property(onMap, fc.integer({ min: -3, max: 3 }), (point, turns) => {
      const { x, y } = toWorld(point)
      expect(metresBetween(toPoint({ x: x + turns, y }), point)).toBeLessThan(0.01)
    }),
    SEEDED,
  )
})

test('at 60° N a degree of latitude is drawn twice as long as one of longitude', () => {
  const corner = toWorld({ lat: 59.995, lng: 10 })
  const other = toWorld({ lat: 60.005, lng: 10.01 })
  expect((corner.y - other.y) / (other.x - corner.x)).toBeCloseTo(2, 4)
})

test('the two sides of 180° are neighbours', () => {
  const [fiji, beyond] = [toWorld({ lat: -17, lng: 179 }), toWorld({ lat: -17, lng: -179 })]
  expect(eastOf(beyond.x, fiji.x) * 360).toBeCloseTo(2)
  expect(eastOf(fiji.x, beyond.x) * 360).toBeCloseTo(-2)
})

test("any area takes a bounded number of cells, and they cover each of the area's points", () => {
  fc.assert(
    fc.property(anyArea, anyPoint, (area, point) => {
      const level = levelFor(area)
      const { count, columns, top, bottom } = cellsOf(area, level)
      expect(count).toBeLessThanOrEqual(MAX_CELLS)
      expect(new Set(columns()).size * (bottom - top + 1)).toBe(count)
      if (!areaHolds(area, point)) return
      const { x, y } = cellOf(point, level)
      expect(columns().includes(x) && y >= top && y <= bottom).toBe(true)
    }),
    SEEDED,
  )
})
