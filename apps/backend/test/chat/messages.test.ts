import { randomUUID } from 'node:crypto'
import { DAY, MAX_MESSAGE_LENGTH, MESSAGE_LIMIT, MINUTE, SECOND } from '@romp/shared'
import { eq } from 'drizzle-orm'
import { describe, expect, it, vi } from 'vitest'
import { uploads } from '../../src/db/schema/media'
import { spend } from '../../src/services/limits/limits'
import { chatPair, greet, ping, say } from '../support/chat'
import { fileStatus, uploadPhoto } from '../support/media'
import type { TestUser } from '../support/server'
import { serverForFile } from '../support/use-server'

const server = await serverForFile({ settings: { RATE_LIMIT_FACTOR: '1' } })

const history = async (user: TestUser, id: string) =>
  (await user.call('listMessages', { params: { id } })).items.reverse()
const topThread = async (user: TestUser) => (await user.call('listThreads')).items[0]
const notFound = { code: 'not_found' }

describe('threads', () => {
  it('are one for a pair, and unseen by the other until they hold a message', async () => {
    const [sam, kim] = await Promise.all([server.signUp('Sam'), server.signUp('Kim')])
    const open = (from: TestUser, to: TestUser) =>
      from.call('openThread', { body: { userId: to.id } })
    const [first, second] = await Promise.all([open(sam, kim), open(sam, kim)])
    expect(second.id).toBe(first.id)
    expect(await topThread(kim)).toBeUndefined()
    await say(sam, first.id, 'Hello')
    expect(await topThread(kim)).toMatchObject({
      id: first.id,
      peer: { id: sam.id, displayName: 'Sam', lastActiveAt: null },
      lastMessage: { body: 'Hello', seq: 1, state: 'sent' },
      unreadCount: 1,
    })
    expect((await open(kim, sam)).id).toBe(first.id)
    await expect(open(sam, sam)).rejects.toMatchObject({ code: 'invalid_input' })
  })

  it('come in pages, latest message first, and so does history', async () => {
    const { sam, kim, threadId: id } = await chatPair(server)
    server.clock.advance(SECOND)
    const otherId = await greet(await server.signUp(), sam)
    server.clock.advance(SECOND)
    for (const body of ['b', 'c']) await say(kim, id, body)

    const top = await sam.call('listThreads', { query: { limit: 1 } })
    const rest = await sam.call('listThreads', { query: { cursor: top.nextCursor ?? '' } })
    expect([...top.items, ...rest.items].map((each) => each.id)).toEqual([id, otherId])

    const latest = await sam.call('listMessages', { params: { id }, query: { limit: 2 } })
    const query = { cursor: latest.nextCursor ?? '' }
    const earlier = await sam.call('listMessages', { params: { id }, query })
    expect([...latest.items, ...earlier.items].map(({ seq }) => seq)).toEqual([3, 2, 1])
    expect(earlier.nextCursor).toBeNull()
  })

  it('keep unread counts in step across devices, without telling the sender', async () => {
    const { sam, kim, threadId: id } = await chatPair(server)
    const [tablet, kimSocket] = await Promise.all([sam.connect(), kim.connect()])
    await say(sam, id, 'mine')
    const deleted = await say(kim, id, 'oops')
    await say(kim, id, 'last')
    await kim.call('deleteMessage', { params: { id: deleted.id } })
    expect((await topThread(sam))?.unreadCount).toBe(2)

    const read = (seq: number) => sam.call('readThread', { params: { id }, body: { seq } })
    await read(1)
    expect(await tablet.next('thread.read')).toMatchObject({ readSeq: 1, unreadCount: 1 })
    expect(await read(99)).toMatchObject({ readSeq: 4, unreadCount: 0 })
    expect(await read(1)).toMatchObject({ readSeq: 4, unreadCount: 0 })
    await kimSocket.settle()
    expect(kimSocket.all('thread.read')).toEqual([])
  })
})

