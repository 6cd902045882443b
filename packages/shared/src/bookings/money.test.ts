import fc from 'fast-check'
import { expect, test } from 'vitest'
import { bookingFee, formatCents, parseDollars, shareOf, splitCharge } from './money'
import { instantIn, nightsIn } from './price'

const cents = fc.integer({ min: 0, max: 60_000_000 })

test('the fee is 15%, and a half cent rounds up', () => {
  expect([4000, 3333, 10, 30, 3].map(bookingFee)).toEqual([600, 500, 2, 5, 0])
})

test('a share is the nearest cent, by exact arithmetic', () => {
  const fraction = fc.tuple(fc.nat(60), fc.integer({ min: 1, max: 60 }))
  fc.assert(
    fc.property(cents, fraction, (amount, [parts, whole]) => {
      const twiceTheError = 2 * (shareOf(amount, parts, whole) * whole - amount * parts)
      expect(twiceTheError).toBeGreaterThan(-whole)
      expect(twiceTheError).toBeLessThanOrEqual(whole)
    }),
    { seed: 7 },
  )
})

test('the three parts of a charge add up to it', () => {
  fc.assert(
    fc.property(cents, cents, (refund, kept) => {
      const parts = Object.values(splitCharge(refund + kept, refund))
      expect(parts.reduce((sum, part) => sum + part)).toBe(refund + kept)
      expect(Math.min(...parts)).toBeGreaterThanOrEqual(0)
    }),
    { seed: 7 },
  )
})

test('typed dollars are read to the cent, or not at all', () => {
  const typed = ['40', '$33.33', '12,5', '19.99', '7.', '1.005', '1,000', '-4', '']
  expect(typed.map(parseDollars)).toEqual([4000, 3333, 1250, 1999, 700, null, null, null, null])
  expect([5, 123_456].map(formatCents)).toEqual(['$0.05', '$1,234.56'])
})

test('nights are the dates passed on the wall clock, in any zone and season', () => {
  const zones = ['America/New_York', 'Europe/London', 'Australia/Lord_Howe', 'America/Santiago']
  const hour = fc.integer({ min: 4, max: 22 })
  const wall = (day: number, at: number) =>
    new Date(Date.UTC(2027, 0, day, at)).toISOString().slice(0, 16)
  fc.assert(
    fc.property(
      fc.constantFrom(...zones),
      fc.nat(365),
      fc.nat(60),
      hour,
      hour,
      (zone, day, nights, from, to) => {
        const start = instantIn(zone, wall(day, from))
        const end = instantIn(zone, wall(day + nights, to))
        expect(nightsIn(zone, { start, end })).toBe(nights)
      },
    ),
    { seed: 7 },
  )
})
