import { eq, sql } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { EARTH_RADIUS_M, type Point } from '@romp/shared'
import { transact } from '../../src/context'
import { notifications } from '../../src/db/schema/notifications'
import { ALERT_BATCH } from '../../src/services/rescue/alerts'
import { addLostReport } from '../../src/services/rescue/reports'
import { addHomes, reportBody, reportDog } from '../support/rescue'
import type { TestUser } from '../support/server'
import { serverForFile } from '../support/use-server'

const server = await serverForFile({ settings: { LOG_LEVEL: 'silent' } })

let towns = 0
/** Each test has a town of its own, out of range of the others. */
const newTown = (): Point => ({ lat: 40, lng: 5 * ++towns })

const northOf = ({ lat, lng }: Point, metres: number) => ({
  lat: lat + ((metres / EARTH_RADIUS_M) * 180) / Math.PI,
  lng,
})

const livingAt = ({ lat, lng }: Point, alertRadiusKm = 10) =>
  server.signUp('Sam', { homeLat: lat, homeLng: lng, alertRadiusKm })

async function alertCounts(...people: TestUser[]) {
  await server.sweep()
  return Promise.all(
    people.map(async (person) => (await person.call('listNotifications')).items.length),
  )
}

const storedFor = (reportId: string) =>
  server.ctx.db.$count(notifications, eq(notifications.onceKey, `lost_dog:${reportId}`))

const movePin = (poster: TestUser, id: string, { lat, lng }: Point) =>
  poster.call('updateLostReport', { params: { id }, body: { lastSeenLat: lat, lastSeenLng: lng } })

describe('who is alerted', () => {
  it('tells a neighbour once, live and stored, and never the poster', async () => {
    const town = newTown()
    const [poster, neighbour] = [await livingAt(town), await livingAt(northOf(town, 5000))]
    const socket = await neighbour.connect()
    const body = await reportBody(server, poster, town)
    const report = await poster.call('addLostReport', { body })
    expect(await poster.call('addLostReport', { body })).toEqual(report)

    const alert = { kind: 'lost_dog', reportId: report.id }
    expect((await socket.next('notification')).notification).toMatchObject(alert)
    expect(await alertCounts(poster, neighbour)).toEqual([0, 1])
    expect((await neighbour.call('listNotifications')).items).toMatchObject([alert])
  })

  it("goes by each home's own radius, up to and including it", async () => {
    const town = newTown()
    const people = [
      await livingAt(northOf(town, 10_000)),
      await livingAt(northOf(town, 10_001)),
      await livingAt(northOf(town, -100_000), 100),
      await livingAt(northOf(town, -100_001), 100),
      await livingAt(northOf(town, 2000), 1),
    ]
    await reportDog(server, await livingAt(town), town)
    expect(await alertCounts(...people)).toEqual([1, 0, 1, 0, 0])
  })

  it.each([
    ['180° longitude, eastward', { lat: -17, lng: 179.98 }, { lat: -17, lng: -179.98 }],
    ['180° longitude, westward', { lat: 65, lng: -179.95 }, { lat: 65, lng: 179.95 }],
    ['a pole', { lat: 89.97, lng: 0 }, { lat: 89.97, lng: 180 }],
  ])('reaches across %s', async (_, seen, home) => {
    const neighbour = await livingAt(home)
    const report = await reportDog(server, await livingAt(seen), seen)
    expect(await alertCounts(neighbour)).toEqual([1])
    expect((await neighbour.call('listLostReports', { query: {} })).items).toEqual([report])
  })

  it('leaves out the blocked and the muted, and alerts nobody to a found dog', async () => {
    const town = newTown()
    const [poster, blocked, muted, other] = [
      await livingAt(town),
      await livingAt(town),
      await livingAt(town),
      await livingAt(town),
    ]
    await poster.call('block', { params: { userId: blocked.id } })
    await muted.call('updateMe', { body: { mutedKinds: ['lost_dog'] } })
    await reportDog(server, poster, town)
    await reportDog(server, poster, town, { type: 'found' })
    expect(await alertCounts(blocked, muted, other)).toEqual([0, 0, 1])
  })
})

describe('after a change', () => {
  it('alerts only those newly in range when the pin moves', async () => {
    const town = newTown()
    const [poster, both, far] = [
      await livingAt(town),
      await livingAt(northOf(town, 8000)),
      await livingAt(northOf(town, 20_000)),
    ]
    const { id } = await reportDog(server, poster, town)
    await poster.call('updateLostReport', { params: { id }, body: { description: 'Blue collar' } })
    expect(await alertCounts(both, far)).toEqual([1, 0])
    await movePin(poster, id, northOf(town, 15_000))
    expect(await alertCounts(both, far)).toEqual([1, 1])
    await movePin(poster, id, town)
    expect(await alertCounts(both, far)).toEqual([1, 1])
  })

  it('alerts nobody once the dog is home, and takes the alerts back on deletion', async () => {
    const town = newTown()
    const [poster, near, far] = [
      await livingAt(town),
      await livingAt(town),
      await livingAt(northOf(town, 50_000)),
    ]
    const { id } = await reportDog(server, poster, town)
    await server.sweep()
    await poster.call('updateLostReport', { params: { id }, body: { state: 'reunited' } })
    await movePin(poster, id, northOf(town, 50_000))
    expect(await alertCounts(near, far)).toEqual([1, 0])
    await poster.call('deleteLostReport', { params: { id } })
    expect(await alertCounts(near)).toEqual([0])
  })
})

describe('the fan-out', () => {
  it('carries on after a restart in the middle, and reaches each home once', async () => {
    const town = newTown()
    const homes = 3 * ALERT_BATCH + 1
    await addHomes(server.ctx, homes, town)
    const poster = await livingAt(town)
    const body = { ...(await reportBody(server, poster, town)), lastSeenAt: server.clock.now() }
    // Called directly, so that the stop comes while the first batch is in hand on any machine.
    const { id } = await transact(server.ctx, (ctx) => addLostReport(ctx, poster.id, body))
    await server.restart(async () =>
      expect(await storedFor(id)).toBeOneOf([ALERT_BATCH - 1, ALERT_BATCH]),
    )
    await server.sweep()
    expect(await storedFor(id)).toBe(homes)
  })

  it('keeps nothing of a batch that fails, and tries it again', async () => {
    const town = newTown()
    const [poster, neighbour] = [await livingAt(town), await livingAt(town)]
    const { db } = server.ctx
    await db.execute(sql`alter table notifications add constraint broken check (false) not valid`)
    await reportDog(server, poster, town)
    expect(await alertCounts(neighbour)).toEqual([0])
    await db.execute(sql`alter table notifications drop constraint broken`)
    await db.execute(sql`update pgboss.job set start_after = 'epoch' where state = 'retry'`)
    expect(await alertCounts(neighbour)).toEqual([1])
    expect((await db.execute(sql`select from pgboss.job`)).rows).toEqual([])
  })
})
