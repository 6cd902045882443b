import { markHeat, receiveHeat, receiveSnapshot, useHeatStore } from './heat'

const TOWN = { west: 0, south: 0, east: 1, north: 1 }
const heat = (placeId: string, version: number, count: number, lng = 0.5) => ({
  placeId,
  version,
  count,
  lat: 0.5,
  lng,
})
const countOf = (placeId: string) => useHeatStore.getState().parks.get(placeId)?.count

it('passes over a late push', () => {
  receiveHeat(heat('late', 5, 3))
  receiveHeat(heat('late', 4, 9))
  expect(countOf('late')).toBe(3)
})

it('never lets a slow refresh undo a newer push', () => {
  const mark = markHeat()
  receiveHeat(heat('listed', 8, 4))
  receiveHeat(heat('unlisted', 1, 1))
  receiveSnapshot(mark, TOWN, { items: [heat('listed', 7, 3)], complete: true })
  expect([countOf('listed'), countOf('unlisted')]).toEqual([4, 1])
})

it('clears what a whole snapshot leaves out, in its own area only', () => {
  receiveHeat(heat('inside', 1, 2))
  receiveHeat(heat('outside', 1, 2, 5))
  receiveSnapshot(markHeat(), TOWN, { items: [], complete: false })
  expect(countOf('inside')).toBe(2)
  receiveSnapshot(markHeat(), TOWN, { items: [], complete: true })
  expect([countOf('inside'), countOf('outside')]).toEqual([0, 2])
})
