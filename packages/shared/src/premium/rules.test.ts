import fc from 'fast-check'
import { expect, it } from 'vitest'
import { DAY } from '../time'
import { periodEndAfter } from './rules'

it('ends a period within a month, on the starting day or the last of a shorter month', () => {
  const starts = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2029-01-01'),
    noInvalidDate: true,
  })
  fc.assert(
    fc.property(starts, fc.integer({ min: 0, max: 900 * DAY }), (start, elapsed) => {
      const now = start.getTime() + elapsed
      const end = periodEndAfter(start, new Date(now))
      expect(end.getTime() - now).toBeGreaterThan(0)
      expect(end.getTime() - now).toBeLessThanOrEqual(31 * DAY)
      const lastDay = new Date(
        Date.UTC(end.getUTCFullYear(), end.getUTCMonth() + 1, 0),
      ).getUTCDate()
      expect(end.getUTCDate()).toBe(Math.min(start.getUTCDate(), lastDay))
    }),
    { seed: 8 },
  )
})
