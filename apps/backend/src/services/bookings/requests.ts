import { and, eq } from 'drizzle-orm'
import type { z } from 'zod'
import {
  bookingFee,
  formatCents,
  instantIn,
  isLateToCancel,
  priceOf,
  splitCharge,
  type bookingInput,
} from '@romp/shared'
import { transact, type Context } from '../../context'
import { only } from '../../db/rows'
import { bookings } from '../../db/schema/bookings'
import { invalid, Refusal } from '../../errors'
import { isPremium, lockAccount } from '../accounts/account'
import { requireOwnDog } from '../dogs/dogs'
import { requirePayments } from '../payments/payment-service'
import { getProvider } from '../providers/profiles'
import { requireVisible } from '../visibility/visibility'
import { addSlot, isTaken } from './calendar'
import { makePaymentCalls } from './payments'
import { saveBooking, selectBooking } from './record'
import { presentBooking } from './view'

type BookingInput = z.output<typeof bookingInput>
type Wish = Pick<BookingInput, 'service' | 'start' | 'end' | 'sessions'>

async function priceWish(ctx: Context, ownerId: string, providerId: string, wish: Wish) {
  if (ownerId === providerId) throw invalid('providerId', 'You cannot book yourself')
  const provider = await getProvider(ctx, ownerId, providerId)
  const { timeZone, payoutAccountId } = provider
  const order = {
    service: wish.service,
    sessions: wish.sessions,
    start: instantIn(timeZone, wish.start),
    end: instantIn(timeZone, wish.end),
  }
  const price = priceOf(provider, order, ctx.clock.now())
  if ('field' in price) throw invalid(price.field, price.message)
  const { amountCents } = price
  const money = { feeCents: bookingFee(amountCents), ...splitCharge(amountCents, 0) }
  return { ...order, ...price, ...money, timeZone, payoutAccountId }
}

export async function quoteBooking(ctx: Context, ownerId: string, providerId: string, wish: Wish) {
  const terms = await priceWish(ctx, ownerId, providerId, wish)
  return {
    ...terms,
    isTaken: await isTaken(ctx, providerId, terms),
    isSoon: isLateToCancel(terms, ctx.clock.now()),
  }
}

/** The row comes before the authorisation, so that no hold can exist without a record of it. */
function placeRequest(ctx: Context, ownerId: string, input: BookingInput): Promise<string> {
  const { clientId, providerId, dogId, notes, shownCents } = input
  return transact(ctx, async (ctx) => {
    // Neither account can close meanwhile. A fixed order lets two people book each other at once.
    if (providerId < ownerId) await lockAccount(ctx, providerId)
    const owner = await lockAccount(ctx, ownerId)
    const [repeated] = await ctx.db
      .select({ id: bookings.id })
      .from(bookings)
      .where(and(eq(bookings.ownerId, ownerId), eq(bookings.clientId, clientId)))
    if (repeated) return repeated.id
    if (providerId > ownerId) await lockAccount(ctx, providerId)
    await requireVisible(ctx, providerId, ownerId)

    const dog = await requireOwnDog(ctx, ownerId, dogId)
    const terms = await priceWish(ctx, ownerId, providerId, input)
    if (shownCents !== undefined && shownCents !== terms.amountCents) {
      const message = `The price is now ${formatCents(terms.amountCents)}. Nothing was booked.`
      throw new Refusal('conflict', message, { reason: 'price_changed' })
    }
    const now = ctx.clock.now()
    const row = only(
      await ctx.db
        .insert(bookings)
        .values({
          ...terms,
          clientId,
          ownerId,
          providerId,
          dogId,
          dogName: dog.name,
          notes,
          priority: isPremium(owner, now),
          state: 'requested',
          funds: 'authorizing',
          createdAt: now,
        })
        .returning(),
    )
    await saveBooking(ctx, { ...row, slots: [await addSlot(ctx, row, terms)] }, {})
    return row.id
  })
}

export async function requestBooking(ctx: Context, ownerId: string, input: BookingInput) {
  requirePayments(ctx)
  const id = await placeRequest(ctx, ownerId, input)
  const [placed] = await selectBooking(ctx, id)
  if (placed?.funds === 'authorizing') await makePaymentCalls(ctx, id)
  const [booking] = await selectBooking(ctx, id)
  if (!booking) {
    throw new Refusal('payment_failed', 'Your payment did not go through. Nothing was booked.')
  }
  if (booking.funds === 'authorizing') {
    const message = 'Your payment is slow to confirm. Try again: you will not pay twice.'
    throw new Refusal('unavailable', message, { reason: 'payment_pending' })
  }
  return presentBooking(ctx, { userId: ownerId }, id)
}
