import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { DAY, HOUR, MINUTE, SECOND } from '../time'
import { hasContactDetails } from './contact-details'
import { presenceAt } from './presence'

const SEEDED = { seed: 4, numRuns: 500 }

describe('presence', () => {
  it.each([
    ['in the future', -2 * HOUR, 'active', 'Active now'],
    ['4:59 ago', 5 * MINUTE - SECOND, 'active', 'Active now'],
    ['5:00 ago', 5 * MINUTE, 'recent', 'Active 5m ago'],
    ['60:00 ago', HOUR, 'recent', 'Active 60m ago'],
    ['60:01 ago', HOUR + SECOND, 'away', 'Last active 1h ago'],
    ['2:59 h ago', 3 * HOUR - MINUTE, 'away', 'Last active 2h ago'],
    ['24 h ago', DAY, 'away', 'Last active 24h ago'],
    ['25 h ago', DAY + HOUR, 'away', 'Last active 1d ago'],
    ['71 h ago', 3 * DAY - HOUR, 'away', 'Last active 2d ago'],
  ])('of someone active %s', (_, age, level, label) => {
    expect(presenceAt(0, age)).toMatchObject({ level, label })
  })

  it('changes exactly when it says that it will', () => {
    const ages = fc.oneof(fc.integer({ min: -HOUR, max: 2 * HOUR }), fc.nat(3 * DAY))
    const property = fc.property(fc.oneof(ages, fc.constantFrom(HOUR, DAY)), (now) => {
      const { label, changesAt } = presenceAt(0, now)
      expect(changesAt).toBeGreaterThan(now)
      expect(presenceAt(0, changesAt - 1).label).toBe(label)
      expect(presenceAt(0, changesAt).label).not.toBe(label)
    })
    fc.assert(property, SEEDED)
  })
})

describe('contact details', () => {
  it.each([
    '2027-03-14',
    '10:30-11:45',
    '2 cups at 7, 3 at 18, $120 total',
    'See you 14.03.2027 10.30 - 11.45.',
    'March 14 2027 10:30',
    '2027-03-14 - 2027-03-21',
    'Gate code 123456',
    'good.dog',
    'ok.me too',
    'Meet @ 5.Bring treats',
    'She is 12.5kg and/or so',
  ])('are not in "%s"', (body) => expect(hasContactDetails(body)).toBe(false))

  it.each([
    '555-0100',
    '(202) 555 0100',
    'a@example.com',
    'example.com/x',
    'See example.com.',
    'https://dogs.example',
    'wa.me/hello',
    '+44 20 7946 0000',
    '5 5 5 0 1 0 0',
    '５５５–０１００',
    '06.12.20.27.14',
    '2027-13-45',
    'On 2027-03-14 call 555-0100',
  ])('are in "%s"', (body) => expect(hasContactDetails(body)).toBe(true))

  it('are in any run of seven digits or more, and in no real date', () => {
    const digits = fc.stringMatching(/^\d{7,15}$/)
    fc.assert(
      fc.property(digits, fc.constantFrom('', ' ', '-', '.', ') '), (number, mark) =>
        hasContactDetails(`Call ${[...number].join(mark)} please`),
      ),
      SEEDED,
    )
    const dates = fc.date({ min: new Date(1990, 0), max: new Date(2090, 0), noInvalidDate: true })
    fc.assert(
      fc.property(
        dates,
        (date) => !hasContactDetails(date.toISOString().slice(0, 16).replace('T', ' ')),
      ),
      SEEDED,
    )
  })
})
