import { randomUUID } from 'node:crypto'
import { afterAll, describe, expect, it } from 'vitest'
import { CLOSE_CODE, MINUTE, routes } from '@romp/shared'
import { testDatabase } from '../support/database'
import { fileStatus, uploadPhoto } from '../support/media'
import { through } from '../support/nodes'
import { walker } from '../support/parks'
import { hasPostgres } from '../support/postgres'
import { reportDog } from '../support/rescue'
import { startTestServer } from '../support/server'

describe.runIf(hasPostgres)('two nodes on one PostgreSQL and one media folder', async () => {
  if (!hasPostgres) return
  const { source, drop } = await testDatabase('postgres')
  const database = { source, drop: async () => {} }
  const settings = { RATE_LIMIT_FACTOR: '1' }
  const a = await startTestServer({ database, settings })
  const b = await startTestServer({
    database,
    settings: { ...settings, DATA_DIR: a.ctx.settings.DATA_DIR },
  })
  afterAll(async () => {
    await b.stop()
    await a.stop()
    await drop()
  })

  async function watcherOnB(placeId: string) {
    const user = await a.signUp()
    const socket = await through(b, user).connect()
    socket.send({ type: 'watch', placeId })
    await socket.next('roster')
    return { ...user, socket }
  }

  it('shows a check-in on the other node, until a block made on the first', async () => {
    const park = await a.addPlace()
    const [sam, viewer] = [await walker(a), await watcherOnB(park.id)]
    const { id } = await sam.checkIn(park.id)
    expect(await viewer.socket.next('checkin.started')).toMatchObject({ checkInId: id })

    await sam.call('block', { params: { userId: viewer.id } })
    expect(await viewer.socket.next('roster')).toMatchObject({ count: 1, items: [] })
  })

  it('carries messages and presence, and clears the dot on a block', async () => {
    const [sam, kim] = [await a.signUp(), await a.signUp()]
    const [onA, onB] = [await sam.connect(), await through(b, kim).connect()]
    const { id: threadId } = await sam.call('openThread', { body: { userId: kim.id } })
    onA.send({ type: 'message', threadId, clientId: randomUUID(), body: 'Park?' })
    expect((await onB.next('message')).message.body).toBe('Park?')
    onB.send({ type: 'message', threadId, clientId: randomUUID(), body: 'Yes' })
    await onA.next('message', ({ message }) => message.body === 'Yes')

    onA.send({ type: 'presence.ping' })
    await onB.next('presence', (event) => event.userId === sam.id && event.lastActiveAt !== null)
    await sam.call('block', { params: { userId: kim.id } })
    await onB.next('presence', (event) => event.userId === sam.id && event.lastActiveAt === null)
  })

  it("closes a session's socket on the other node at sign-out", async () => {
    const sam = await a.signUp()
    const socket = await through(b, sam).connect()
    await sam.call('signOut')
    expect(await socket.closed).toBe(CLOSE_CODE.signedOut)
  })

  it("counts an account's limit once for both", async () => {
    const sam = await a.signUp()
    const body = { currentPassword: 'not my password', password: 'another password' }
    const attempt = (n: number) => through(n % 2 ? a : b, sam).call('changePassword', { body })
    for (let n = 0; n < routes.changePassword.limit.count; n++) {
      await expect(attempt(n)).rejects.not.toMatchObject({ code: 'rate_limited' })
    }
    await expect(attempt(0)).rejects.toMatchObject({ code: 'rate_limited' })
    await expect(attempt(1)).rejects.toMatchObject({ code: 'rate_limited' })
  })

  it('serves a photo from the node that did not take it', async () => {
    const sam = await a.signUp()
    const avatarUrl = await uploadPhoto(a, sam)
    await through(b, sam).call('updateMe', { body: { avatarUrl } })
    expect(await fileStatus(b, avatarUrl)).toBe(200)
  })

  it('sends one lost-dog alert when both work the queue', async () => {
    const [poster, neighbour] = [await a.signUp(), await a.signUp()]
    const socket = await through(b, neighbour).connect()
    const { id } = await reportDog(a, poster)
    await Promise.all([a.sweep(), b.sweep()])
    expect((await socket.next('notification')).notification).toMatchObject({ reportId: id })
    expect((await neighbour.call('listNotifications', { query: {} })).items).toHaveLength(1)
    expect(socket.all('notification')).toHaveLength(1)
  })

  it('expires a check-in once when both sweep at the same moment', async () => {
    const park = await a.addPlace()
    const [sam, viewer] = [await walker(a), await watcherOnB(park.id)]
    await sam.checkIn(park.id)
    const { version } = await viewer.socket.next('checkin.started')

    await Promise.all([a.pass(90 * MINUTE), b.pass(90 * MINUTE)])
    await viewer.socket.next('checkin.ended')
    expect(await sam.roster(park.id)).toMatchObject({ count: 0, version: version + 1 })
    expect(viewer.socket.all('checkin.ended')).toHaveLength(1)
  })
})
