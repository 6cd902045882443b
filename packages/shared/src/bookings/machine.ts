import { z } from 'zod'
import { DAY, HOUR } from '../time'
import { shareOf } from './money'
import type { TimeSlot } from './price'

export const ANSWER_WINDOW_HOURS = 48
const PAY_WINDOW_HOURS = 24
export const FREE_CANCELLATION_HOURS = 24
export const DISPUTE_WINDOW_HOURS = 48
/** Sessions that are not scheduled this long after a package's first are refunded. */
export const PACKAGE_DAYS = 180

export const bookingState = z.enum([
  'requested',
  'accepted',
  'paid',
  'in_progress',
  'completed',
  'cancelled',
  'declined',
  'disputed',
])

export type BookingState = z.output<typeof bookingState>
export type BookingRole = 'owner' | 'provider'
export type BookingActor = BookingRole | 'admin' | 'system'
export type DeadlineEvent = 'expire' | 'start' | 'finish' | 'settle'
export type BookingEvent =
  DeadlineEvent | 'accept' | 'decline' | 'capture' | 'cancel' | 'dispute' | 'resolve' | 'resume'

export interface BookingFacts extends TimeSlot {
  state: BookingState
  /** How many sessions a package has. Null for any other booking. */
  sessions: number | null
  /** One for each scheduled session, or one for the whole of any other booking. */
  slots: TimeSlot[]
  chargedCents: number
  createdAt: Date
  acceptedAt: Date | null
  completedAt: Date | null
  disputedAt: Date | null
  /** When the split of the charge became final. */
  settledAt: Date | null
}

interface Transition {
  to: BookingState
  by: BookingActor[]
  when?: (booking: BookingFacts, actor: BookingActor, now: Date) => boolean
}

const later = (time: Date, ms: number) => new Date(time.getTime() + ms)
const earlier = (a: Date, b: Date) => (a < b ? a : b)

export const unscheduledSessions = ({ sessions, slots }: BookingFacts) =>
  (sessions ?? 1) - slots.length

/** Sessions, or the booking's one slot, that have not begun. */
export const unusedSessions = (booking: BookingFacts, now: Date) =>
  unscheduledSessions(booking) + booking.slots.filter(({ start }) => start > now).length

const CANCEL: Transition = { to: 'cancelled', by: ['owner', 'provider'] }
const DISPUTE: Transition = {
  to: 'disputed',
  by: ['owner'],
  when: ({ disputedAt, settledAt }) => !disputedAt && !settledAt,
}

/** Every way that a booking's state can change. */
const BOOKING_TRANSITIONS: Record<BookingState, Partial<Record<BookingEvent, Transition>>> = {
  requested: {
    accept: { to: 'accepted', by: ['provider'] },
    decline: { to: 'declined', by: ['provider'] },
    expire: { to: 'declined', by: ['system'] },
    cancel: CANCEL,
  },
  accepted: {
    capture: { to: 'paid', by: ['system'] },
    expire: { to: 'cancelled', by: ['system'] },
    cancel: CANCEL,
  },
  paid: {
    start: { to: 'in_progress', by: ['system'] },
    cancel: CANCEL,
  },
  in_progress: {
    finish: { to: 'completed', by: ['system'] },
    cancel: {
      ...CANCEL,
      when: (booking, actor, now) => actor === 'provider' || unusedSessions(booking, now) > 0,
    },
    dispute: DISPUTE,
  },
  completed: {
    settle: { to: 'completed', by: ['system'], when: ({ settledAt }) => !settledAt },
    dispute: DISPUTE,
  },
  disputed: {
    resolve: { to: 'completed', by: ['admin'] },
    resume: { to: 'in_progress', by: ['admin'], when: ({ completedAt }) => !completedAt },
  },
  cancelled: {},
  declined: {},
}

/** The state that `event` leads to, or null if this actor may not cause it now. */
export function stateAfter(
  booking: BookingFacts,
  event: BookingEvent,
  actor: BookingActor,
  now: Date,
): BookingState | null {
  const transition = BOOKING_TRANSITIONS[booking.state][event]
  const isAllowed =
    transition?.by.includes(actor) && (transition.when?.(booking, actor, now) ?? true)
  return transition && isAllowed ? transition.to : null
}

export const packageEndsAt = ({ start }: TimeSlot) => later(start, PACKAGE_DAYS * DAY)

/** What time alone will do to the booking next. It takes effect at exactly `at`. */
export function nextDeadline(booking: BookingFacts): { event: DeadlineEvent; at: Date } | null {
  const { start, createdAt, acceptedAt, completedAt } = booking
  const expiry = (from: Date, hours: number) =>
    ({ event: 'expire', at: earlier(later(from, hours * HOUR), start) }) as const

  switch (booking.state) {
    case 'requested':
      return expiry(createdAt, ANSWER_WINDOW_HOURS)
    case 'accepted':
      return expiry(acceptedAt ?? createdAt, PAY_WINDOW_HOURS)
    case 'paid':
      return { event: 'start', at: start }
    case 'in_progress': {
      const at = unscheduledSessions(booking) > 0 ? packageEndsAt(booking) : booking.end
      return { event: 'finish', at }
    }
    case 'completed':
      return completedAt && !booking.settledAt
        ? { event: 'settle', at: later(completedAt, DISPUTE_WINDOW_HOURS * HOUR) }
        : null
    default:
      return null
  }
}

/** Under 24 hours before. At exactly 24 it is not late yet. */
export const isLateToCancel = ({ start }: TimeSlot, now: Date) =>
  start.getTime() - now.getTime() < FREE_CANCELLATION_HOURS * HOUR

/** The price of a package's sessions that have not begun. */
export const unusedRefund = (booking: BookingFacts, now: Date) =>
  shareOf(booking.chargedCents, unusedSessions(booking, now), booking.sessions ?? 1)

/**
 * A provider who cancels refunds everything. An owner gets back each session that has not begun, or
 * half of one that is less than 24 hours away. Any booking but a package is one session.
 */
export function cancellationRefund(booking: BookingFacts, by: BookingRole, now: Date): number {
  if (by === 'provider') return booking.chargedCents
  const late = booking.slots.filter((slot) => slot.start > now && isLateToCancel(slot, now))
  const halves = 2 * unusedSessions(booking, now) - late.length
  return shareOf(booking.chargedCents, halves, 2 * (booking.sessions ?? 1))
}
