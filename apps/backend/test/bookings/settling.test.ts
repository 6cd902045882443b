import { eq, sql } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import { DAY, HOUR } from '@romp/shared'
import { users } from '../../src/db/schema/accounts'
import { bookings } from '../../src/db/schema/bookings'
import { sqlState } from '../../src/errors'
import { forgetPerson, hasUnsettledMoney } from '../../src/services/bookings/leaving'
import {
  bookingPair,
  byId,
  cancelOf,
  ledgerOf,
  signUpAdmin,
  slotIn,
  TRAINER_OFFER,
} from '../support/bookings'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()
const admin = await signUpAdmin(server)
const problemWith = (booking: { id: string }) => ({
  ...byId(booking),
  body: { reason: 'Nobody came' },
})

describe('after the start', () => {
  test('earnings are held for 48 h, due until payouts are set up, then paid', async () => {
    const { owner, provider, book } = await bookingPair(server)
    const totals = async () => (await provider.call('listEarnings', { query: {} })).totals
    const booking = await book({ inHours: 1 })
    await server.pass(50 * HOUR - 1)
    expect(await totals()).toEqual({ held: 3400, due: 0, paid: 0 })
    await server.pass(1)
    expect(await totals()).toEqual({ held: 0, due: 3400, paid: 0 })
    await expect(owner.call('disputeBooking', problemWith(booking))).rejects.toMatchObject({
      status: 409,
    })
    await provider.call('setUpPayouts')
    expect(await totals()).toEqual({ held: 0, due: 0, paid: 3400 })
  })

  test.each([
    [{ outcome: 'full' }, { refund: 4000 }],
    [
      { outcome: 'partial', refundCents: 1000 },
      { refund: 1000, fee: 450, shelter: 45, payout: 2550 },
    ],
    [{ outcome: 'none' }, { fee: 600, shelter: 60, payout: 3400 }],
  ] as const)('a dispute holds the payout until it is resolved: %j', async (body, entries) => {
    const { owner, provider, book } = await bookingPair(server)
    await provider.call('setUpPayouts')
    const booking = await book({ inHours: 1 })
    await server.pass(49 * HOUR)
    await owner.call('disputeBooking', problemWith(booking))
    await server.pass(5 * DAY)
    expect(await ledgerOf(server, booking)).toEqual({ charge: 4000 })
    expect(await admin.call('listDisputes', { query: {} })).toMatchObject({
      items: [{ id: booking.id, dispute: { reason: 'Nobody came' } }],
      counts: { open: 1 },
    })
    const tooMuch = { ...byId(booking), body: { outcome: 'partial' as const, refundCents: 4001 } }
    await expect(admin.call('resolveDispute', tooMuch)).rejects.toMatchObject({ status: 400 })
    await admin.call('resolveDispute', { ...byId(booking), body })
    expect(await ledgerOf(server, booking)).toEqual({ charge: 4000, ...entries })
    await expect(admin.call('resolveDispute', { ...byId(booking), body })).rejects.toMatchObject({
      status: 409,
    })
  })

  test('the owner leaves one review, once it is completed', async () => {
    const { owner, provider, book } = await bookingPair(server)
    const [first, second] = [await book({ inHours: 1 }), await book({ inHours: 2 })]
    const review = (booking: { id: string }, stars: number) =>
      owner.call('reviewBooking', { ...byId(booking), body: { stars } })
    await expect(review(first, 5)).rejects.toMatchObject({ status: 409 })
    await server.pass(3 * HOUR)
    await review(first, 5)
    await review(second, 4)
    await expect(review(first, 1)).rejects.toMatchObject({ status: 409 })
    const params = { userId: provider.id }
    expect(await admin.call('getProvider', { params })).toMatchObject({
      ratingAvg: 4.5,
      reviewCount: 2,
    })
    expect((await admin.call('listProviderReviews', { params, query: {} })).items).toHaveLength(2)
  })
})

