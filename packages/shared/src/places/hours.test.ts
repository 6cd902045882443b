import fc from 'fast-check'
import { expect, test } from 'vitest'
import { MINUTE } from '../time'
import { MINUTES_A_DAY, openState } from './hours'

type Day = [number, number][]

const stateOf = (week: Day[] | null, time: string | number, timeZone = 'America/New_York') =>
  openState({ hoursJson: { text: '', week }, timeZone }, new Date(time).getTime())

const office: Day = [[540, 1020]]
const OFFICE = [[], office, office, office, office, office, []]

test("it goes by the place's clock, opening on the minute and closing on the minute", () => {
  expect(stateOf(OFFICE, '2027-03-01T13:59:59Z')).toEqual({
    isOpen: false,
    today: 1,
    change: { inDays: 0, minute: 540 },
  })
  expect(stateOf(OFFICE, '2027-03-01T14:00:00Z')).toEqual({
    isOpen: true,
    today: 1,
    change: { inDays: 0, minute: 1020 },
  })
  expect(stateOf(OFFICE, '2027-03-05T22:00:00Z')).toEqual({
    isOpen: false,
    today: 5,
    change: { inDays: 3, minute: 540 },
  })
  expect(stateOf(OFFICE, '2027-03-15T13:00:00Z')).toMatchObject({ isOpen: true })
  expect(stateOf(OFFICE, '2027-02-28T23:00:00Z', 'Australia/Sydney')).toMatchObject({
    isOpen: true,
    today: 1,
  })
})

test("Saturday's night runs into Sunday", () => {
  const week: Day[] = [[], [], [], [], [], [], [[1200, 1560]]]
  expect(stateOf(week, '2027-03-07T01:30:00Z', 'UTC')).toMatchObject({
    isOpen: true,
    change: { inDays: 0, minute: 120 },
  })
})

test('always, never and unknown', () => {
  const everyDay = (day: Day) => Array.from({ length: 7 }, () => day)
  expect(stateOf(everyDay([[0, MINUTES_A_DAY]]), 0)).toMatchObject({ isOpen: true, change: null })
  expect(stateOf(everyDay([]), 0)).toMatchObject({ isOpen: false, change: null })
  expect(stateOf(null, 0)).toBeNull()
})

test('the state holds until the change that it names, and then flips', () => {
  const span = fc
    .tuple(fc.nat(23), fc.integer({ min: 1, max: 24 }))
    .map(([hour, length]): Day[0] => [hour * 60, (hour + length) * 60])
  const anyWeek = fc.array(fc.array(span, { maxLength: 1 }), { minLength: 7, maxLength: 7 })
  fc.assert(
    fc.property(anyWeek, fc.nat(7 * MINUTES_A_DAY), (week, minute) => {
      const at = (when: number) => stateOf(week, when * MINUTE, 'UTC')
      const { isOpen, change } = at(minute) ?? {}
      if (!change) return
      const then =
        (Math.floor(minute / MINUTES_A_DAY) + change.inDays) * MINUTES_A_DAY + change.minute
      expect([at(then - 1)?.isOpen, at(then)?.isOpen]).toEqual([isOpen, !isOpen])
    }),
    { seed: 3 },
  )
})
