import { describe, expect, it } from 'vitest'
import { DAY, MINUTE } from '@romp/shared'
import { transact } from '../../src/context'
import { founderCounter } from '../../src/db/schema/premium'
import { subscribe } from '../../src/services/premium/subscriptions'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()

describe('a subscription', () => {
  it('lasts to the end of its period after cancelling, and keeps its number on return', async () => {
    server.clock.set('2027-03-01T15:00:00Z')
    const sam = await server.signUp()
    expect(await sam.call('restoreSubscription')).toMatchObject({
      state: 'none',
      foundersLeft: 1000,
    })
    const periodEnd = '2027-04-01T15:00:00.000Z'
    expect(await sam.call('subscribe')).toMatchObject({
      state: 'renewing',
      periodEnd,
      founderNo: 1,
      foundersLeft: 999,
      charterLeft: 99,
    })
    expect(await sam.call('cancelSubscription')).toMatchObject({ state: 'ending', periodEnd })

    await server.pass(31 * DAY - 1)
    expect(await sam.call('getMe')).toMatchObject({ isPremium: true })
    server.clock.advance(1)
    expect(await sam.call('getMe')).toMatchObject({ isPremium: false, founderNo: 1, charter: true })
    expect(await sam.call('restoreSubscription')).toMatchObject({ state: 'ended' })

    expect(await (await server.signUp()).call('subscribe')).toMatchObject({ founderNo: 2 })
    expect(await sam.call('subscribe')).toMatchObject({
      isPremium: true,
      founderNo: 1,
      foundersLeft: 998,
    })
  })

  it('renews before it lapses, and catches up after downtime', async () => {
    server.clock.set('2028-01-31T12:00:00Z')
    const sam = await server.signUp()
    await sam.call('subscribe')
    await sam.call('cancelSubscription')
    expect(await sam.call('subscribe')).toMatchObject({
      state: 'renewing',
      periodEnd: '2028-02-29T12:00:00.000Z',
    })
    await server.pass(29 * DAY - 10 * MINUTE)
    expect(await sam.call('getSubscription')).toMatchObject({
      periodEnd: '2028-03-31T12:00:00.000Z',
    })
    await server.pass(100 * DAY)
    expect(await sam.call('getSubscription')).toMatchObject({
      periodEnd: '2028-06-30T12:00:00.000Z',
    })
    expect(await sam.call('getMe')).toMatchObject({ isPremium: true })
  })

  it('cannot be claimed by a client', async () => {
    const sam = await server.signUp()
    const claims = {
      isPremium: true,
      premiumUntil: '2099-01-01T00:00:00Z',
      founderNo: 7,
      charter: true,
    }
    await sam.call('updateMe', { body: { displayName: 'Sam', ...claims } })
    expect(await sam.call('getMe')).toMatchObject({
      isPremium: false,
      founderNo: null,
      charter: false,
    })
  })

  it('is not sold without a PAYMENTS setting', async () => {
    const sam = await server.signUp()
    const unpaid = { ...server.ctx, settings: { ...server.ctx.settings, PAYMENTS: undefined } }
    await expect(subscribe(unpaid, sam.id)).rejects.toMatchObject({ code: 'unavailable' })
    expect(await sam.call('getMe')).toMatchObject({ isPremium: false })
  })
})

describe('founder numbers', () => {
  /** Six people each tap Subscribe twice, all at once, beside a purchase that rolls back. */
  async function rushAfter(issued: number) {
    await server.ctx.db
      .insert(founderCounter)
      .values({ issued })
      .onConflictDoUpdate({ target: founderCounter.single, set: { issued } })
    const unlucky = await server.signUp()
    const people = await Promise.all(Array.from({ length: 6 }, () => server.signUp()))
    const failing = transact(server.ctx, async (ctx) => {
      await subscribe(ctx, unlucky.id)
      throw new Error('The purchase failed')
    })
    await Promise.all([
      expect(failing).rejects.toThrow('The purchase failed'),
      ...[...people, ...people].map((person) => person.call('subscribe')),
    ])
    const accounts = await Promise.all(people.map((person) => person.call('getMe')))
    expect(accounts.every(({ isPremium }) => isPremium)).toBe(true)
    return accounts.sort((a, b) => (a.founderNo ?? Infinity) - (b.founderNo ?? Infinity))
  }

  it('have no gap or repeat around 100, where Charter ends', async () => {
    const accounts = await rushAfter(97)
    expect(accounts.map(({ founderNo }) => founderNo)).toEqual([98, 99, 100, 101, 102, 103])
    expect(accounts.map(({ charter }) => charter)).toEqual([true, true, true, false, false, false])
  })

  it('stop at 1,000', async () => {
    const accounts = await rushAfter(997)
    expect(accounts.map(({ founderNo }) => founderNo)).toEqual([998, 999, 1000, null, null, null])
    expect(await (await server.signUp()).call('getSubscription')).toMatchObject({
      foundersLeft: 0,
      charterLeft: 0,
    })
  })
})
