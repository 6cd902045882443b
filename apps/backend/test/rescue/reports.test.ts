import { describe, expect, it } from 'vitest'
import { DAY, HOUR } from '@romp/shared'
import { removeLostReport } from '../../src/services/rescue/reports'
import { fileStatus, uploadPhoto } from '../support/media'
import { reportDog } from '../support/rescue'
import { HOME, type TestUser } from '../support/server'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()

const boardOf = async (viewer: TestUser, query = {}) =>
  (await viewer.call('listLostReports', { query })).items.map(({ id }) => id)

describe('the board', () => {
  it('lists open reports within 50 km, newest first, by type and in pages', async () => {
    const centre = { lat: 10, lng: 10 }
    const viewer = await server.signUp('Ana', { homeLat: 10, homeLng: 10 })
    const poster = await server.signUp()
    const lost = await reportDog(server, poster, centre)
    server.clock.advance(HOUR)
    const found = await reportDog(server, poster, { lat: 10.44, lng: 10 }, { type: 'found' })
    // In the corner of the box around the circle, 63 km away.
    const corner = await reportDog(server, poster, { lat: 10.4, lng: 10.4 })

    expect(await boardOf(viewer)).toEqual([found.id, lost.id])
    expect(await boardOf(viewer, { type: 'lost' })).toEqual([lost.id])
    const { nextCursor } = await viewer.call('listLostReports', { query: { limit: 1 } })
    expect(await boardOf(viewer, { cursor: nextCursor })).toEqual([lost.id])
    await viewer.call('updateMe', { body: { alertRadiusKm: 70 } })
    expect(await boardOf(viewer)).toContain(corner.id)
  })

  it('closes a report at exactly 60 days, with or without a sweep, for good', async () => {
    const poster = await server.signUp()
    const params = { id: (await reportDog(server, poster)).id }
    server.clock.advance(60 * DAY - 1)
    expect(await boardOf(poster)).toContain(params.id)
    server.clock.advance(1)
    expect(await boardOf(poster)).toEqual([])
    expect(await poster.call('getLostReport', { params })).toMatchObject({ state: 'closed' })
    await server.sweep()
    expect((await poster.call('listMyLostReports', { query: {} })).items).toMatchObject([
      { state: 'closed' },
    ])
    await expect(
      poster.call('updateLostReport', { params, body: { state: 'open' } }),
    ).rejects.toMatchObject({ status: 409 })
  })

  it('hides a report across a block, and once its poster has left', async () => {
    const [poster, blocked, other] = [
      await server.signUp(),
      await server.signUp(),
      await server.signUp(),
    ]
    const params = { id: (await reportDog(server, poster)).id }
    await blocked.call('block', { params: { userId: poster.id } })
    expect(await boardOf(blocked)).not.toContain(params.id)
    await expect(blocked.call('getLostReport', { params })).rejects.toMatchObject({ status: 404 })
    expect(await boardOf(other)).toContain(params.id)
    await poster.call('deleteMe')
    expect(await boardOf(other)).not.toContain(params.id)
  })
})

describe('a report', () => {
  it('refuses no photo, seven photos, a borrowed photo and a time in the future', async () => {
    const [poster, other] = [await server.signUp(), await server.signUp()]
    const tomorrow = new Date(server.clock.now().getTime() + DAY).toISOString()
    for (const [more, status] of [
      [{ photos: [] }, 400],
      [{ photos: Array<string>(7).fill('/media/x.jpg') }, 400],
      [{ photos: [await uploadPhoto(server, other)] }, 404],
      [{ lastSeenAt: tomorrow }, 400],
    ] satisfies [object, number][]) {
      await expect(reportDog(server, poster, HOME, more)).rejects.toMatchObject({ status })
    }
    expect((await poster.call('listMyLostReports', { query: {} })).items).toEqual([])
  })

  it('is edited, reunited and deleted by its poster alone', async () => {
    const [poster, other] = [await server.signUp(), await server.signUp()]
    const { id, photos } = await reportDog(server, poster)
    const params = { id }
    await expect(
      other.call('updateLostReport', { params, body: { state: 'reunited' } }),
    ).rejects.toMatchObject({ status: 404 })
    await expect(other.call('deleteLostReport', { params })).rejects.toMatchObject({ status: 404 })

    const body = {
      dogName: 'Pip',
      photos: [await uploadPhoto(server, poster)],
      state: 'reunited' as const,
    }
    const edited = await poster.call('updateLostReport', { params, body })
    expect(edited).toMatchObject({ dogName: 'Pip', breed: 'Beagle', state: 'reunited' })
    expect(await boardOf(other)).not.toContain(id)
    const statuses = () =>
      Promise.all([...photos, ...edited.photos].map((url) => fileStatus(server, url)))
    expect(await statuses()).toEqual([404, 200])
    await poster.call('deleteLostReport', { params })
    expect(await statuses()).toEqual([404, 404])
  })

  it("may use the dog's profile photo, which outlives it", async () => {
    const poster = await server.signUp()
    const { photoUrl } = await poster.addDog('Pip', { photoUrl: await uploadPhoto(server, poster) })
    const { id, photos } = await reportDog(server, poster, HOME, { photos: [photoUrl ?? ''] })
    const statuses = () =>
      Promise.all([photoUrl ?? '', ...photos].map((url) => fileStatus(server, url)))
    expect(await statuses()).toEqual([200, 200])
    await poster.call('deleteLostReport', { params: { id } })
    expect(await statuses()).toEqual([200, 404])
  })

  it('can be removed by a moderator', async () => {
    const poster = await server.signUp()
    const { id } = await reportDog(server, poster)
    await removeLostReport(server.ctx, id)
    await expect(poster.call('getLostReport', { params: { id } })).rejects.toMatchObject({
      status: 404,
    })
  })
})
