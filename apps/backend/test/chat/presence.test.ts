import { HOUR, MINUTE, SECOND } from '@romp/shared'
import { describe, expect, it, vi } from 'vitest'
import { chatPair, greet, ping, say } from '../support/chat'
import type { TestUser } from '../support/server'
import type { TestSocket } from '../support/socket'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()

const now = () => server.clock.now().toISOString()
const stamps = (socket: TestSocket) => socket.all('presence').map((event) => event.lastActiveAt)
const hide = (user: TestUser, hideActivity = true) =>
  user.call('updateMe', { body: { hideActivity } })
const seenBy = async (user: TestUser) =>
  (await user.call('listThreads')).items[0]?.peer.lastActiveAt

/** Each round trip through the database lets one more of the server's own queries finish first. */
async function settle(...sockets: TestSocket[]) {
  for (const socket of [...sockets, ...sockets]) await socket.settle()
}

async function connectedPair() {
  const pair = await chatPair(server)
  const [samSocket, kimSocket] = await Promise.all([pair.sam.connect(), pair.kim.connect()])
  await settle(samSocket, kimSocket)
  return { ...pair, samSocket, kimSocket }
}

describe('a ping', () => {
  it('reaches whoever shares a thread that holds a message, and nobody else', async () => {
    const { kim, samSocket, kimSocket } = await connectedPair()
    const [lurker, stranger] = await Promise.all([server.signUp(), server.signUp()])
    await lurker.call('openThread', { body: { userId: kim.id } })
    const others = await Promise.all([lurker.connect(), stranger.connect()])
    await ping(kimSocket)
    expect(await samSocket.next('presence')).toMatchObject({ userId: kim.id, lastActiveAt: now() })
    await settle(...others)
    expect([...others, kimSocket].flatMap(stamps)).toEqual([])
    expect(await seenBy(lurker)).toBeNull()
  })

  it('costs no query, and many are saved in one', async () => {
    const { sam, samSocket, kimSocket } = await connectedPair()
    const query = vi.spyOn(server.database.pool, 'query')
    for (let count = 0; count < 20; count++) {
      server.clock.advance(SECOND)
      for (const socket of [samSocket, kimSocket]) socket.send({ type: 'presence.ping' })
      await Promise.all([samSocket.next('presence'), kimSocket.next('presence')])
    }
    expect(query).not.toHaveBeenCalled()
    await server.sweep()
    const saves = query.mock.calls.filter(([each]) =>
      JSON.stringify(each).includes('set last_active_at'),
    )
    query.mockRestore()
    expect(saves).toHaveLength(1)
    expect((await sam.call('getMe')).lastActiveAt).toBe(now())
  })

  it('is the only thing that counts as activity', async () => {
    const { sam, kim, threadId, samSocket, kimSocket } = await connectedPair()
    kimSocket.send({ type: 'join', threadId })
    await kim.call('listThreads')
    await say(kim, threadId, 'Sent late by the queue')
    await server.pass(10 * MINUTE)
    await settle(kimSocket, samSocket)
    expect(stamps(samSocket)).toEqual([])
    expect(await seenBy(sam)).toBeNull()
  })

  it('that arrives while its watcher is still connecting is not lost', async () => {
    const { sam, kim } = await chatPair(server)
    const kimSocket = await kim.connect()
    await settle(kimSocket)
    const samSocket = await sam.connect()
    kimSocket.send({ type: 'presence.ping' })
    expect((await samSocket.next('presence')).lastActiveAt).toBe(now())
  })
})

describe('the time never moves back', () => {
  it('when one device closes while another is active', async () => {
    const { sam, kim, samSocket, kimSocket: phone } = await connectedPair()
    const tablet = await kim.connect()
    await settle(tablet)
    const times = []
    for (const device of [phone, tablet]) {
      server.clock.advance(MINUTE)
      times.push(now())
      await ping(device)
    }
    await phone.close()
    await settle(tablet, samSocket)
    expect(stamps(samSocket)).toEqual(times)
    expect(await seenBy(sam)).toBe(times[1])
  })

  it('when the clock of the server does', async () => {
    const { sam, samSocket, kimSocket } = await connectedPair()
    const first = now()
    await ping(kimSocket)
    await server.pass(-2 * SECOND)
    await ping(kimSocket)
    await server.pass(HOUR)
    await settle(samSocket)
    expect(stamps(samSocket)).toEqual([first])
    expect(await seenBy(sam)).toBe(first)
  })

  it('across a restart with a ping unsaved', async () => {
    const { sam, kimSocket } = await connectedPair()
    await ping(kimSocket)
    const pingedAt = now()
    await server.restart(() => server.clock.advance(MINUTE))
    expect(await seenBy(sam)).toBe(pingedAt)
  })
})

