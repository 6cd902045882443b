import { DAY, HOUR, MINUTE, SECOND } from '../time'

/** An app in the foreground pings this often. */
export const PING_EVERY_MS = MINUTE
export const ACTIVE_FOR_MS = 5 * MINUTE

/** Someone who keeps typing says so this often, and is believed for twice as long. */
export const TYPING_EVERY_MS = 3 * SECOND
export const TYPING_LASTS_MS = 2 * TYPING_EVERY_MS

export interface Presence {
  /** Green, amber, or words alone. */
  level: 'active' | 'recent' | 'away'
  label: string
  /** The first millisecond at which this is no longer true. */
  changesAt: number
}

/** What to show of someone last active at `lastActiveAt`. Both times are the server's. */
export function presenceAt(lastActiveAt: number, now: number): Presence {
  const age = now - lastActiveAt
  if (age < ACTIVE_FOR_MS) {
    return { level: 'active', label: 'Active now', changesAt: lastActiveAt + ACTIVE_FOR_MS }
  }
  const count = (unit: number) => Math.floor(age / unit)
  const next = (unit: number, lastAge = Infinity) =>
    lastActiveAt + Math.min((count(unit) + 1) * unit, lastAge + 1)
  if (age <= HOUR) {
    return { level: 'recent', label: `Active ${count(MINUTE)}m ago`, changesAt: next(MINUTE, HOUR) }
  }
  return age <= DAY
    ? { level: 'away', label: `Last active ${count(HOUR)}h ago`, changesAt: next(HOUR, DAY) }
    : { level: 'away', label: `Last active ${count(DAY)}d ago`, changesAt: next(DAY) }
}
