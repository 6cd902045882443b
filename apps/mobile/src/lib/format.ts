import { DAY, HOUR, MINUTE } from '@romp/shared'
import { differenceInMonths, differenceInWeeks, format, isSameYear, parseISO } from 'date-fns'
import { getLocales } from 'expo-localization'

const METRES_PER_MILE = 1609.344
const METRES_PER_FOOT = 0.3048
const MILE_REGIONS = ['US', 'GB', 'LR', 'MM']

const deviceUsesMiles = MILE_REGIONS.includes(getLocales()[0].regionCode ?? '')

export const plural = (count: number, one: string, many = `${one}s`) =>
  `${count.toLocaleString()} ${count === 1 ? one : many}`

const toTens = (value: number) => Math.max(10, Math.round(value / 10) * 10)
const rough = (value: number) =>
  value.toLocaleString(undefined, { maximumFractionDigits: value < 10 ? 1 : 0 })

/** "350 m", "1.2 km", "400 ft" or "0.8 mi". */
export function formatDistance(metres: number, inMiles = deviceUsesMiles): string {
  if (!inMiles) return toTens(metres) < 1000 ? `${toTens(metres)} m` : `${rough(metres / 1000)} km`
  const miles = metres / METRES_PER_MILE
  return miles < 0.1 ? `${toTens(metres / METRES_PER_FOOT)} ft` : `${rough(miles)} mi`
}

/** "Just now", "5m ago", "3h ago", "2d ago", then the date. `now` is the server's time. */
export function formatAgo(time: string | number, now: number): string {
  const then = new Date(time)
  const age = now - then.getTime()
  if (age < MINUTE) return 'Just now'
  if (age < HOUR) return `${Math.floor(age / MINUTE)}m ago`
  if (age < DAY) return `${Math.floor(age / HOUR)}h ago`
  if (age < 7 * DAY) return `${Math.floor(age / DAY)}d ago`
  return format(then, isSameYear(then, now) ? 'MMM d' : 'MMM d, yyyy')
}

/** "9 weeks", "7 months" or "3 years". */
export function formatDogAge(birthDate: string, now: number): string {
  const born = parseISO(birthDate)
  const months = differenceInMonths(now, born)
  if (months < 3) return plural(Math.max(0, differenceInWeeks(now, born)), 'week')
  return months < 24 ? plural(months, 'month') : plural(Math.floor(months / 12), 'year')
}

export const formatDate = (time: string | number | Date) =>
  new Date(time).toLocaleDateString(undefined, { year: 'numeric', month: 'short', day: 'numeric' })

export const formatTime = (time: string | number | Date, timeZone?: string) =>
  new Date(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit', timeZone })
