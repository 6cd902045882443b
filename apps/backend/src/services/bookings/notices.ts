import {
  ANSWER_WINDOW_HOURS,
  DISPUTE_WINDOW_HOURS,
  formatCents,
  SERVICE_TERMS,
  type BookingEvent,
  type BookingRole,
} from '@romp/shared'
import type { Context } from '../../context'
import type { BookingRow } from '../../db/schema/bookings'
import { notify } from '../notifications/notifications'
import { refreshParties } from './record'

type News = BookingEvent | 'request' | 'unpaid' | 'payout' | 'schedule' | 'unschedule' | 'review'

/** A side that has no line is not told. */
type Wording = { title: string } & Partial<Record<BookingRole, string>>

const toBoth = (title: string, line: string) => ({ title, owner: line, provider: line })

const outcome = (title: string, booking: BookingRow): Wording => {
  const { chargedCents, refundCents, providerCents } = booking
  if (chargedCents === 0) return toBoth(title, 'Nothing was charged.')
  return {
    title,
    owner: refundCents > 0 ? `You get ${formatCents(refundCents)} back.` : 'There is no refund.',
    provider:
      providerCents > 0 ? `You earn ${formatCents(providerCents)}.` : 'It is refunded in full.',
  }
}

/** No notice names anyone, so it can outlast a block or a purge, as the booking does. */
const WORDING: Record<News, (booking: BookingRow) => Wording | null> = {
  request: ({ priority, amountCents }) => ({
    title: priority ? 'Priority booking request' : 'Booking request',
    owner: `${formatCents(amountCents)} is on hold until it is accepted.`,
    provider: `Answer before it starts, within ${ANSWER_WINDOW_HOURS} hours.`,
  }),
  // The capture follows at once, and its answer is the news.
  accept: () => null,
  capture: ({ chargedCents, providerCents }) => ({
    title: 'Booking confirmed',
    owner: `It was accepted, and you paid ${formatCents(chargedCents)}.`,
    provider: `It is paid for. You will earn ${formatCents(providerCents)}.`,
  }),
  unpaid: () => ({
    title: 'Booking accepted, but not paid',
    owner: 'Your payment did not go through. Pay again to keep the booking.',
    provider: 'The payment did not go through. The owner can try again.',
  }),
  decline: (booking) => outcome('Request declined', booking),
  expire: (booking) =>
    outcome(booking.acceptedAt ? 'Booking not paid in time' : 'Request expired', booking),
  cancel: (booking) => outcome('Booking cancelled', booking),
  start: () => toBoth('Booking started', 'It is under way.'),
  finish: () => ({
    title: 'Booking completed',
    owner: `Leave a review, or report a problem within ${DISPUTE_WINDOW_HOURS} hours.`,
    provider: `Your payout follows in ${DISPUTE_WINDOW_HOURS} hours.`,
  }),
  settle: (booking) =>
    booking.refundCents > 0 ? outcome('Unused sessions refunded', booking) : null,
  dispute: () => toBoth('Problem reported', 'The payout is held while we look into it.'),
  resolve: (booking) => outcome('Problem resolved', booking),
  resume: () => toBoth('Problem resolved', 'There is no refund, and the booking carries on.'),
  payout: ({ providerCents }) => ({
    title: 'Payout sent',
    provider: `${formatCents(providerCents)} is on its way to you.`,
  }),
  schedule: () => toBoth('Session scheduled', 'It is on the calendar.'),
  unschedule: () => toBoth('Session removed', 'It can be scheduled again.'),
  review: () => ({ title: 'New review', provider: 'The owner left a review.' }),
}

/** Tells both sides of a change. `about` is the time to name, when it is not the booking's start. */
export async function announce(ctx: Context, booking: BookingRow, news: News, about?: Date) {
  if (booking.funds === 'authorizing') return
  refreshParties(ctx, booking)
  const wording = WORDING[news](booking)
  if (!wording) return
  const day = (about ?? booking.start).toLocaleDateString('en-US', {
    timeZone: booking.timeZone,
    weekday: 'short',
    month: 'short',
    day: 'numeric',
  })
  for (const [userId, line] of [
    [booking.ownerId, wording.owner],
    [booking.providerId, wording.provider],
  ]) {
    if (!userId || !line) continue
    await notify(ctx, [userId], {
      kind: 'booking',
      title: wording.title,
      body: `${SERVICE_TERMS[booking.service].label} on ${day}. ${line}`,
      target: { bookingId: booking.id },
    })
  }
}
