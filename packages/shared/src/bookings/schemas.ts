import { z } from 'zod'
import { clientId, id, requiredText, text, time } from '../contract/fields'
import { person } from '../people'
import { bookingState, type BookingState } from './machine'
import { packageSessions } from './providers'
import { bookingService } from './services'

const cents = z.int().min(0)

const slotTime = z.iso
  .datetime({ offset: true, local: true })
  .describe("Without an offset, it is read on the provider's clock.")

export const slotInput = z.object({ start: slotTime, end: slotTime })

export const bookingInput = slotInput.extend({
  clientId,
  providerId: id,
  dogId: id,
  service: bookingService,
  /** Which package, when the provider has several. */
  sessions: packageSessions.nullish(),
  notes: text(1000).default(''),
  /** The total that the owner was shown. It sets no price: if that has changed, nothing is booked. */
  shownCents: cents.optional(),
})

export const bookingQuote = z.object({
  amountCents: cents,
  feeCents: cents,
  providerCents: cents,
  nights: z.int().nullable(),
  /** The provider has accepted another booking at this time. */
  isTaken: z.boolean(),
  /** It starts too soon for a cancellation to be free. */
  isSoon: z.boolean(),
})

export const reviewInput = z.object({
  stars: z.int().min(1, 'Choose from 1 to 5 stars').max(5, 'Choose from 1 to 5 stars'),
  text: text(1000).default(''),
})

export const disputeInput = z.object({ reason: requiredText(2000, 'Say what went wrong') })
const disputeOutcome = z.enum(['full', 'partial', 'none'])
export const disputeStatus = z.enum(['open', 'resolved'])

export const resolutionInput = z.object({
  outcome: disputeOutcome,
  /** The whole refund, for a partial outcome. */
  refundCents: cents.optional(),
  /** Both sides read this. */
  note: text(1000).default(''),
})

export const rejectionInput = z.object({ reason: requiredText(500, 'Say what they should fix') })

/**
 * Where the owner's money is. `capturing` waits for the payment service's answer, and `unpaid`
 * means that it refused.
 */
const bookingFunds = z.enum(['authorizing', 'held', 'capturing', 'unpaid', 'charged', 'released'])

const bookingAction = z.enum([
  'accept',
  'decline',
  'pay',
  'cancel',
  'dispute',
  'review',
  'schedule',
])

export const booking = z.object({
  id,
  /** Null once that account, or that dog, is gone. The money record stays. */
  ownerId: id.nullable(),
  providerId: id.nullable(),
  dogId: id.nullable(),
  owner: person.nullable(),
  provider: person.nullable(),
  dogName: z.string().nullable(),
  notes: z.string(),
  service: bookingService,
  start: time,
  end: time,
  timeZone: z.string(),
  nights: z.int().nullable(),
  sessions: z.int().nullable(),
  slots: z.array(z.object({ id, start: time, end: time, canRemove: z.boolean() })),
  priority: z.boolean(),
  state: bookingState,
  /** Who cancelled or declined it. `system` means that a deadline passed. */
  endedBy: z.enum(['owner', 'provider', 'system']).nullable(),
  /** When it will expire, start, finish or be paid out if nobody acts. */
  dueAt: time.nullable(),
  amountCents: cents,
  feeCents: cents,
  funds: bookingFunds,
  paymentRef: z.string(),
  chargedCents: cents,
  /** These three add up to the charge. Before it, they show how the amount will be split. */
  refundCents: cents,
  keptFeeCents: cents,
  providerCents: cents,
  refundedAt: time.nullable(),
  paidOutAt: time.nullable(),
  dispute: z
    .object({
      reason: z.string(),
      openedAt: time,
      outcome: disputeOutcome.nullable(),
      note: z.string(),
      resolvedAt: time.nullable(),
    })
    .nullable(),
  review: z.object({ stars: z.int(), text: z.string() }).nullable(),
  /** What the caller can do now. */
  actions: z.array(bookingAction),
  /** What the owner would get back if the caller cancelled now. */
  cancelRefundCents: cents.nullable(),
  createdAt: time,
})

export const disputedBooking = booking.extend({
  /** A partial refund is at least this: the price of a package's unused sessions. */
  minRefundCents: cents,
})

export const bookingGroup = z.enum(['pending', 'upcoming', 'past', 'cancelled'])

export const STATES_OF_GROUP: Record<BookingGroup, BookingState[]> = {
  pending: ['requested', 'accepted'],
  upcoming: ['paid', 'in_progress'],
  past: ['completed', 'disputed'],
  cancelled: ['cancelled', 'declined'],
}

/** `held` may still be refunded, `due` is final but not sent, and `paid` has been sent. */
export const earningStatus = z.enum(['held', 'due', 'paid'])
export const earning = booking.extend({ earningStatus })

export type Booking = z.output<typeof booking>
export type BookingAction = z.output<typeof bookingAction>
export type BookingFunds = z.output<typeof bookingFunds>
export type BookingGroup = z.output<typeof bookingGroup>
export type BookingQuote = z.output<typeof bookingQuote>
export type DisputeOutcome = z.output<typeof disputeOutcome>
export type DisputeStatus = z.output<typeof disputeStatus>
export type EarningStatus = z.output<typeof earningStatus>
