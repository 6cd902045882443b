import { eq } from 'drizzle-orm'
import { describe, expect, test } from 'vitest'
import { DAY, HOUR } from '@romp/shared'
import { users } from '../../src/db/schema/accounts'
import {
  bookingPair,
  byId,
  cancelOf,
  ledgerOf,
  signUpAdmin,
  signUpClient,
  slotIn,
} from '../support/bookings'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()
const admin = await signUpAdmin(server)

describe('prices', () => {
  test.each([
    ['spring', '2027-03-13T23:30:00-05:00', '2027-03-14T08:00:00-04:00'],
    ['spring, from Tokyo', '2027-03-14T07:00:00+09:00', '2027-03-15T06:00:00+09:00'],
    ['autumn', '2027-11-06T17:00:00-04:00', '2027-11-07T23:30:00-05:00'],
    ['autumn, from Tokyo', '2027-11-06T22:00:00+09:00', '2027-11-08T07:00:00+09:00'],
  ])('one night across a clock change is one night: %s', async (_, start, end) => {
    const { owner } = await bookingPair(server)
    const stay = await owner.request({ service: 'boarding', start, end })
    expect(stay).toMatchObject({ nights: 1, amountCents: 6000, timeZone: 'America/New_York' })
  })

  test("a time without an offset is on the provider's clock", async () => {
    const { owner } = await bookingPair(server)
    const wish = { start: '2027-03-13T17:00', end: '2027-03-16T17:00' }
    expect(await owner.request({ service: 'boarding', ...wish })).toMatchObject({
      start: '2027-03-13T22:00:00.000Z',
      end: '2027-03-16T21:00:00.000Z',
      amountCents: 18_000,
    })
  })

  test('the server sets the price and freezes it', async () => {
    const { owner, provider } = await bookingPair(server)
    const sent = { inHours: 72, amountCents: 1, feeCents: 0, priority: true, state: 'paid' }
    const request = await owner.request(sent)
    expect(request).toMatchObject({ amountCents: 4000, priority: false, state: 'requested' })

    const dearer = { services: ['walk' as const], rates: { walk: 9000 }, radiusKm: 5 }
    await provider.call('saveMyProvider', { body: { kind: 'sitter', ...dearer } })
    expect(await provider.call('acceptBooking', byId(request))).toMatchObject({
      state: 'paid',
      chargedCents: 4000,
      feeCents: 600,
      providerCents: 3400,
    })
    await expect(owner.request({ shownCents: 4000 })).rejects.toMatchObject({
      context: { reason: 'price_changed' },
    })
  })

  test.each([
    ['start', { inHours: 0 }],
    ['start', { inHours: 366 * 24 }],
    ['end', { hours: 0 }],
    ['end', { hours: 13 }],
    ['end', { service: 'boarding', hours: 2 }],
    ['service', { service: 'drop_in' }],
  ] as const)('refuses a bad %s: %j', async (field, wish) => {
    const { owner } = await bookingPair(server)
    await expect(owner.request(wish)).rejects.toMatchObject({
      context: { fields: { [field]: expect.any(String) } },
    })
  })
})

describe('cancelling', () => {
  test('$33.33 cancelled late is $16.67 back, a $2.50 fee and a $14.16 payout', async () => {
    const { owner, provider, book } = await bookingPair(server, {
      rates: { walk: 3333, boarding: 1 },
    })
    await provider.call('setUpPayouts')
    const cancelled = await owner.call('cancelBooking', cancelOf(await book({ inHours: 10 })))
    expect(cancelled).toMatchObject({
      state: 'cancelled',
      feeCents: 500,
      refundCents: 1667,
      keptFeeCents: 250,
      providerCents: 1416,
    })
    expect(await ledgerOf(server, cancelled)).toEqual({
      charge: 3333,
      refund: 1667,
      fee: 250,
      shelter: 25,
      payout: 1416,
    })
  })

  test('exactly 24 h before is a full refund, and a moment later is half', async () => {
    const { owner, book, read } = await bookingPair(server)
    const first = await book({ inHours: 24 })
    expect(await owner.call('cancelBooking', cancelOf(first))).toMatchObject({ refundCents: 4000 })

    const second = await book({ inHours: 24 })
    server.clock.advance(1)
    const stale = { ...byId(second), body: { shownRefundCents: 4000 } }
    await expect(owner.call('cancelBooking', stale)).rejects.toMatchObject({ status: 409 })
    expect(await read(second)).toMatchObject({ state: 'paid', cancelRefundCents: 2000 })
  })

  test('a provider always refunds in full, and both are told', async () => {
    const { owner, provider, book } = await bookingPair(server)
    const booking = await book({ inHours: 1 })
    await server.pass(1.5 * HOUR)
    await expect(owner.call('cancelBooking', cancelOf(booking))).rejects.toMatchObject({
      status: 409,
    })
    await provider.call('cancelBooking', cancelOf(booking))
    expect(await ledgerOf(server, booking)).toEqual({ charge: 4000, refund: 4000 })
    for (const side of [owner, provider]) {
      const { items } = await side.call('listNotifications', { query: {} })
      expect(
        items
          .filter(({ bookingId }) => bookingId === booking.id)
          .map(({ title }) => title)
          .sort(),
      ).toEqual(['Booking cancelled', 'Booking confirmed', 'Booking request', 'Booking started'])
    }
  })
})

