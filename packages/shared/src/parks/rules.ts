import { MINUTE, SECOND } from '../time'

export const CHECK_IN_MS = 90 * MINUTE
export const HEAT_REFRESH_MS = 60 * SECOND

/** A park's trend compares its count with the one this long ago. */
export const TREND_WINDOW_MS = 15 * MINUTE

/** A "Here now" that waited offline for longer goes up as "Was here". */
export const LATE_CHECK_IN_MS = 10 * MINUTE

/** With a location fix further than this from the park, the app asks before checking in. */
export const FAR_FROM_PARK_M = 1000

/** One snapshot of an area holds at most this many parks, busiest first. */
export const MAX_HEAT_PARKS = 5000

/** Per socket. The app watches one for each Park detail in its stack. */
export const MAX_WATCHED_PARKS = 20

export const MODERATE_FROM = 2
const BUSY_FROM = 5

export type HeatLevel = 'none' | 'quiet' | 'moderate' | 'busy'

export function heatLevel(count: number): HeatLevel {
  if (count >= BUSY_FROM) return 'busy'
  if (count >= MODERATE_FROM) return 'moderate'
  return count >= 1 ? 'quiet' : 'none'
}

/** Never "empty": only people with the app are counted. */
export const LEVEL_LABEL: Record<HeatLevel, string> = {
  none: 'No check-ins',
  quiet: 'Quiet',
  moderate: 'Moderate',
  busy: 'Busy',
}

export const dogCountLabel = (count: number) => (count === 1 ? '1 dog' : `${count} dogs`)

export type Trend = 'filling' | 'emptying'

export const TREND_LABEL: Record<Trend, string> = { filling: 'Filling up', emptying: 'Emptying' }

/** One dog coming or going is not a trend. */
export function trendOf(count: number, earlier: number): Trend | null {
  if (Math.abs(count - earlier) < 2) return null
  return count > earlier ? 'filling' : 'emptying'
}

/** How the live count stands to the usual one for this hour, with room for ordinary scatter. */
export function compareWithUsual(count: number, usual: number): 'busier' | 'quieter' | 'usual' {
  const margin = Math.max(1.5, Math.sqrt(usual))
  if (Math.abs(count - usual) < margin) return 'usual'
  return count > usual ? 'busier' : 'quieter'
}
