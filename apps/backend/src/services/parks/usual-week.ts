import { tzOffset } from '@date-fns/tz'
import { DAY, HOUR, MINUTE } from '@romp/shared'

const WEEK = 7 * DAY
export const HISTORY_MS = 8 * WEEK
const MIN_STAYS = 20
const MIN_OWNERS = 5
/** An hour that fewer owners keep would show when a particular person walks. */
const MIN_OWNERS_AN_HOUR = 3

export interface Stay {
  userId: string
  startedAt: Date
  endedAt: Date
}

/**
 * The mean number of dogs present in each hour of the week, by the park's own clock, over the whole
 * weeks that its history covers. Null when that history is too thin to mean anything.
 */
export function usualWeekOf(history: Stay[], timeZone: string, now: Date): number[][] | null {
  const earliest = history.reduce((min, stay) => Math.min(min, stay.startedAt.getTime()), Infinity)
  const weeks = Math.floor((now.getTime() - earliest) / WEEK)
  const stays = history.filter((stay) => stay.startedAt.getTime() >= now.getTime() - weeks * WEEK)
  const owners = new Set(stays.map((stay) => stay.userId))
  if (weeks < 1 || stays.length < MIN_STAYS || owners.size < MIN_OWNERS) return null

  const hours = new Map<number, { dogMs: number; owners: Set<string> }>()
  for (const { userId, startedAt, endedAt } of stays) {
    const offset = tzOffset(timeZone, startedAt) * MINUTE
    const [from, to] = [startedAt.getTime() + offset, endedAt.getTime() + offset]
    for (let hour = Math.floor(from / HOUR) * HOUR; hour < to; hour += HOUR) {
      const local = new Date(hour)
      const slot = local.getUTCDay() * 24 + local.getUTCHours()
      const sum = hours.get(slot) ?? { dogMs: 0, owners: new Set<string>() }
      sum.dogMs += Math.min(to, hour + HOUR) - Math.max(from, hour)
      sum.owners.add(userId)
      hours.set(slot, sum)
    }
  }

  const days = Array.from({ length: 7 }, (_, day) =>
    Array.from({ length: 24 }, (_, hour) => {
      const sum = hours.get(day * 24 + hour)
      if (!sum || sum.owners.size < MIN_OWNERS_AN_HOUR) return 0
      return Math.round((10 * sum.dogMs) / HOUR / weeks) / 10
    }),
  )
  return days.flat().some((dogs) => dogs > 0) ? days : null
}