describe('a package of three sessions for $100', () => {
  async function bookPackage() {
    const pair = await bookingPair(server, TRAINER_OFFER)
    const booking = await pair.book({ service: 'package', inHours: 48 })
    const schedule = (inHours: number) =>
      pair.owner.call('scheduleSession', { ...byId(booking), body: slotIn(server, inHours) })
    return { ...pair, booking, schedule }
  }

  test('is scheduled one by one, and completes with its last session', async () => {
    const { provider, book, booking, schedule, read } = await bookPackage()
    await book({ service: 'session', inHours: 60 })
    await expect(schedule(60.5)).rejects.toMatchObject({ context: { reason: 'time_taken' } })
    const { slots } = await schedule(200)
    await provider.call('removeSession', { params: { id: booking.id, slotId: slots[1]?.id ?? '' } })
    await schedule(72)
    await server.pass(100 * HOUR)
    expect(await read(booking)).toMatchObject({ state: 'in_progress', amountCents: 10_000 })
    await schedule(10)
    await expect(schedule(20)).rejects.toMatchObject({ status: 409 })
    await server.pass(11 * HOUR)
    expect(await read(booking)).toMatchObject({ state: 'completed', refundCents: 0 })
  })

  test('refunds unused sessions, and half of one that is under 24 h away', async () => {
    const { owner, booking, schedule, read } = await bookPackage()
    await server.pass(50 * HOUR)
    expect(await read(booking)).toMatchObject({ cancelRefundCents: 6667 })
    await schedule(10)
    expect(await owner.call('cancelBooking', cancelOf(booking))).toMatchObject({
      refundCents: 5000,
    })
  })

  test('carries on after a dismissed dispute, and refunds what is never scheduled', async () => {
    const { owner, booking, read } = await bookPackage()
    await server.pass(50 * HOUR)
    await owner.call('disputeBooking', problemWith(booking))
    await admin.call('resolveDispute', { ...byId(booking), body: { outcome: 'none' } })
    expect(await read(booking)).toMatchObject({ state: 'in_progress' })
    await server.pass(182 * DAY)
    expect(await ledgerOf(server, booking)).toMatchObject({ refund: 6667, fee: 500 })
  })
})

describe('leaving', () => {
  test('a closed account cancels under the normal rules, and its money records stay', async () => {
    const { owner, provider, book } = await bookingPair(server)
    const [late, early] = [await book({ inHours: 10, notes: 'Key is under the mat' }), await book()]
    await owner.call('deleteMe')
    expect(await hasUnsettledMoney(server.ctx, owner.id)).toBe(true)
    await server.sweep()
    expect(await hasUnsettledMoney(server.ctx, owner.id)).toBe(false)
    expect(await ledgerOf(server, early)).toEqual({ charge: 4000, refund: 4000 })

    await forgetPerson(server.ctx, owner.id)
    await server.ctx.db.delete(users).where(eq(users.id, owner.id))
    await provider.call('setUpPayouts')
    expect(await provider.call('getBooking', byId(late))).toMatchObject({
      owner: null,
      dogName: null,
      notes: '',
    })
    expect(await ledgerOf(server, late)).toMatchObject({ refund: 2000, payout: 1700 })
  })

  test('a dog cannot be deleted out of an open booking', async () => {
    const { owner, book, read } = await bookingPair(server)
    const booking = await book({ inHours: 1 })
    await expect(owner.call('deleteDog', byId(owner.dog))).rejects.toMatchObject({ status: 409 })
    await server.pass(2 * HOUR)
    await owner.call('deleteDog', byId(owner.dog))
    expect(await read(booking)).toMatchObject({
      state: 'completed',
      dogId: null,
      chargedCents: 4000,
    })
  })
})

test('the database refuses to change the ledger, or to lose a cent', async () => {
  const { id } = await (await bookingPair(server)).book()
  const failureOf = (query: Promise<unknown>) => query.then(() => 'none', sqlState)
  const { db } = server.ctx
  for (const statement of [
    'update ledger_entries set cents = 1',
    'delete from ledger_entries',
    'truncate ledger_entries',
  ]) {
    expect(await failureOf(db.execute(sql.raw(statement)))).toBe('23001')
  }
  expect(
    await failureOf(db.update(bookings).set({ refundCents: 1 }).where(eq(bookings.id, id))),
  ).toBe('23514')
})
