import { describe, expect, it } from 'vitest'
import { hasGap, NO_ROSTER, receiveRosterEvent, type RosterEvent } from './live-roster'
import { compareWithUsual, heatLevel, trendOf } from './rules'
import type { RosterEntry } from './schemas'

it('keeps the levels fixed', () => {
  expect([0, 1, 2, 4, 5, 40].map(heatLevel)).toEqual([
    'none',
    'quiet',
    'moderate',
    'moderate',
    'busy',
    'busy',
  ])
})

it('takes no single dog for a trend or for a surprise', () => {
  expect([trendOf(3, 2), trendOf(3, 1), trendOf(0, 2)]).toEqual([null, 'filling', 'emptying'])
  expect([1, 2].map((count) => compareWithUsual(count, 0))).toEqual(['usual', 'busier'])
  expect([5, 11, 12].map((count) => compareWithUsual(count, 9))).toEqual([
    'quieter',
    'usual',
    'busier',
  ])
})

describe('a live roster', () => {
  const placeId = 'test:park'
  const entry = (checkInId: string) => ({ checkInId }) as RosterEntry
  const snapshot = (version: number, ...ids: string[]): RosterEvent[] => [
    { type: 'roster', placeId, version, count: ids.length, items: ids.map(entry) },
  ]
  const heat = (version: number, count: number) =>
    ({ type: 'heat', placeId, version, count, lat: 0, lng: 0 }) as const
  const came = (version: number, id: string, count: number): RosterEvent[] => [
    { type: 'checkin.started', placeId, version, ...entry(id) },
    { ...heat(version, count), watched: true },
  ]
  const left = (version: number, checkInId: string, count: number): RosterEvent[] => [
    { type: 'checkin.ended', placeId, version, checkInId },
    { ...heat(version, count), watched: true },
  ]
  const after = (...frames: RosterEvent[][]) => frames.flat().reduce(receiveRosterEvent, NO_ROSTER)
  const shown = (...frames: RosterEvent[][]) =>
    after(...frames).roster?.items.map(({ checkInId }) => checkInId)

  it('keeps a leave that overtakes its snapshot', () => {
    expect(shown(left(2, 'rex', 0), snapshot(1, 'rex'))).toEqual([])
    expect(shown(snapshot(1, 'rex'), left(2, 'rex', 0), snapshot(1, 'rex'))).toEqual([])
  })

  it('drops a blocked dog even when events have overtaken that snapshot', () => {
    expect(shown(snapshot(1, 'rex'), came(2, 'fig', 2), snapshot(1))).toEqual(['fig'])
  })

  it('waits at a gap, and goes on when it closes', () => {
    expect(hasGap(after(snapshot(0), left(2, 'rex', 0)))).toBe(true)
    expect(after(snapshot(0), left(2, 'rex', 0), came(1, 'rex', 1)).roster).toEqual({
      count: 0,
      version: 2,
      items: [],
    })
  })

  it("does not let a map's count stand in for the version that names the dog", () => {
    expect(shown(snapshot(0), [heat(1, 1)], came(1, 'rex', 1))).toEqual(['rex'])
  })
})