describe('requests', () => {
  test('expire after 48 h or at their start, even before a sweep has run', async () => {
    const { owner, provider, read } = await bookingPair(server)
    const [soon, later] = [await owner.request({ inHours: 5 }), await owner.request()]
    server.clock.advance(5 * HOUR)
    await expect(provider.call('acceptBooking', byId(soon))).rejects.toMatchObject({ status: 409 })
    server.clock.advance(43 * HOUR - 1)
    expect(await read(later)).toMatchObject({ state: 'requested' })
    await server.pass(1)
    expect(await read(later)).toMatchObject({
      state: 'declined',
      endedBy: 'system',
      funds: 'released',
    })
  })

  test('may overlap, but accepted ones only touch, or are a stay and a visit', async () => {
    const { owner, provider, book } = await bookingPair(server)
    const walk = await book()
    await book({ inHours: 73 })
    await book({ service: 'boarding', inHours: 60, hours: 48 })
    const clash = await owner.request({ inHours: 71.5 })
    await expect(provider.call('acceptBooking', byId(clash))).rejects.toMatchObject({
      context: { reason: 'time_taken' },
    })
    const quote = {
      params: { userId: provider.id },
      query: { service: 'walk' as const, ...slotIn(server, 71.5) },
    }
    expect(await owner.call('quoteBooking', quote)).toMatchObject({ isTaken: true })
    await owner.call('cancelBooking', cancelOf(walk))
    expect(await provider.call('acceptBooking', byId(clash))).toMatchObject({ state: 'paid' })
  })

  test('from premium owners are flagged and come first, across pages', async () => {
    const { owner, provider } = await bookingPair(server)
    const premium = await signUpClient(server, provider.id)
    const premiumUntil = new Date(server.clock.now().getTime() + DAY)
    await server.ctx.db.update(users).set({ premiumUntil }).where(eq(users.id, premium.id))
    const ids = []
    for (const client of [owner, owner, premium]) {
      ids.push((await client.request()).id)
      server.clock.advance(1000)
    }
    const first = await provider.call('listBookingRequests', { query: { limit: 2 } })
    const rest = await provider.call('listBookingRequests', {
      query: { cursor: first.nextCursor ?? '' },
    })
    expect([...first.items, ...rest.items].map(({ id, priority }) => [id, priority])).toEqual([
      [ids[2], true],
      [ids[0], false],
      [ids[1], false],
    ])
  })

  test('are seen by their two sides alone, and a block stops new ones', async () => {
    const { owner, provider } = await bookingPair(server)
    const request = await owner.request()
    await expect(admin.call('getBooking', byId(request))).rejects.toMatchObject({ status: 404 })
    await expect(admin.call('cancelBooking', cancelOf(request))).rejects.toMatchObject({
      status: 404,
    })
    await expect(owner.call('acceptBooking', byId(request))).rejects.toMatchObject({ status: 403 })
    await owner.call('block', { params: { userId: provider.id } })
    await expect(owner.request()).rejects.toMatchObject({ status: 404 })
    await expect(provider.call('acceptBooking', byId(request))).rejects.toMatchObject({
      status: 409,
    })
  })
})
