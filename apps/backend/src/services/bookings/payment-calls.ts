import { STATES_OF_GROUP } from '@romp/shared'
import type { BookingRow } from '../../db/schema/bookings'
import type { Movement, PaymentOrder } from '../payments/payment-service'

export interface PaymentCall extends PaymentOrder {
  movement: Movement
}

/**
 * The call that a booking is owed next. It is read from the committed row alone and stays the same,
 * key included, until its answer is committed. So any node can repeat it after a crash or a timeout.
 */
export function nextPaymentCall(booking: BookingRow): PaymentCall | null {
  const { funds, amountCents, refundCents, providerCents, paymentRef, payoutAccountId } = booking
  const call = (movement: Movement, cents: number, subject = paymentRef) => ({
    movement,
    cents,
    subject,
    key: `${booking.id}:${booking.paymentStep}:${movement}`,
  })

  switch (funds) {
    case 'authorizing':
      return call('authorize', amountCents, booking.ownerId ?? '')
    case 'capturing':
      return call('capture', amountCents)
    case 'held':
    case 'unpaid':
      return STATES_OF_GROUP.cancelled.includes(booking.state) ? call('release', amountCents) : null
    case 'charged':
      if (!booking.settledAt) return null
      if (refundCents > 0 && !booking.refundedAt) return call('refund', refundCents)
      return providerCents > 0 && !booking.paidOutAt && payoutAccountId
        ? call('payout', providerCents, payoutAccountId)
        : null
    case 'released':
      return null
  }
}
