import { MINUTE } from '@romp/shared'

type Formats = typeof Intl.DateTimeFormat

const twoDigits = (value: number) => String(value).padStart(2, '0')

/** Works a zone's offset out from its wall clock, which Hermes does know. */
function offsetFormat(Native: Formats, timeZone?: string) {
  const numeric = 'numeric'
  const wallClock = new Native('en-US', {
    timeZone,
    year: numeric,
    month: numeric,
    day: numeric,
    hour: numeric,
    minute: numeric,
    hour12: true,
  })
  return {
    format(date: Date) {
      const text = wallClock.format(date)
      const [month = 0, day, year = 0, hour = 0, minute] = (text.match(/\d+/g) ?? []).map(Number)
      const wall = Date.UTC(year, month - 1, day, (hour % 12) + (/PM/i.test(text) ? 12 : 0), minute)
      const minutes = wall / MINUTE - Math.floor(date.getTime() / MINUTE)
      const size = Math.abs(minutes)
      return `GMT${minutes < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`
    },
  }
}

function knowsLongOffset(Native: Formats) {
  try {
    const format = new Native('en-US', { timeZone: 'Asia/Tokyo', timeZoneName: 'longOffset' })
    return format.format(0).endsWith('GMT+09:00')
  } catch {
    return false
  }
}

/**
 * @date-fns/tz reads zones through `timeZoneName: 'longOffset'`, which Hermes lacks. Its own advice,
 * the FormatJS polyfills, would also replace the phone's locale and zone in every other format.
 */
export function withLongOffset(Native: Formats): Formats {
  if (knowsLongOffset(Native)) return Native
  return new Proxy(Native, {
    construct: (_, [locales, options]: ConstructorParameters<Formats>) =>
      options?.timeZoneName === 'longOffset'
        ? offsetFormat(Native, options.timeZone)
        : new Native(locales, options),
  })
}
