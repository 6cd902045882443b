import {
  isLateToCancel,
  stateAfter,
  unscheduledSessions,
  type BookingAction,
  type BookingRole,
} from '@romp/shared'
import type { SlotRow } from '../../db/schema/bookings'
import type { BookingRecord } from './record'

const isBookedIn = ({ state }: BookingRecord) => state === 'paid' || state === 'in_progress'

export const canSchedule = (booking: BookingRecord) =>
  isBookedIn(booking) && unscheduledSessions(booking) > 0

/** The first session is the booking's start. An owner's late change is a late cancellation. */
export const canRemove = (booking: BookingRecord, slot: SlotRow, role: BookingRole, now: Date) =>
  isBookedIn(booking) &&
  slot.start > booking.start &&
  (role === 'owner' ? !isLateToCancel(slot, now) : slot.start > now)

/** What one side can do now. */
export function actionsOf(
  booking: BookingRecord,
  role: BookingRole,
  isReviewed: boolean,
  now: Date,
): BookingAction[] {
  const moves = (['accept', 'decline', 'cancel', 'dispute'] as const).filter((event) =>
    stateAfter(booking, event, role, now),
  )
  if (role === 'provider') return moves
  const ownersAlone = [
    booking.state === 'accepted' && 'pay',
    booking.state === 'completed' && !isReviewed && booking.providerId !== null && 'review',
    canSchedule(booking) && 'schedule',
  ] as const
  return [...moves, ...ownersAlone.filter((action) => action !== false)]
}
