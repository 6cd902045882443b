import { expect, it } from 'vitest'
import { DAY, MINUTE } from '@romp/shared'
import { usualWeekOf, type Stay } from './usual-week'

const ZONE = 'America/New_York'
const NOW = new Date('2027-03-29T12:00:00Z')
const OWNERS = ['a', 'b', 'c', 'd', 'e']

const stay = (userId: string, start: string, minutes = 60): Stay => ({
  userId,
  startedAt: new Date(start),
  endedAt: new Date(Date.parse(start) + minutes * MINUTE),
})

/** 08:30 each Saturday in New York, whose clocks went forward on 14 March. */
const SATURDAYS = ['02-27T13:30', '03-06T13:30', '03-13T13:30', '03-20T12:30', '03-27T12:30']
const weekly = (owners: string[]) =>
  SATURDAYS.flatMap((time) => owners.map((owner) => stay(owner, `2027-${time}:00Z`)))

it('spreads a stay over its hours, by the local clock on both sides of a clock change', () => {
  const days = usualWeekOf(weekly(OWNERS), ZONE, NOW)
  expect(days?.[6]?.slice(7, 11)).toEqual([0, 2.5, 2.5, 0])
})

it('says nothing for few owners, few visits, or under a week', () => {
  const manyOnOneDay = Array.from({ length: 30 }, (_, n) => stay(`${n}`, '2027-03-27T12:30:00Z'))
  expect(usualWeekOf(weekly(['a', 'b', 'c', 'd', 'a', 'b']), ZONE, NOW)).toBeNull()
  expect(usualWeekOf(weekly(OWNERS).slice(0, -6), ZONE, NOW)).toBeNull()
  expect(usualWeekOf(manyOnOneDay, ZONE, NOW)).toBeNull()
  expect(usualWeekOf([], ZONE, NOW)).toBeNull()
})

it("does not show one person's habit of walking alone at dawn", () => {
  const dawns = Array.from({ length: 25 }, (_, day) =>
    stay('a', new Date(Date.parse('2027-03-03T10:00:00Z') + day * DAY).toISOString()),
  )
  expect(usualWeekOf([...weekly(OWNERS), ...dawns], ZONE, NOW)).toEqual(
    usualWeekOf(weekly(OWNERS), ZONE, NOW),
  )
})
