import fc from 'fast-check'
import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { areaHolds, type Heat } from '@romp/shared'
import { AreaFeed, FRAME_GAP_MS } from './area-feed'
import { AreaIndex } from './area-index'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

const TOWN = { west: 0, south: 0, east: 1, north: 1 }

function watchedTown() {
  const feed = new AreaFeed()
  const frames: string[][] = []
  const map = {
    write: (frame: string) =>
      void frames.push((JSON.parse(frame) as Heat[]).map((h) => `${h.placeId}${h.version}`)),
  }
  feed.watch(map, TOWN)
  const push = (placeId: string, version: number) =>
    feed.push({ placeId, version, count: 1, lat: 0.5, lng: 0.5 }, new Set())
  return { feed, map, frames, push }
}

it("sends the first change at once, then one frame of each park's latest", () => {
  const { frames, push } = watchedTown()
  push('a', 1)
  push('a', 3)
  push('b', 1)
  push('a', 2)
  expect(frames).toEqual([['a1']])
  vi.advanceTimersByTime(FRAME_GAP_MS)
  expect(frames).toEqual([['a1'], ['a3', 'b1']])

  vi.advanceTimersByTime(FRAME_GAP_MS)
  push('b', 2)
  expect(frames.at(-1)).toEqual(['b2'])
})

it('holds no count longer than the gap, and never sends two frames within it', () => {
  const pauses = fc.array(fc.integer({ min: 0, max: 2 * FRAME_GAP_MS }), { minLength: 1 })
  fc.assert(
    fc.property(pauses, (pauses) => {
      const feed = new AreaFeed()
      const madeAt: number[] = []
      let [heard, lastFrameAt] = [0, -Infinity]
      const write = (frame: string) => {
        const now = performance.now()
        expect(now - lastFrameAt).toBeGreaterThanOrEqual(FRAME_GAP_MS)
        expect(now - madeAt[heard]!).toBeLessThanOrEqual(FRAME_GAP_MS)
        lastFrameAt = now
        heard = (JSON.parse(frame) as Heat[])[0]!.version
      }
      feed.watch({ write }, TOWN)
      for (const pause of pauses) {
        const version = madeAt.push(performance.now())
        feed.push({ placeId: 'a', version, count: 1, lat: 0.5, lng: 0.5 }, new Set())
        vi.advanceTimersByTime(pause)
      }
      vi.runAllTimers()
      expect(heard).toBe(pauses.length)
    }),
    { seed: 850 },
  )
})

it('sends nothing of an area that has been replaced', () => {
  const { feed, map, frames, push } = watchedTown()
  push('a', 1)
  push('a', 2)
  feed.watch(map, { ...TOWN, west: 0.9 })
  push('a', 3)
  vi.advanceTimersByTime(2 * FRAME_GAP_MS)
  expect(frames).toEqual([['a1']])
})

it('finds exactly the areas that hold a point, at any size and across 180°', () => {
  const degrees = (most: number) =>
    fc.oneof(
      fc.constantFrom(-most, 0, most),
      fc.integer({ min: -most * 100, max: most * 100 }).map((hundredths) => hundredths / 100),
    )
  const anyArea = fc
    .tuple(degrees(180), degrees(180), degrees(90), degrees(90), fc.constantFrom(0, 1e-4, 0.02, 1))
    .map(([west, east, a, b, scale]) => ({
      west,
      east: scale === 1 ? east : west + (east - west) * scale,
      south: Math.min(a, b),
      north: Math.min(a, b) + Math.abs(a - b) * scale,
    }))
  fc.assert(
    fc.property(
      fc.array(anyArea, { minLength: 1 }),
      degrees(90),
      degrees(180),
      (areas, lat, lng) => {
        const items = areas.map((area) => ({ area }))
        const index = new AreaIndex<(typeof items)[number]>()
        const gone = areas.map((area) => ({ area }))
        for (const item of [...gone, ...items]) index.add(item)
        for (const item of gone) index.delete(item)
        const corners = areas.flatMap(({ west, east, south, north }) => [
          { lat: south, lng: west },
          { lat: north, lng: east },
        ])
        for (const point of [{ lat, lng }, ...corners]) {
          const found: number[] = []
          index.forEachHolding(point, (item) => found.push(items.indexOf(item)))
          const holding = [...areas.keys()].filter((at) => areaHolds(areas[at]!, point))
          expect(found.sort((a, b) => a - b)).toEqual(holding)
        }
      },
    ),
    { seed: 180, numRuns: 300 },
  )
})
