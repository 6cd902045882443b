/** A booking's times are chosen and shown on its provider's clock, wherever the phone is. */
import { DAY, MINUTE } from '@romp/shared'
import { serverNow } from '@/services/clock'

const DATE = { weekday: 'short', month: 'short', day: 'numeric' } as const
const TIME = { hour: 'numeric', minute: '2-digit' } as const

const yearOf = (time: string | number) => new Date(time).getFullYear()

function formatDay(time: string, timeZone: string) {
  const year = yearOf(time) === yearOf(serverNow()) ? undefined : 'numeric'
  return new Date(time).toLocaleDateString(undefined, { ...DATE, year, timeZone })
}

/** With no-break spaces, so that "PM" never wraps by itself. */
const formatClock = (time: string | number, timeZone?: string) =>
  new Date(time).toLocaleTimeString(undefined, { ...TIME, timeZone }).replaceAll(' ', '\u00A0')

export const formatMoment = (time: string, timeZone: string) =>
  `${formatDay(time, timeZone)}, ${formatClock(time, timeZone)}`

export function formatSlot({ start, end }: { start: string; end: string }, timeZone: string) {
  const isOneDay = formatDay(start, timeZone) === formatDay(end, timeZone)
  const until = isOneDay ? formatClock(end, timeZone) : formatMoment(end, timeZone)
  return `${formatMoment(start, timeZone)} – ${until}`
}

/** Names the zone when its clock is not the phone's. */
export function zoneNote(timeZone: string): string | undefined {
  const now = serverNow()
  if (formatClock(now, timeZone) === formatClock(now)) return undefined
  return `Times are in ${timeZone.replace(/.*\//, '').replaceAll('_', ' ')} time.`
}

/** What the pickers hold. A stay uses the end's date and time, and a visit its length. */
export interface SlotDraft {
  date: string | null
  time: string | null
  minutes: number
  endDate: string | null
  endTime: string | null
}

/** Wall-clock arithmetic, done in UTC so that the phone's own zone plays no part. */
const shifted = (wallClock: string, ms: number) =>
  new Date(Date.parse(`${wallClock}Z`) + ms).toISOString().slice(0, 16)

/** The web's date input lets years of other lengths through while one is being typed. */
const isDate = (date: string | null): date is string => /^2\d{3}-\d\d-\d\d$/.test(date ?? '')

const daysAfter = (date: string, days: number) => shifted(`${date}T00:00`, days * DAY).slice(0, 10)

/** The date in a zone, as "2027-03-14". */
export function dateIn(timeZone: string, time: string | number = serverNow()) {
  const digits = { year: 'numeric', month: '2-digit', day: '2-digit', timeZone } as const
  const [month, day, year] = new Date(time).toLocaleDateString('en-US', digits).split('/')
  return `${year}-${month}-${day}`
}

/** An hour at 10:00 on the day after `date`, or that night. */
export const slotAfter = (date: string): SlotDraft => ({
  date: daysAfter(date, 1),
  time: '10:00',
  minutes: 60,
  endDate: daysAfter(date, 2),
  endTime: '10:00',
})

/** Moving the first day past the last takes the last along. */
export function withDate(slot: SlotDraft, date: string | null): SlotDraft {
  const isPassed = isDate(date) && (slot.endDate ?? '') <= date
  return { ...slot, date, endDate: isPassed ? daysAfter(date, 1) : slot.endDate }
}

/** The slot as the server takes it, or null while a part is missing. */
export function wallClockOf(slot: SlotDraft, isStay: boolean) {
  const { date, time, minutes, endDate, endTime } = slot
  if (!isDate(date) || !time) return null
  const start = `${date}T${time}`
  if (!isStay) return { start, end: shifted(start, minutes * MINUTE) }
  return isDate(endDate) && endTime ? { start, end: `${endDate}T${endTime}` } : null
}

export const SLOT_MISSING = 'Choose a date and a time'
