import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { routes, type Input } from '@romp/shared'
import { byId, signUpAdmin } from '../support/bookings'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()
const admin = await signUpAdmin(server)

const CONTACT = { email: 'desk@example.com', phone: '555 0100', evidence: 'Call us' }
const search = async (q: string) => (await server.call('searchListings', { query: { q } })).items

describe('listing claims', () => {
  const claim = (listing: { id: string }, contactName: string, clientId = randomUUID()) =>
    server.call('claimListing', { ...byId(listing), body: { ...CONTACT, contactName, clientId } })

  it('offers clinics and shops, and no park', async () => {
    const park = await server.addPlace({ name: 'Juniper Green' })
    await server.addPlace({ name: 'Juniper Vets', kind: 'vet' })
    await server.addPlace({ name: 'Juniper Pets', kind: 'shop' })
    expect((await search('juniper')).map(({ kind }) => kind)).toEqual(['shop', 'vet'])
    await expect(claim(park, 'Kim')).rejects.toMatchObject({ status: 404 })
  })

  it('marks a listing for exactly as long as one claim is approved', async () => {
    const clinic = await server.addPlace({ name: 'Rowan Vets', kind: 'vet' })
    const isMarked = async () => (await admin.call('getPlace', byId(clinic))).claimed
    const repeated = randomUUID()
    await claim(clinic, 'Kim', repeated)
    await claim(clinic, 'Kim', repeated)
    await claim(clinic, 'Rival')
    const { items } = await admin.call('listClaims', { query: { status: 'pending' } })
    const [first, second] = items.map(byId)
    if (!first || !second) throw new Error('Both claims should wait')
    expect([items.length, await isMarked()]).toEqual([2, false])

    await admin.call('approveClaim', first)
    await expect(admin.call('approveClaim', second)).rejects.toMatchObject({ status: 409 })
    await expect(claim(clinic, 'Late')).rejects.toMatchObject({ status: 409 })
    await admin.call('rejectClaim', second)
    expect(await isMarked()).toBe(true)

    await admin.call('rejectClaim', first)
    expect(await isMarked()).toBe(false)
    const logged = (await admin.call('listAdminActions')).items.map(({ action }) => action)
    expect(logged.sort()).toEqual(['claim.approve', 'claim.reject', 'claim.reject'])
  })
})

describe('importing places', () => {
  const CSV = 'Firm,lat,lng,Open\nHazel Vets,40.7,-73.9,yes\nShut,40.8,-73.9,no\n'
  const SETTINGS = { fileName: 'firms.csv', kind: 'vet', where: 'Open=yes' } as const

  async function upload(
    name: 'previewImport' | 'importPlaces',
    query: Input<'importPlaces'>['query'],
    content: string | Buffer<ArrayBuffer> = CSV,
  ): Promise<unknown> {
    const body = new FormData()
    body.set('file', new Blob([content]))
    const address = `${server.url}${routes[name].path}?${new URLSearchParams(query)}`
    const headers = { authorization: `Bearer ${admin.token}` }
    return (await fetch(address, { method: 'POST', headers, body })).json()
  }

  it('previews without saving, then imports and logs it', async () => {
    const settings = { ...SETTINGS, map: 'name=Firm' }
    const preview = await upload('previewImport', settings)
    expect(preview).toMatchObject({
      added: 1,
      firstPlaces: [{ name: 'Hazel Vets' }],
      firstSkipped: [{ name: 'Shut' }],
    })
    expect(await search('hazel')).toEqual([])

    server.clock.advance(1)
    expect(await upload('importPlaces', settings)).toEqual(preview)
    expect(await search('hazel')).toHaveLength(1)
    expect((await admin.call('listAdminActions')).items[0]).toMatchObject({
      action: 'places.import',
      detail: { name: 'firms.csv', places: 1 },
    })
  })

  it('names the cause when it refuses a file', async () => {
    expect(await upload('importPlaces', SETTINGS)).toMatchObject({
      error: { code: 'invalid_input', message: expect.stringContaining('Columns found: Firm') },
    })
    expect(await upload('importPlaces', SETTINGS, Buffer.alloc(20 * 2 ** 20 + 1))).toMatchObject({
      error: { code: 'too_large' },
    })
  })
})
