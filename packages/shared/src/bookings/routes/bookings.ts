import { z } from 'zod'
import { byId, id, listOf, pageQuery } from '../../contract/fields'
import type { RouteTable } from '../../contract/route'
import { HOUR } from '../../time'
import {
  booking,
  bookingGroup,
  bookingInput,
  disputeInput,
  reviewInput,
  slotInput,
} from '../schemas'

const onBooking = { method: 'POST', access: 'user', params: byId, answer: booking } as const

export const bookingLifeRoutes = {
  requestBooking: {
    method: 'POST',
    path: '/bookings',
    summary: 'Asks a provider for a booking, and authorises its payment.',
    access: 'user',
    limit: { count: 300, windowMs: HOUR },
    body: bookingInput,
    answer: booking,
  },
  listBookings: {
    method: 'GET',
    path: '/bookings',
    summary: 'Your bookings on either side. Open groups are soonest first, the rest latest first.',
    access: 'user',
    query: z.object({ group: bookingGroup.optional(), ...pageQuery(30) }),
    answer: listOf(booking).extend({ counts: z.record(bookingGroup, z.int()) }),
  },
  getBooking: {
    ...onBooking,
    method: 'GET',
    path: '/bookings/:id',
    summary: 'One of your bookings.',
  },
  acceptBooking: {
    ...onBooking,
    path: '/bookings/:id/accept',
    summary: 'Accepts a request as its provider, and captures the payment.',
  },
  declineBooking: {
    ...onBooking,
    path: '/bookings/:id/decline',
    summary: 'Declines a request as its provider, and releases the hold.',
  },
  payBooking: {
    ...onBooking,
    path: '/bookings/:id/pay',
    summary: 'Retries a failed capture, as the owner.',
    limit: { count: 120, windowMs: HOUR },
  },
  cancelBooking: {
    ...onBooking,
    path: '/bookings/:id/cancel',
    summary: 'Cancels and refunds. It refuses if `shownRefundCents` is no longer the refund.',
    body: z.object({ shownRefundCents: z.int().optional() }),
  },
  disputeBooking: {
    ...onBooking,
    path: '/bookings/:id/dispute',
    summary: 'Reports a problem as the owner, which holds the payout until an admin decides.',
    body: disputeInput,
  },
  reviewBooking: {
    ...onBooking,
    path: '/bookings/:id/review',
    summary: "Leaves the owner's one review of a completed booking.",
    body: reviewInput,
  },
  scheduleSession: {
    ...onBooking,
    path: '/bookings/:id/sessions',
    summary: 'Schedules another session of a paid package, as the owner.',
    limit: { count: 120, windowMs: HOUR },
    body: slotInput,
  },
  removeSession: {
    ...onBooking,
    method: 'DELETE',
    path: '/bookings/:id/sessions/:slotId',
    summary: 'Takes a later session off the calendar, to be scheduled again.',
    params: byId.extend({ slotId: id }),
  },
} as const satisfies RouteTable
