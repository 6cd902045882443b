import { MINUTES_A_DAY, type OpenState, type Place, type PlaceKind } from '@romp/shared'
import { formatTime } from '@/lib/format'

export const KIND_LABEL: Record<PlaceKind, string> = {
  park: 'Dog park',
  vet: 'Vet clinic',
  shop: 'Pet shop',
}

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday']

export const weekdayName = (day: number) => WEEKDAYS[day % 7] ?? ''

/** A time on the place's own clock. No zone's clocks changed on this date. */
const clockTime = (minute: number) => formatTime(new Date(2025, 7, 3, 0, minute))

export const addressOf = ({ address, city, state }: Pick<Place, 'address' | 'city' | 'state'>) =>
  [address, city, state].filter(Boolean).join(', ')

/** "Closes 6:00 PM", "Opens tomorrow 9:00 AM" or "Opens Monday 9:00 AM". */
export function nextChangeOf({ isOpen, today, change }: OpenState): string | undefined {
  if (!change) return isOpen ? '24 hours' : undefined
  const { inDays, minute } = change
  const isTonight = isOpen && inDays === 1 && minute < MINUTES_A_DAY / 4
  const day = inDays === 1 ? 'tomorrow ' : `${weekdayName(today + inDays)} `
  return `${isOpen ? 'Closes' : 'Opens'} ${inDays === 0 || isTonight ? '' : day}${clockTime(minute)}`
}

/** One line for each time that a day opens. */
export function dayHours(spans: [number, number][] = []): string {
  const lines = spans.map(([opens, closes]) =>
    closes - opens >= MINUTES_A_DAY ? '24 hours' : `${clockTime(opens)} – ${clockTime(closes)}`,
  )
  return lines.join('\n') || 'Closed'
}
