import { TZDate } from '@date-fns/tz'

/** The weekday and hour at the park, wherever the phone is. */
export function timeAtPark(now: number, timeZone: string) {
  const local = new TZDate(now, timeZone)
  return { weekday: local.getDay(), hour: local.getHours() }
}
