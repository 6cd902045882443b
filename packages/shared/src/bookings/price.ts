import { tz } from '@date-fns/tz'
import { differenceInCalendarDays, parseISO } from 'date-fns'
import { DAY, HOUR } from '../time'
import { isStay, type BookingService } from './services'

const MAX_STAY_NIGHTS = 60
const MAX_VISIT_HOURS = 12
const MAX_DAYS_AHEAD = 365

export interface TimeSlot {
  start: Date
  end: Date
}

interface PriceList {
  services: BookingService[]
  rates: Partial<Record<BookingService, number>>
  packages: { sessions: number; priceCents: number }[]
  timeZone: string
}

interface Order extends TimeSlot {
  service: BookingService
  sessions?: number | null
}

export interface OrderFault {
  field: 'service' | 'sessions' | 'start' | 'end'
  message: string
}

interface Price {
  amountCents: number
  nights: number | null
  sessions: number | null
}

/** Reads an ISO time. One without an offset is on the wall clock of `timeZone`. */
export const instantIn = (timeZone: string, iso: string) =>
  new Date(parseISO(iso, { in: tz(timeZone) }).getTime())

/** Midnights passed, so a night of 23 or 25 hours is still one. */
export const nightsIn = (timeZone: string, { start, end }: TimeSlot) =>
  differenceInCalendarDays(end, start, { in: tz(timeZone) })

/** What is wrong with the times of a stay or a visit, if anything. */
export function slotFault(order: Order, timeZone: string, now: Date): OrderFault | null {
  const { start, end } = order
  if (start <= now) return { field: 'start', message: 'Choose a time that is still to come' }
  if (start.getTime() - now.getTime() > MAX_DAYS_AHEAD * DAY) {
    return { field: 'start', message: `You can book up to ${MAX_DAYS_AHEAD} days ahead` }
  }
  if (end <= start) return { field: 'end', message: 'The end must come after the start' }
  if (!isStay(order.service)) {
    const isTooLong = end.getTime() - start.getTime() > MAX_VISIT_HOURS * HOUR
    return isTooLong
      ? { field: 'end', message: `A visit lasts at most ${MAX_VISIT_HOURS} hours` }
      : null
  }
  const nights = nightsIn(timeZone, order)
  return nights < 1 || nights > MAX_STAY_NIGHTS
    ? { field: 'end', message: `A stay is from 1 to ${MAX_STAY_NIGHTS} nights` }
    : null
}

/** A stay is priced per night by the provider's calendar, a visit once, and a package once. */
export function priceOf(list: PriceList, order: Order, now: Date): Price | OrderFault {
  const { service } = order
  const notOffered: OrderFault = { field: 'service', message: 'This service is not offered' }
  if (!list.services.includes(service)) return notOffered
  const fault = slotFault(order, list.timeZone, now)
  if (fault) return fault

  if (service === 'package') {
    const wanted = order.sessions ?? (list.packages.length === 1 && list.packages[0]?.sessions)
    const chosen = list.packages.find(({ sessions }) => sessions === wanted)
    return chosen
      ? { amountCents: chosen.priceCents, nights: null, sessions: chosen.sessions }
      : { field: 'sessions', message: 'Choose one of the packages on offer' }
  }
  const rate = list.rates[service]
  if (rate === undefined) return notOffered
  const nights = isStay(service) ? nightsIn(list.timeZone, order) : null
  return { amountCents: rate * (nights ?? 1), nights, sessions: null }
}