describe('sending', () => {
  it('stores one message when the acknowledgement is lost and the send retried', async () => {
    const { sam, kim, threadId } = await chatPair(server)
    const [lost, kimSocket] = await Promise.all([sam.connect(), kim.connect()])
    const input = { clientId: randomUUID(), body: 'ok' }
    lost.send({ type: 'message', threadId, ...input })
    const { message } = await kimSocket.next('message')
    lost.ws.terminate()

    const again = await sam.connect()
    again.send({ type: 'message', threadId, ...input })
    expect((await again.next('message')).message).toEqual(message)
    expect(await sam.call('sendMessage', { params: { id: threadId }, body: input })).toEqual(
      message,
    )
    await say(sam, threadId, 'ok')
    await kimSocket.settle()
    expect(kimSocket.all('message').map((event) => event.message.seq)).toEqual([2, 3])
    expect((await topThread(kim))?.unreadCount).toBe(2)
  })

  it('numbers racing sends and repeats without a gap or a double', async () => {
    const { sam, kim, threadId: id } = await chatPair(server)
    const sends = [sam, kim, sam, kim, sam, kim].flatMap((user) => {
      const input = { params: { id }, body: { clientId: randomUUID(), body: 'go' } }
      return [user.call('sendMessage', input), user.call('sendMessage', input)]
    })
    await Promise.all(sends)
    expect((await history(sam, id)).map(({ seq }) => seq)).toEqual([1, 2, 3, 4, 5, 6, 7])
  })

  it('takes two queries for a text message', async () => {
    const { sam, threadId } = await chatPair(server)
    const socket = await sam.connect()
    await socket.settle()
    await socket.settle()
    const query = vi.spyOn(server.database.pool, 'query')
    socket.send({ type: 'message', threadId, clientId: randomUUID(), body: 'Hi' })
    await socket.next('message')
    expect(query).toHaveBeenCalledTimes(2)
    query.mockRestore()
  })

  it('delivers contact details, flagged for both, and judges an edit afresh', async () => {
    const { sam, kim, threadId } = await chatPair(server)
    const kimSocket = await kim.connect()
    const { id, flaggedContact } = await say(sam, threadId, 'Call 555-0100')
    expect(flaggedContact).toBe(true)
    expect((await kimSocket.next('message')).message).toMatchObject({ id, flaggedContact: true })
    await sam.call('editMessage', { params: { id }, body: { body: 'Write here' } })
    const { message } = await kimSocket.next('message.changed')
    expect(message).toMatchObject({ body: 'Write here', flaggedContact: false, seq: 2, version: 3 })
  })

  it('refuses what is empty, too long or too fast, naming the frame', async () => {
    const { sam, threadId } = await chatPair(server)
    const socket = await sam.connect()
    async function refusalOf(body: string) {
      const clientId = randomUUID()
      socket.send({ type: 'message', threadId, clientId, body })
      return (await socket.next('error', (event) => event.clientId === clientId)).code
    }
    expect(await refusalOf('  ')).toBe('invalid_input')
    expect(await refusalOf('x'.repeat(MAX_MESSAGE_LENGTH + 1))).toBe('invalid_input')
    for (let used = 1; used < MESSAGE_LIMIT.count; used++) {
      await spend(server.ctx, `message:${sam.id}`, MESSAGE_LIMIT)
    }
    await say(sam, threadId, 'x'.repeat(MAX_MESSAGE_LENGTH))
    expect(await refusalOf('One too many')).toBe('rate_limited')
    server.clock.advance(MINUTE)
    expect((await say(sam, threadId, 'Later')).seq).toBe(3)
  })

  it('notifies each device that does not have the thread open, though its reader is green', async () => {
    const { sam, kim, threadId } = await chatPair(server)
    const [reading, elsewhere] = await Promise.all([sam.connect(), sam.connect()])
    const notices = async () => {
      await Promise.all([reading.settle(), elsewhere.settle()])
      return [reading, elsewhere].map((socket) => socket.all('notification').length)
    }
    reading.send({ type: 'join', threadId })
    await ping(reading)
    await say(kim, threadId, 'One')
    const { notification } = await elsewhere.next('notification')
    expect(notification).toMatchObject({ kind: 'message', title: 'Kim', body: 'One', threadId })
    reading.send({ type: 'leave' })
    expect(await notices()).toEqual([0, 1])
    await say(kim, threadId, 'Two')
    expect(await notices()).toEqual([1, 2])
    await sam.call('updateMe', { body: { mutedKinds: ['message'] } })
    await say(kim, threadId, 'Three')
    expect(await notices()).toEqual([1, 2])
  })
})

describe('access', () => {
  it('lets only the two members join, read or send, and only the sender change', async () => {
    const { sam, kim, threadId: id } = await chatPair(server)
    const outsider = await server.signUp()
    const socket = await outsider.connect()
    socket.send({ type: 'join', threadId: id })
    expect(await socket.next('error')).toMatchObject(notFound)
    const params = { id: (await say(kim, id, 'Private')).id }
    for (const attempt of [
      () => history(outsider, id),
      () => say(outsider, id, 'Hi'),
      () => outsider.call('readThread', { params: { id }, body: { seq: 1 } }),
      () => sam.call('editMessage', { params, body: { body: 'Mine now' } }),
      () => sam.call('deleteMessage', { params }),
    ]) {
      await expect(attempt()).rejects.toMatchObject(notFound)
    }
    await socket.settle()
    expect(socket.all('message')).toEqual([])
  })

  it('closes a thread both ways with a block, and brings it back whole', async () => {
    const { sam, kim, threadId } = await chatPair(server)
    await sam.call('block', { params: { userId: kim.id } })
    for (const user of [sam, kim]) {
      expect(await topThread(user)).toBeUndefined()
      await expect(say(user, threadId, 'Hi')).rejects.toMatchObject(notFound)
      await expect(history(user, threadId)).rejects.toMatchObject(notFound)
    }
    await sam.call('unblock', { params: { userId: kim.id } })
    expect(await history(sam, threadId)).toHaveLength(1)
  })

  it('serves a photo only by the URL that members get, until it is deleted', async () => {
    const { sam, kim, threadId: id } = await chatPair(server)
    const input = { clientId: randomUUID(), photoUrl: await uploadPhoto(server, sam) }
    const send = (user: TestUser) => user.call('sendMessage', { params: { id }, body: input })
    await expect(send(kim)).rejects.toMatchObject(notFound)
    const [sent, repeated] = await Promise.all([send(sam), send(sam)])
    expect(repeated).toEqual(sent)
    expect(await fileStatus(server, input.photoUrl.replace(/\?.*/, ''))).toBe(404)
    expect(await fileStatus(server, sent.photoUrl ?? '')).toBe(200)

    await sam.call('deleteMessage', { params: { id: sent.id } })
    expect(await fileStatus(server, sent.photoUrl ?? '')).toBe(404)
    expect((await history(kim, id))[1]).toMatchObject({ seq: 2, body: null, photoUrl: null })
  })
})

it('deletes the photos that were sent to someone when their account is purged', async () => {
  const { sam, kim, threadId: id } = await chatPair(server)
  const body = { clientId: randomUUID(), photoUrl: await uploadPhoto(server, sam) }
  await sam.call('sendMessage', { params: { id }, body })
  await kim.call('deleteMe')
  await server.pass(30 * DAY)
  await server.sweep()
  expect(await server.ctx.db.$count(uploads, eq(uploads.ownerId, sam.id))).toBe(0)
})
