import { randomUUID } from 'node:crypto'
import { sql } from 'drizzle-orm'
import { beforeEach, expect, test } from 'vitest'
import { DAY, HOUR, MINUTE } from '@romp/shared'
import {
  bookingPair,
  byId,
  cancelOf,
  fakePayments,
  ledgerOf,
  signUpClient,
} from '../support/bookings'
import type { FakePayments } from '../support/payments'
import { serverForFile } from '../support/use-server'

// The embedded database has one connection, so nothing could race on it.
const server = await serverForFile({ engine: 'postgres', settings: { LOG_LEVEL: 'silent' } })
const CHARGED_ONCE = ['authorize 4000', 'capture 4000']
const times = <Result>(count: number, act: () => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, act))

let payments: FakePayments
beforeEach(() => void (payments = fakePayments(server)))

test('of two overlapping requests accepted at once, one wins and the other is not charged', async () => {
  const { owner, provider } = await bookingPair(server)
  const rival = await signUpClient(server, provider.id)
  for (let day = 1; day <= 10; day++) {
    const inHours = day * 24
    const requests = [
      await owner.request({ inHours }),
      await rival.request({ inHours: inHours + 0.5 }),
    ]
    const results = await Promise.allSettled(
      requests.map((each) => provider.call('acceptBooking', byId(each))),
    )
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { context: { reason: 'time_taken' } } },
    ])
    expect(requests.map(({ id }) => payments.movedFor(id))).toEqual(
      results.map(({ status }) => (status === 'fulfilled' ? CHARGED_ONCE : ['authorize 4000'])),
    )
  }
})

test('a double tap books, charges and refunds once', async () => {
  const { owner, provider } = await bookingPair(server)
  const clientId = randomUUID()
  const [booking, ...repeats] = await times(4, () => owner.request({ clientId }))
  if (!booking) throw new Error('No booking')
  expect(repeats.map(({ id }) => id)).toEqual([booking.id, booking.id, booking.id])
  await times(4, () => provider.call('acceptBooking', byId(booking)))
  await times(4, () => owner.call('payBooking', byId(booking)))
  await times(4, () => owner.call('cancelBooking', cancelOf(booking)))
  expect(payments.heldFor(owner.id)).toEqual([booking.id])
  expect(payments.movedFor(booking.id)).toEqual([...CHARGED_ONCE, 'refund 4000'])
})

test('a crash between capture and commit is mended on restart', async () => {
  const { owner, provider, read } = await bookingPair(server)
  const request = await owner.request()
  // From the capture on, nothing can be committed: the database is left as a crash would leave it.
  const { db } = server.ctx
  payments.timeoutMs = MINUTE
  payments.afterMoving = () => db.execute(sql`alter table bookings rename to unreachable`)
  await expect(provider.call('acceptBooking', byId(request))).rejects.toMatchObject({ status: 500 })
  await server.restart(() => db.execute(sql`alter table unreachable rename to bookings`))
  payments.recover()
  fakePayments(server, payments)
  expect(payments.movedFor(request.id)).toEqual(CHARGED_ONCE)
  expect(await read(request)).toMatchObject({ state: 'accepted', chargedCents: 0 })

  await server.sweep()
  expect(await read(request)).toMatchObject({ state: 'paid', chargedCents: 4000 })
  expect(payments.movedFor(request.id)).toEqual(CHARGED_ONCE)
  expect(await ledgerOf(server, request)).toEqual({ charge: 4000 })
})

test('several sweeps catching up at once start, finish and pay out once', async () => {
  const { provider, book } = await bookingPair(server)
  await provider.call('setUpPayouts')
  const booking = await book()
  server.clock.advance(30 * DAY)
  await times(4, () => server.sweep())
  expect(payments.movedFor(booking.id)).toEqual([...CHARGED_ONCE, 'payout 3400'])
  const { items } = await provider.call('listNotifications', { query: {} })
  expect(items.filter(({ title }) => title === 'Payout sent')).toHaveLength(1)
})

test('a refused authorisation books nothing, and a slow one is finished by its retry', async () => {
  const { owner, provider } = await bookingPair(server)
  const clientId = randomUUID()
  payments.failNext('refuse')
  await expect(owner.request({ clientId })).rejects.toMatchObject({ status: 402 })
  payments.failNext('late')
  await expect(owner.request({ clientId })).rejects.toMatchObject({ status: 503 })
  expect(await provider.call('listBookingRequests', { query: {} })).toMatchObject({ total: 0 })
  payments.answerLate()
  const { id } = await owner.request({ clientId })
  expect(payments.heldFor(owner.id)).toEqual([id])
})

test('after a failed capture the owner has 24 h to pay again', async () => {
  const { owner, book, read } = await bookingPair(server)
  for (let count = 0; count < 3; count++) payments.failNext('refuse', 'capture')
  const [saved, lapsed] = [await book(), await book({ inHours: 80 })]
  expect(saved).toMatchObject({ state: 'accepted', funds: 'unpaid' })
  await expect(owner.call('payBooking', byId(saved))).rejects.toMatchObject({ status: 402 })
  await server.pass(24 * HOUR - 1)
  expect(await owner.call('payBooking', byId(saved))).toMatchObject({ state: 'paid' })
  await server.pass(1)
  expect(await read(lapsed)).toMatchObject({ state: 'cancelled', refundCents: 0 })
  expect(payments.movedFor(lapsed.id)).toEqual(['authorize 4000', 'release 4000'])
})

test('a capture that lands after a cancellation is refunded in full', async () => {
  const { owner, book } = await bookingPair(server)
  payments.failNext('lost', 'capture')
  const booking = await book({ inHours: 2 })
  await owner.call('cancelBooking', cancelOf(booking))
  expect(payments.movedFor(booking.id)).toEqual([...CHARGED_ONCE, 'refund 4000'])
})
