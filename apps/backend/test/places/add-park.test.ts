import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { ADD_PARK_LIMIT, DAY, type Input } from '@romp/shared'
import { requirePlace } from '../../src/services/places/places'
import { HOME, type TestUser } from '../support/server'
import { serverForFile } from '../support/use-server'

const server = await serverForFile({ settings: { RATE_LIMIT_FACTOR: '1' } })
const [sam, kim] = [await server.signUp('Sam'), await server.signUp('Kim')]

const METRE = 1 / 111_195
const add = (user: TestUser, park: Partial<Input<'addPark'>['body']>) =>
  user.call('addPark', { body: { clientId: randomUUID(), name: 'The Meadow', ...HOME, ...park } })

test('an added park is found by others, who are not told who added it', async () => {
  const body = { clientId: randomUUID(), lat: 47.6062, lng: -122.3321, fenced: true }
  const park = await add(sam, body)
  expect(park).toMatchObject({ city: 'Seattle', timeZone: 'America/Los_Angeles', water: null })
  expect(await add(sam, body)).toEqual(park)

  const { items } = await kim.call('listPlaces', { query: { q: 'meadow seattle' } })
  expect(items).toMatchObject([{ id: park.id, fenced: true }])
  expect(JSON.stringify(await kim.call('getPlace', { params: park }))).not.toContain(sam.id)
  expect(await requirePlace(server.ctx, park.id)).toMatchObject({ addedBy: sam.id })
})

test('a duplicate is refused, naming the park that is there', async () => {
  const { id, name } = await server.addPlace({ name: 'Tompkins Square Dog Run' })
  const refusal = { code: 'conflict', context: { reason: 'duplicate', place: { id, name } } }
  await expect(add(sam, { lat: HOME.lat + 20 * METRE })).rejects.toMatchObject(refusal)
  const lat = HOME.lat + 90 * METRE
  await expect(add(sam, { name: 'tompkins dog run', lat })).rejects.toMatchObject(refusal)
  expect(await add(sam, { lat })).toMatchObject({ city: 'New York', state: 'NY' })
})

test("a pin inside a large park's outline is that park", async () => {
  const edge: [number, number][] = [
    [9.99, 49.99],
    [10.01, 49.99],
    [10, 50.02],
    [9.99, 49.99],
  ]
  await server.addPlace({ name: 'Stadtwald', lat: 50, lng: 10, outline: [[edge]] })
  await expect(add(sam, { lat: 50.01, lng: 10 })).rejects.toThrow('Stadtwald is already on the map')
})

test('two people adding one park at once make one park', async () => {
  const results = await Promise.allSettled([sam, kim].map((user) => add(user, { lat: 30 })))
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected'])
})

test('the daily limit counts only parks that were added', async () => {
  const lee = await server.signUp('Lee')
  for (let added = 0; added < ADD_PARK_LIMIT.count; added++) {
    await add(lee, { lat: added })
    await expect(add(lee, { lat: added })).rejects.toMatchObject({ code: 'conflict' })
  }
  await expect(add(lee, { lat: 20 })).rejects.toMatchObject({ code: 'rate_limited' })
  server.clock.advance(DAY)
  expect(await add(lee, { lat: 20 })).toMatchObject({ lat: 20 })
})
