import { describe, expect, it } from 'vitest'
import { MAX_WATCHED_PARKS, MINUTE, ROSTER_READ_LIMIT } from '@romp/shared'
import { walker, WORLD } from '../support/parks'
import { serverForFile } from '../support/use-server'

const server = await serverForFile({ settings: { RATE_LIMIT_FACTOR: '1' } })
const [viewer, sam, kim] = [await walker(server), await walker(server), await walker(server)]

describe('a map', () => {
  it('gets a snapshot of its area, then counts and nothing else', async () => {
    const taveuni = await server.addPlace({ lat: -16.8, lng: -179.98 })
    const savusavu = await server.addPlace({ lat: -16.78, lng: 179.33 })
    const elsewhere = await server.addPlace({ lat: -16.8, lng: 0 })
    const fiji = { west: 179, south: -17, east: -179, north: -16 }
    await sam.checkIn(taveuni.id)

    const socket = await viewer.connect()
    socket.send({ type: 'watch.area', ...fiji })
    expect(await socket.next('area')).toMatchObject({ ...fiji, complete: true })
    expect(await socket.next('heat')).toMatchObject({ placeId: taveuni.id, count: 1, version: 1 })

    await kim.checkIn(elsewhere.id)
    await kim.checkIn(savusavu.id)
    expect(await socket.next('heat')).toEqual({
      type: 'heat',
      placeId: savusavu.id,
      count: 1,
      version: 1,
      lat: -16.78,
      lng: 179.33,
    })
    const types = new Set(socket.frames.flat().map(({ type }) => type))
    expect(types).toEqual(new Set(['hello', 'area', 'heat']))
  })

  it('tells what the count was 15 minutes ago, and forgets a park long empty', async () => {
    const park = await server.addPlace()
    const heat = async () =>
      (await viewer.call('getHeat', { query: WORLD })).items.find((h) => h.placeId === park.id)
    const visits = [await sam.checkIn(park.id), await kim.checkIn(park.id)]
    server.clock.advance(20 * MINUTE)
    await sam.leave(visits[0]!)
    await kim.leave(visits[1]!)
    expect(await heat()).toMatchObject({ count: 0, earlier: 2 })
    server.clock.advance(15 * MINUTE)
    expect(await heat()).toBeUndefined()
  })

  it('is refused when it is upside down', async () => {
    const query = { ...WORLD, south: 10, north: 5 }
    await expect(viewer.call('getHeat', { query })).rejects.toMatchObject({ status: 400 })
  })
})

describe('looking for one dog across a city', () => {
  it('is capped in parks watched at once', async () => {
    const socket = await sam.connect()
    for (let count = 0; count <= MAX_WATCHED_PARKS; count++) {
      socket.send({ type: 'watch', placeId: (await server.addPlace()).id })
    }
    expect(await socket.next('error')).toMatchObject({ code: 'rate_limited' })
    expect(socket.all('roster')).toHaveLength(MAX_WATCHED_PARKS)
  })

  it('is capped in rosters read, over HTTP and the socket together', async () => {
    const park = await server.addPlace()
    await Promise.all(Array.from({ length: ROSTER_READ_LIMIT.count }, () => kim.roster(park.id)))
    await expect(kim.roster(park.id)).rejects.toMatchObject({ status: 429 })
    const socket = await kim.connect()
    socket.send({ type: 'watch', placeId: park.id })
    expect(await socket.next('error')).toMatchObject({ code: 'rate_limited' })

    server.clock.advance(ROSTER_READ_LIMIT.windowMs)
    expect((await kim.roster(park.id)).count).toBe(0)
  })
})
