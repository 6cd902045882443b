/** Makes the payment calls that a booking is owed, each between two short transactions. */
import { eq } from 'drizzle-orm'
import { HOUR, SECOND } from '@romp/shared'
import { transact, type Context } from '../../context'
import { bookings } from '../../db/schema/bookings'
import { askPayments, paymentService, type PaymentAnswer } from '../payments/payment-service'
import { enter } from './ledger'
import { catchUp, move, settlement } from './lifecycle'
import { announce } from './notices'
import { nextPaymentCall, type PaymentCall } from './payment-calls'
import {
  lockBooking,
  refreshParties,
  saveBooking,
  selectBooking,
  type BookingRecord,
} from './record'

const FIRST_RETRY_MS = 5 * SECOND
const LAST_RETRY_MS = HOUR

/** The next call, whatever it is, gets a new key and may go at once. */
const answered = ({ paymentStep }: BookingRecord) => ({
  paymentStep: paymentStep + 1,
  paymentFailures: 0,
  paymentDueAt: null,
})

const retryLater = (ctx: Context, { paymentFailures }: BookingRecord) => ({
  paymentFailures: paymentFailures + 1,
  paymentDueAt: new Date(
    ctx.clock.now().getTime() + Math.min(LAST_RETRY_MS, FIRST_RETRY_MS * 2 ** paymentFailures),
  ),
})

async function recordSuccess(ctx: Context, booking: BookingRecord, call: PaymentCall, ref: string) {
  const now = ctx.clock.now()
  const done = answered(booking)
  switch (call.movement) {
    case 'authorize': {
      const placed = await saveBooking(ctx, booking, { ...done, funds: 'held', paymentRef: ref })
      if (placed.state === 'requested') await announce(ctx, placed, 'request')
      return
    }
    case 'capture': {
      await enter(ctx, booking, 'charge', call.cents, ref)
      const charged = { ...done, funds: 'charged', chargedCents: call.cents } as const
      if (booking.state === 'accepted') await move(ctx, booking, 'capture', 'system', charged)
      // It ended while the answer was on its way, so all of the money goes back.
      else
        await saveBooking(ctx, booking, { ...charged, ...settlement(call.cents, call.cents, now) })
      return
    }
    case 'release':
      return refreshParties(ctx, await saveBooking(ctx, booking, { ...done, funds: 'released' }))
    case 'refund':
      await enter(ctx, booking, 'refund', call.cents, ref)
      return refreshParties(ctx, await saveBooking(ctx, booking, { ...done, refundedAt: now }))
    case 'payout':
      await enter(ctx, booking, 'payout', call.cents, ref)
      return announce(ctx, await saveBooking(ctx, booking, { ...done, paidOutAt: now }), 'payout')
  }
}

async function recordRefusal(ctx: Context, booking: BookingRecord, { movement }: PaymentCall) {
  if (movement === 'authorize') {
    // Nobody has seen it and no money is held, so the owner can try again from the start.
    await ctx.db.delete(bookings).where(eq(bookings.id, booking.id))
  } else if (movement === 'capture') {
    const unpaid = await saveBooking(ctx, booking, { ...answered(booking), funds: 'unpaid' })
    if (unpaid.state === 'accepted') await announce(ctx, unpaid, 'unpaid')
  } else {
    // What we owe is never given up.
    await saveBooking(ctx, booking, { ...answered(booking), ...retryLater(ctx, booking) })
  }
}

function record(ctx: Context, id: string, call: PaymentCall, answer: PaymentAnswer | null) {
  return transact(ctx, async (ctx) => {
    const locked = await lockBooking(ctx, id)
    // Another request or node may have made the same call and recorded it first.
    if (!locked || nextPaymentCall(locked)?.key !== call.key) return
    const booking = await catchUp(ctx, locked)
    if (!answer) await saveBooking(ctx, booking, retryLater(ctx, booking))
    else if (answer.ok) await recordSuccess(ctx, booking, call, answer.ref)
    else await recordRefusal(ctx, booking, call)
  })
}

/** Stops at the first call that does not succeed. The sweep takes it up from there. */
export async function makePaymentCalls(ctx: Context, id: string): Promise<void> {
  if (!paymentService(ctx)) return
  for (;;) {
    const [booking] = await selectBooking(ctx, id)
    const call = booking && nextPaymentCall(booking)
    if (!call) return
    const { movement, ...order } = call
    const answer = await askPayments(ctx, (service) => service[movement](order))
    if (answer?.ok === false) ctx.log.info({ ...answer, key: call.key }, 'A payment was refused')
    await record(ctx, id, call, answer)
    if (!answer?.ok) return
  }
}
