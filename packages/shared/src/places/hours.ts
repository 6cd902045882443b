import { TZDate } from '@date-fns/tz'
import type { Place } from './schemas'

export const MINUTES_A_DAY = 24 * 60
const MINUTES_A_WEEK = 7 * MINUTES_A_DAY

export interface OpenState {
  isOpen: boolean
  /** The weekday at the place, where 0 is Sunday. */
  today: number
  /** When it next opens or closes, on the place's clock. Null if it never does. */
  change: { inDays: number; minute: number } | null
}

/** Whether a place is open, in its own time zone. Null when its hours cannot be read. */
export function openState(
  { hoursJson, timeZone }: Pick<Place, 'hoursJson' | 'timeZone'>,
  now: number,
): OpenState | null {
  if (!hoursJson?.week) return null
  const { week } = hoursJson
  const local = new TZDate(now, timeZone)
  const today = local.getDay()
  const minute = local.getHours() * 60 + local.getMinutes()

  // In minutes from today's midnight, from yesterday (whose night may still run) to a week on.
  const spans = [-1, 0, 1, 2, 3, 4, 5, 6, 7].flatMap((inDays) =>
    (week[(today + inDays + 7) % 7] ?? []).map(([opens, closes]) => ({
      opens: opens + inDays * MINUTES_A_DAY,
      closes: closes + inDays * MINUTES_A_DAY,
    })),
  )
  let closing = minute
  for (const { opens, closes } of spans) if (opens <= closing) closing = Math.max(closing, closes)

  const isOpen = closing > minute
  const at = isOpen ? closing : spans.find(({ opens }) => opens > minute)?.opens
  if (at === undefined || at - minute > MINUTES_A_WEEK) return { isOpen, today, change: null }
  const change = { inDays: Math.floor(at / MINUTES_A_DAY), minute: at % MINUTES_A_DAY }
  return { isOpen, today, change }
}
