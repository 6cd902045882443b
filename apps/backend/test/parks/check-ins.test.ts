import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { CHECK_IN_MS, MINUTE } from '@romp/shared'
import { walker, WORLD } from '../support/parks'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()
const viewer = await walker(server, 'Vic', 'Moss')

async function heatOf(placeId: string) {
  const { items } = await viewer.call('getHeat', { query: WORLD })
  return items.find((heat) => heat.placeId === placeId)
}

async function watching(placeId: string) {
  const socket = await viewer.connect()
  socket.send({ type: 'watch', placeId })
  await socket.next('roster')
  return socket
}

describe('checking in', () => {
  it('shows the dog to a watcher, and takes it away on leaving', async () => {
    const [park, sam] = [await server.addPlace(), await walker(server)]
    const socket = await watching(park.id)

    const made = await sam.checkIn(park.id)
    expect(await socket.next('checkin.started')).toMatchObject({
      checkInId: made.id,
      version: 1,
      dog: { name: 'Biscuit' },
      owner: { displayName: 'Sam' },
    })
    expect(await socket.next('heat')).toMatchObject({ count: 1, version: 1 })

    await sam.leave(made)
    expect(await socket.next('checkin.ended')).toMatchObject({ checkInId: made.id, version: 2 })
    expect(await viewer.roster(park.id)).toEqual({ count: 0, version: 2, items: [] })
  })

  it('weighs two dogs as two, and ends both by their clientId', async () => {
    const [park, sam] = [await server.addPlace(), await walker(server)]
    const dogIds = [sam.dog.id, (await sam.addDog('Pip')).id]
    const clientId = randomUUID()
    await sam.call('checkIn', { body: { clientId, placeId: park.id, dogIds, audience: 'friends' } })
    expect(await heatOf(park.id)).toMatchObject({ count: 2, earlier: 0 })

    await sam.leave({ id: clientId })
    expect(await heatOf(park.id)).toMatchObject({ count: 0 })
  })

  it('renews at the same park with no change in the count or the arrival', async () => {
    const [park, sam] = [await server.addPlace(), await walker(server)]
    const first = await sam.checkIn(park.id)
    const socket = await watching(park.id)
    server.clock.advance(80 * MINUTE)
    const second = await sam.checkIn(park.id)

    await socket.next('heat')
    expect(socket.frames.at(-1)).toMatchObject([
      { type: 'checkin.ended', checkInId: first.id },
      { type: 'checkin.started', checkInId: second.id, arrivedAt: first.startedAt },
      { type: 'heat', count: 1 },
    ])
    await server.pass(CHECK_IN_MS - 1)
    expect(await heatOf(park.id)).toMatchObject({ count: 1, earlier: 1 })

    await sam.leave(first)
    expect((await viewer.roster(park.id)).count).toBe(0)
  })

  it('leaves one check-in from twenty at once at different parks', async () => {
    const sam = await walker(server)
    const parks = await Promise.all(Array.from({ length: 20 }, () => server.addPlace()))
    await Promise.all(parks.map(({ id }) => sam.checkIn(id)))

    const rosters = await Promise.all(parks.map(({ id }) => viewer.roster(id)))
    expect(rosters.reduce((sum, { count }) => sum + count, 0)).toBe(1)
    expect(rosters.flatMap(({ items }) => items)).toHaveLength(1)
    expect((await sam.call('listMyCheckIns')).items).toHaveLength(1)
  })

  it('changes nothing for a repeated clientId, even after leaving', async () => {
    const [park, sam] = [await server.addPlace(), await walker(server)]
    const dogIds = [sam.dog.id]
    const body = { clientId: randomUUID(), placeId: park.id, dogIds, audience: 'everyone' as const }
    const answers = await Promise.all([1, 2, 3].map(() => sam.call('checkIn', { body })))
    expect(answers[1]).toEqual(answers[0])
    expect(answers[2]).toEqual(answers[0])

    await sam.leave({ id: body.clientId })
    await sam.call('checkIn', { body })
    expect(await viewer.roster(park.id)).toMatchObject({ count: 0, version: 2 })
  })

  it('asks for an audience once, and then remembers it', async () => {
    const [park, sam] = [await server.addPlace(), await walker(server)]
    const plain = () =>
      sam.call('checkIn', {
        body: { clientId: randomUUID(), placeId: park.id, dogIds: [sam.dog.id] },
      })
    await expect(plain()).rejects.toMatchObject({
      context: { fields: { audience: expect.any(String) } },
    })
    await sam.checkIn(park.id, 'anonymous')
    expect((await plain()).items).toMatchObject([{ audience: 'anonymous' }])
  })

  it("refuses a vet, another's dog, another's check-in, and one that waited too long", async () => {
    const [park, sam] = [await server.addPlace(), await walker(server)]
    const vet = await server.addPlace({ kind: 'vet' })
    const attempt = (more: object) =>
      sam.call('checkIn', {
        body: {
          clientId: randomUUID(),
          placeId: park.id,
          dogIds: [sam.dog.id],
          audience: 'everyone',
          ...more,
        },
      })
    const ago = (ms: number) => new Date(server.clock.now().getTime() - ms).toISOString()

    await expect(attempt({ placeId: vet.id })).rejects.toMatchObject({ status: 404 })
    await expect(attempt({ dogIds: [viewer.dog.id] })).rejects.toMatchObject({ status: 404 })
    await expect(attempt({ madeAt: ago(10 * MINUTE + 1) })).rejects.toMatchObject({
      context: { reason: 'too_late' },
    })
    const { items } = await attempt({ madeAt: ago(10 * MINUTE) })
    await expect(viewer.leave(items[0]!)).rejects.toMatchObject({ status: 404 })
    expect((await viewer.roster(park.id)).count).toBe(1)
  })
})