describe('who may see a dot', () => {
  it('begins with the first message, at once and both ways', async () => {
    const [sam, kim] = await Promise.all([server.signUp('Sam'), server.signUp('Kim')])
    const sockets = await Promise.all([sam.connect(), kim.connect()])
    await Promise.all(sockets.map(ping))
    await greet(sam, kim)
    expect(await sockets[0].next('presence')).toMatchObject({ userId: kim.id, lastActiveAt: now() })
    expect(await sockets[1].next('presence')).toMatchObject({ userId: sam.id, lastActiveAt: now() })
  })

  const params = (user: TestUser) => ({ params: { userId: user.id } })
  it.each<[string, (kim: TestUser, sam: TestUser, on: boolean) => Promise<unknown>]>([
    ['hiding', (kim, _, on) => hide(kim, on)],
    ['a block', (kim, sam, on) => kim.call(on ? 'block' : 'unblock', params(sam))],
  ])('ends with %s, at once and both ways, and returns when it is lifted', async (_, turn) => {
    const { sam, kim, threadId, samSocket, kimSocket } = await connectedPair()
    const sockets = [samSocket, kimSocket]
    for (const socket of sockets) socket.send({ type: 'join', threadId })
    await Promise.all(sockets.map(ping))
    const before = now()

    await turn(kim, sam, true)
    server.clock.advance(MINUTE)
    for (const socket of sockets) socket.send({ type: 'typing', threadId })
    await Promise.all(sockets.map(ping))
    await settle(...sockets)
    for (const socket of sockets) expect(stamps(socket)).toEqual([before, null])
    expect(sockets.flatMap((socket) => socket.all('typing'))).toEqual([])
    expect([await seenBy(sam), await seenBy(kim)].filter(Boolean)).toEqual([])

    await turn(kim, sam, false)
    await settle(...sockets)
    for (const socket of sockets) expect(stamps(socket)).toEqual([before, null, now()])
  })

  it('ends when an account closes', async () => {
    const { sam, kim, samSocket, kimSocket } = await connectedPair()
    await ping(kimSocket)
    await kim.call('deleteMe')
    await samSocket.next('presence', (event) => event.lastActiveAt === null)
    await samSocket.next('refresh')
    expect((await sam.call('listThreads')).items).toEqual([])
  })

  it("gives a hidden person's payloads equal to a never-active one's", async () => {
    async function allThatSamLearns(isHidden: boolean) {
      const { sam, kim, threadId } = await chatPair(server)
      if (isHidden) await hide(kim)
      const samSocket = await sam.connect()
      await say(sam, threadId, 'Are you there?')
      if (isHidden) {
        const kimSocket = await kim.connect()
        kimSocket.send({ type: 'join', threadId })
        kimSocket.send({ type: 'typing', threadId })
        await ping(kimSocket)
        await kim.call('readThread', { params: { id: threadId }, body: { seq: 2 } })
        await server.sweep()
      }
      await settle(samSocket)
      const learnt = [
        samSocket.frames,
        await sam.call('listThreads'),
        await sam.call('listThreadHighlights'),
        await sam.call('listMessages', { params: { id: threadId } }),
        await sam.call('openThread', { body: { userId: kim.id } }),
        await sam.call('getUser', { params: { id: kim.id } }),
      ]
      return JSON.stringify(learnt).replace(/[\da-f-]{36}/g, 'id')
    }
    expect(await allThatSamLearns(true)).toBe(await allThatSamLearns(false))
  })
})

describe('typing', () => {
  it('reaches the other member only, and only from a member', async () => {
    const { kim, threadId, samSocket, kimSocket } = await connectedPair()
    const outsider = await (await server.signUp()).connect()
    outsider.send({ type: 'typing', threadId })
    expect((await outsider.next('error')).code).toBe('not_found')
    kimSocket.send({ type: 'typing', threadId })
    await settle(kimSocket, samSocket)
    expect(samSocket.all('typing')).toEqual([{ type: 'typing', threadId, userId: kim.id }])
    expect(kimSocket.all('typing')).toEqual([])
  })
})

it('highlights the threads that are unread or have someone active', async () => {
  const sam = await server.signUp('Sam')
  const [active, unread, gone] = await Promise.all([
    server.signUp(),
    server.signUp(),
    server.signUp(),
  ])
  await greet(sam, gone)
  await ping(await gone.connect())
  await server.pass(5 * MINUTE)
  const expected = [await greet(sam, active), await greet(unread, sam)]
  await ping(await active.connect())
  const { items } = await sam.call('listThreadHighlights')
  expect(items.map(({ id }) => id).sort()).toEqual(expected.sort())
})
