import { metresBetween, type Pin, type Point } from '@romp/shared'
import type { Reading } from '../reading'

export type Order = 'nearest' | 'quietest' | 'busiest'

export interface Listed {
  pin: Pin
  metres: number
  reading: Reading
}

const DIRECTION: Record<Order, number> = { nearest: 0, quietest: 1, busiest: -1 }

/** Parks whose count is unknown come last in both orders of count. Ties go to the nearer. */
export function listPlaces(
  pins: Pin[],
  from: Point,
  order: Order,
  readingOf: (pin: Pin) => Reading,
): Listed[] {
  const rank = ({ reading: { count } }: Listed) =>
    order === 'nearest' ? 0 : count === null ? Number.MAX_SAFE_INTEGER : count * DIRECTION[order]
  return pins
    .map((pin) => ({ pin, metres: metresBetween(from, pin), reading: readingOf(pin) }))
    .sort((a, b) => rank(a) - rank(b) || a.metres - b.metres)
}
