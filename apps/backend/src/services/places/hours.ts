import { LRUCache } from 'lru-cache'
import OpeningHoursParser from 'opening_hours'
import { DAY, MINUTE, type OpeningHours } from '@romp/shared'

type Week = NonNullable<OpeningHours['week']>

/** The parser needs a country for rules about public holidays, and the week below has none there. */
const ANYWHERE = { lat: 0, lon: 0, address: { country_code: 'us', state: '' } }
/** The parser works in this process's zone. No zone's clocks changed in this week. */
const SUNDAY = new Date(2025, 7, 3).getTime()

const MONTH = '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)'
const ONE_DAY_OFF = new RegExp(`; ${MONTH} \\d\\d (?:off|closed)`, 'g')
const CHANGES_WITH_THE_YEAR = new RegExp(`${MONTH}|week|sun|dawn|dusk|easter|\\[|\\d{4}`)

/** Cuts a stretch of a day or more at each midnight. A shorter one stays with the day it opens. */
function piecesOf(opens: number, closes: number): [number, number][] {
  if (closes - opens < DAY) return [[opens, closes]]
  const pieces: [number, number][] = []
  for (let midnight = Math.floor(opens / DAY) * DAY; midnight < closes; midnight += DAY) {
    pieces.push([Math.max(opens, midnight), Math.min(closes, midnight + DAY)])
  }
  return pieces
}

function weekOf(text: string): Week | null {
  const parsed = new OpeningHoursParser(text, ANYWHERE)
  if (
    CHANGES_WITH_THE_YEAR.test(
      parsed.prettifyValue().replace(/".*?"/g, '').replace(ONE_DAY_OFF, ''),
    )
  ) {
    return null
  }
  const stretches = parsed.getOpenIntervals(new Date(SUNDAY - 2 * DAY), new Date(SUNDAY + 9 * DAY))
  if (stretches.some(([, , isUnsure]) => isUnsure)) return null
  const pieces = stretches.flatMap(([opens, closes]) =>
    piecesOf(opens.getTime() - SUNDAY, closes.getTime() - SUNDAY),
  )
  const week = Array.from({ length: 7 }, (_, day) =>
    pieces
      .filter(([opens]) => Math.floor(opens / DAY) === day)
      .map(([opens, closes]): [number, number] => [
        (opens - day * DAY) / MINUTE,
        (closes - day * DAY) / MINUTE,
      ]),
  )
  // "Mo-Fr" gives no times, and "9-5" would be read as closing at five in the morning.
  const doubts: string[] = parsed.getStructuredWarnings().map(({ type }) => type)
  const runsOvernight = week.flat().some(([, closes]) => closes * MINUTE > DAY)
  const isGuess =
    doubts.includes('vague') || (runsOvernight && doubts.includes('ambiguous_single_digit_hour'))
  return isGuess ? null : week
}

/** Chains repeat their hours, and parsing takes about a millisecond. */
const recent = new LRUCache<string, OpeningHours>({ max: 5000 })

/** Reads OpenStreetMap's syntax, and plain forms such as "Mon-Fri 9am-5pm". Other text is only kept. */
export function readHours(text: string): OpeningHours {
  let hours = recent.get(text)
  if (hours) return hours
  try {
    hours = { text, week: weekOf(text) }
  } catch {
    hours = { text, week: null }
  }
  recent.set(text, hours)
  return hours
}
