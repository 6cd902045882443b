import type { UsualTime } from '../use-map-counts'

/** Any week will do for names. This one begins on a Sunday. */
const dateOf = ({ weekday, hour }: UsualTime) => new Date(2023, 0, 1 + weekday, hour)

export const formatWeekday = (weekday: number, length: 'short' | 'long' = 'short') =>
  dateOf({ weekday, hour: 12 }).toLocaleDateString(undefined, { weekday: length })

export const formatHour = (hour: number) =>
  dateOf({ weekday: 0, hour }).toLocaleTimeString(undefined, { hour: 'numeric' })

export const formatUsualTime = ({ weekday, hour }: UsualTime) =>
  `${formatWeekday(weekday)} ${formatHour(hour)}`
