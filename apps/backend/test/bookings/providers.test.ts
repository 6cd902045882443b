import { eq } from 'drizzle-orm'
import { expect, onTestFinished, test } from 'vitest'
import type { Input } from '@romp/shared'
import { adminActions } from '../../src/db/schema/admin-log'
import {
  bookingPair,
  signUpAdmin,
  signUpClient,
  signUpProvider,
  SITTER_OFFER,
  TRAINER_OFFER,
} from '../support/bookings'
import { fileStatus, uploadPhoto } from '../support/media'
import { startTestServer } from '../support/server'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()
const admin = await signUpAdmin(server)
const search = async (query: Input<'searchProviders'>['query']) =>
  (await admin.call('searchProviders', { query })).items

test('an applicant is listed and bookable only while an admin has verified them', async () => {
  const home = { lat: 51.5, lng: -0.1 }
  const pat = await server.signUp('Pat', { homeLat: home.lat, homeLng: home.lng })
  const owner = await signUpClient(server, pat.id)
  const params = { userId: pat.id }
  const save = (body: Input<'saveMyProvider'>['body']) => pat.call('saveMyProvider', { body })
  const claimed = { ...SITTER_OFFER, verified: true }
  expect(await save(claimed)).toMatchObject({ verification: 'draft', verified: false })
  await expect(owner.request()).rejects.toMatchObject({ status: 404 })
  await expect(pat.call('verifyProvider', { params })).rejects.toMatchObject({ status: 403 })

  const url = await uploadPhoto(server, pat)
  await save({ ...SITTER_OFFER, documents: [url] })
  const waiting = await admin.call('listProviderApplications', { query: {} })
  expect(waiting).toMatchObject({ items: [params], counts: { pending: 1 } })
  expect(await fileStatus(server, waiting.items[0]?.documents[0] ?? '')).toBe(200)
  expect(await fileStatus(server, new URL(url, server.url).pathname)).toBe(404)

  await admin.call('rejectProvider', { params, body: { reason: 'It is blurred' } })
  expect((await pat.call('getMyProvider')).profile).toMatchObject({
    rejectionReason: 'It is blurred',
  })
  expect(await save(SITTER_OFFER)).toMatchObject({ verification: 'pending' })
  expect(await search(home)).toEqual([])

  await admin.call('verifyProvider', { params })
  const [listed] = await search(home)
  expect(listed).toMatchObject({ ...params, timeZone: 'Europe/London' })
  expect(Object.keys(listed ?? {}).filter((key) => /lat|lng|documents|payout/i.test(key))).toEqual(
    [],
  )
  expect(await owner.request()).toMatchObject({ state: 'requested' })
  const logged = await server.ctx.db
    .select()
    .from(adminActions)
    .where(eq(adminActions.adminId, admin.id))
  expect(logged.map(({ action }) => action)).toEqual(['provider.reject', 'provider.verify'])

  expect(await save({ ...SITTER_OFFER, radiusKm: 3 })).toMatchObject({ verified: true })
  expect(await save(TRAINER_OFFER)).toMatchObject({ verified: false })
})

test("search goes by kind, service, distance and each provider's own radius", async () => {
  const from = { lat: 10, lng: 179.99 }
  const near = await signUpProvider(server, {}, { lat: 10.02, lng: -179.99 })
  const far = await signUpProvider(
    server,
    { radiusKm: 30, services: ['walk'] },
    { ...from, lat: 10.2 },
  )
  await signUpProvider(server, { radiusKm: 20 }, { ...from, lat: 10.2 })
  const trainer = await signUpProvider(server, TRAINER_OFFER, { ...from, lat: 10.05 })
  const ids = async (query: Input<'searchProviders'>['query']) =>
    (await search({ ...from, ...query })).map(({ userId }) => userId)

  expect(await ids({})).toEqual([near.id, trainer.id, far.id])
  expect(await ids({ kind: 'trainer' })).toEqual([trainer.id])
  expect(await ids({ service: 'boarding' })).toEqual([near.id])
  expect(await ids({ maxKm: 10 })).toEqual([near.id, trainer.id])
  const { nextCursor } = await admin.call('searchProviders', { query: { ...from, limit: 2 } })
  expect(await ids({ cursor: nextCursor ?? '' })).toEqual([far.id])
  await near.call('block', { params: { userId: admin.id } })
  await far.call('deleteMe')
  expect(await ids({})).toEqual([trainer.id])
})

test('two homes in one grid cell look the same from everywhere', async () => {
  await signUpProvider(server, {}, { lat: -0.004, lng: 30.004 })
  await signUpProvider(server, {}, { lat: 0.004, lng: 29.996 })
  for (const from of [
    { lat: 0.05, lng: 30 },
    { lat: 0, lng: 30.05 },
    { lat: -0.05, lng: 30 },
  ]) {
    expect((await search(from)).map(({ distanceKm }) => distanceKm)).toEqual([5.6, 5.6])
    expect(await search({ ...from, maxKm: 5.5 })).toEqual([])
  }
})

test.each([
  ['rates.walk', { rates: { boarding: 100 } }],
  ['rates.walk', { rates: { walk: 40.5, boarding: 100 } }],
  ['services', { services: ['session' as const] }],
  ['radiusKm', { radiusKm: 0 }],
])('a profile with a bad %s is refused', async (field, change) => {
  const body = { ...SITTER_OFFER, ...change }
  await expect(admin.call('saveMyProvider', { body })).rejects.toMatchObject({
    context: { fields: { [field]: expect.any(String) } },
  })
})

test('a server without a payment service takes no bookings', async () => {
  const unpaid = await startTestServer({ settings: { PAYMENTS: '' } })
  onTestFinished(() => unpaid.stop())
  const { owner } = await bookingPair(unpaid)
  await expect(owner.request()).rejects.toMatchObject({ context: { reason: 'payments_off' } })
})
