import { DAY, HOUR, MINUTE } from '@romp/shared'
import { formatAgo, formatDistance, formatDogAge } from './format'

const now = new Date(2027, 2, 20, 12).getTime()

test.each([
  [0, '10 m', '10 ft'],
  [120, '120 m', '390 ft'],
  [996, '1 km', '0.6 mi'],
  [25_400, '25 km', '16 mi'],
])('%d metres read as %s or %s', (metres, metric, imperial) => {
  expect([formatDistance(metres, false), formatDistance(metres, true)]).toEqual([metric, imperial])
})

test.each([
  [-HOUR, 'Just now'],
  [HOUR - 1, '59m ago'],
  [DAY - MINUTE, '23h ago'],
  [6 * DAY, '6d ago'],
  [10 * DAY, 'Mar 10'],
  [100 * DAY, 'Dec 10, 2026'],
])('an age of %d ms reads as %s', (age, words) => {
  expect(formatAgo(now - age, now)).toBe(words)
})

test.each([
  ['2027-03-10', '1 week'],
  ['2025-03-21', '23 months'],
  ['2025-03-20', '2 years'],
])('a dog born on %s is %s old', (birthDate, words) => {
  expect(formatDogAge(birthDate, now)).toBe(words)
})
