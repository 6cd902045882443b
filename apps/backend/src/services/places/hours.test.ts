import { expect, test } from 'vitest'
import { readHours } from './hours'

const hours = (opens: number, closes: number) => [opens * 60, closes * 60]
const office = [hours(9, 17)]
const OFFICE_WEEK = [[], office, office, office, office, office, []]

test.each([
  ['Mo-Fr 09:00-17:00', OFFICE_WEEK],
  ['Mon-Fri 9am-5pm', OFFICE_WEEK],
  ['Mo-Fr 9:00-17:00; Sa,Su,PH off; Dec 25 off', OFFICE_WEEK],
  ['24/7', Array.from({ length: 7 }, () => [hours(0, 24)])],
  [
    'Su 09:00-12:00,16:00-18:00; Sa 20:00-02:00',
    [[hours(9, 12), hours(16, 18)], [], [], [], [], [], [hours(20, 26)]],
  ],
])('"%s" is read', (text, week) => {
  expect(readHours(text)).toEqual({ text, week })
})

test.each([
  'sunrise-sunset',
  'Apr-Sep 10:00-18:00',
  'Mo-Fr 10:00+',
  'Mo-Fr',
  'Mo-Fr 9-5',
  '"By appointment"',
  'Call us',
])('"%s" is kept, but not guessed at', (text) =>
  expect(readHours(text)).toEqual({ text, week: null }),
)