describe('the end of a check-in', () => {
  it('comes at exactly 90:00 for a reader, with no sweep', async () => {
    const [park, sam] = [await server.addPlace(), await walker(server)]
    await sam.checkIn(park.id)
    server.clock.advance(CHECK_IN_MS - 1)
    expect((await viewer.roster(park.id)).items).toHaveLength(1)
    server.clock.advance(1)
    expect(await heatOf(park.id)).toMatchObject({ count: 0, version: 2 })
    expect(await viewer.roster(park.id)).toEqual({ count: 0, version: 2, items: [] })
  })

  it('comes at exactly 90:00 for a watcher', async () => {
    const [park, sam] = [await server.addPlace(), await walker(server)]
    const made = await sam.checkIn(park.id)
    const socket = await watching(park.id)
    await server.pass(CHECK_IN_MS - 1)
    await socket.settle()
    expect(socket.all('checkin.ended')).toEqual([])
    await server.pass(1)
    expect(await socket.next('checkin.ended')).toMatchObject({ checkInId: made.id })
  })

  it('is dated 90:00 when the server was down at that moment', async () => {
    const [park, sam] = [await server.addPlace(), await walker(server)]
    const made = await sam.checkIn(park.id)
    await server.restart(() => server.clock.advance(CHECK_IN_MS + 20 * MINUTE))

    expect((await watching(park.id)).all('roster')).toMatchObject([{ count: 0, items: [] }])
    const { items } = await sam.call('listPastVisits', { params: { id: park.id }, query: {} })
    expect(items).toMatchObject([{ leftAt: made.endsAt }])
  })

  it('comes with deleting the dog or the account', async () => {
    const park = await server.addPlace()
    const [sam, kim] = [await walker(server), await walker(server, 'Kim', 'Juno')]
    await sam.checkIn(park.id)
    await kim.checkIn(park.id)
    const socket = await watching(park.id)

    await sam.call('deleteDog', { params: { id: sam.dog.id } })
    expect(await socket.next('checkin.ended')).toMatchObject({ version: 3 })
    await kim.call('deleteMe')
    expect(await socket.next('roster')).toMatchObject({ count: 0, version: 4, items: [] })
  })
})
