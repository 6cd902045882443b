import { TZDate } from '@date-fns/tz'
import { addMonths, differenceInCalendarMonths } from 'date-fns'

export const PREMIUM_PRICE_CENTS = 499
export const FOUNDER_COUNT = 1000
export const CHARTER_COUNT = 100
export const INSIGHT_WEEKS = 12

/**
 * The first monthly anniversary of `startedAt` that is later than `time`. Counting from the start
 * keeps a subscription of the 31st from drifting to the 28th.
 */
export function periodEndAfter(startedAt: Date, time: Date): Date {
  const start = new TZDate(startedAt, 'UTC')
  const months = Math.max(1, differenceInCalendarMonths(new TZDate(time, 'UTC'), start))
  const end = addMonths(start, months)
  return new Date((end > time ? end : addMonths(start, months + 1)).getTime())
}
