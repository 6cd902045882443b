import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { MINUTE } from '@romp/shared'
import { adminActions } from '../../src/db/schema/admin-log'
import { signUpAdmin } from '../support/bookings'
import { walker } from '../support/parks'
import type { TestUser } from '../support/server'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()

describe('insights', () => {
  it("add up a dog's visits by the owner's weeks, counting a renewal as one visit", async () => {
    const [elm, oak] = [
      await server.addPlace({ name: 'Elm' }),
      await server.addPlace({ name: 'Oak' }),
    ]
    const sam = await walker(server)
    // Monday in UTC, and still Sunday in New York.
    server.clock.set('2027-03-08T02:00:00Z')
    await sam.checkIn(oak.id)
    server.clock.set('2027-03-09T15:00:00Z')
    await sam.checkIn(elm.id)
    server.clock.advance(80 * MINUTE)
    const renewal = await sam.checkIn(elm.id)
    server.clock.advance(20 * MINUTE)
    await sam.leave(renewal)
    server.clock.set('2027-03-15T15:00:00Z')
    await sam.checkIn(elm.id)
    server.clock.advance(5 * MINUTE)

    await sam.call('subscribe')
    const { weeks, parks } = await sam.call('getInsights', { params: { id: sam.dog.id } })
    expect(weeks).toHaveLength(12)
    expect(weeks.slice(-4)).toEqual([
      { start: '2027-02-22', visits: 0, minutes: 0 },
      { start: '2027-03-01', visits: 1, minutes: 90 },
      { start: '2027-03-08', visits: 1, minutes: 100 },
      { start: '2027-03-15', visits: 1, minutes: 5 },
    ])
    expect(parks).toEqual([
      { id: elm.id, name: 'Elm', visits: 2, minutes: 105 },
      { id: oak.id, name: 'Oak', visits: 1, minutes: 90 },
    ])
  })

  it('are for premium owners, about their own dogs', async () => {
    const [sam, ana] = [await walker(server), await server.signUp()]
    await ana.call('subscribe')
    const params = { id: sam.dog.id }
    await expect(sam.call('getInsights', { params })).rejects.toMatchObject({ status: 403 })
    await expect(ana.call('getInsights', { params })).rejects.toMatchObject({ status: 404 })
  })
})

describe('support', () => {
  function write(sender: TestUser, subject: string, clientId = randomUUID()) {
    server.clock.advance(MINUTE)
    return sender.call('addTicket', { body: { clientId, subject, message: 'Help' } })
  }

  it('queues premium first and then oldest first, and tells the sender of a reply', async () => {
    const [free, paying] = [await server.signUp(), await server.signUp()]
    const admin = await signUpAdmin(server)
    await paying.call('subscribe')
    const clientId = randomUUID()
    const first = await write(free, 'free 1', clientId)
    await write(free, 'free 1', clientId)
    await write(paying, 'premium 1')
    const second = await write(free, 'free 2')
    await write(paying, 'premium 2')

    await expect(free.call('listSupportQueue', { query: {} })).rejects.toMatchObject({
      status: 403,
    })
    const order: string[] = []
    let cursor: string | undefined
    do {
      const page = await admin.call('listSupportQueue', { query: { limit: 1, cursor } })
      order.push(...page.items.map(({ subject }) => subject))
      cursor = page.nextCursor ?? undefined
    } while (cursor)
    expect(order).toEqual(['premium 1', 'premium 2', 'free 1', 'free 2'])

    await admin.call('answerTicket', { params: first, body: { reply: 'Fixed' } })
    await admin.call('closeTicket', { params: second })
    await expect(admin.call('closeTicket', { params: first })).rejects.toMatchObject({
      status: 409,
    })
    expect(await admin.call('listSupportQueue', { query: { state: 'answered' } })).toMatchObject({
      items: [{ id: first.id }],
      counts: { open: 2, answered: 1, closed: 1 },
    })
    expect((await free.call('listNotifications')).items).toMatchObject([
      { kind: 'support', ticketId: first.id },
    ])
    expect((await free.call('listMyTickets', { query: {} })).items).toMatchObject([
      { state: 'closed' },
      { reply: 'Fixed' },
    ])
    expect(await server.ctx.db.$count(adminActions, eq(adminActions.adminId, admin.id))).toBe(2)
  })
})
