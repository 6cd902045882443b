import { eq } from 'drizzle-orm'
import { beforeEach, expect, test } from 'vitest'
import { HOUR } from '@romp/shared'
import { parkStates } from '../../src/db/schema/parks'
import { places } from '../../src/db/schema/places'
import { applyImport } from '../../src/services/places/import/apply'
import type { ImportOptions } from '../../src/services/places/import/options'
import { serverForFile } from '../support/use-server'
import { planOf } from './support'

const server = await serverForFile()
const sam = await server.signUp()
beforeEach(async () => void (await server.ctx.db.delete(places)))

const HEADER = 'id,name,lat,lng,address,fenced'
const run = (rows: string[], options?: Partial<ImportOptions>, dryRun = false) =>
  applyImport(server.ctx, planOf([HEADER, ...rows].join('\n'), options), { dryRun })
const stored = () => server.ctx.db.select().from(places).orderBy(places.name, places.lat)
const search = async (q: string) => (await sam.call('listPlaces', { query: { q } })).items

const OAK = '1,Oak Run,47.6,-122.33,1 Oak St,yes'
const ELM = '2,Elm Run,47.61,-122.33,,'

test('a dry run counts as the import does, and a repeat changes nothing', async () => {
  const rows = [OAK, ELM, '2,Ash Run,47.62,-122.33,,', ',Fir Run,47.63,-122.33,,', '5,Lost,,,,']
  const counts = { added: 4, updated: 0, unchanged: 0, skipped: 1 }
  expect(await run(rows, {}, true)).toEqual(counts)
  expect(await stored()).toEqual([])
  expect(await run(rows)).toEqual(counts)

  const before = await stored()
  server.clock.advance(HOUR)
  expect(await run(rows)).toEqual({ added: 0, updated: 4, unchanged: 4, skipped: 1 })
  expect(await run(rows.toReversed())).toMatchObject({ added: 0, unchanged: 4 })
  expect(await stored()).toEqual(before)
})

test('a newer file corrects a place, keeps what it leaves out, and moves its heat', async () => {
  await run([OAK])
  const state = { lat: 47.6, lng: -122.33, count: 1, version: 1, changedAt: server.clock.now() }
  await server.ctx.db.insert(parkStates).values({ ...state, placeId: 'dog-parks:1' })
  expect(await run(['1,Acorn Run,47.601,-122.33,,no'])).toMatchObject({ added: 0, updated: 1 })
  expect(await search('acorn')).toMatchObject([{ address: '1 Oak St', fenced: false, lat: 47.601 }])
  expect(await server.ctx.db.select().from(parkStates)).toMatchObject([{ lat: 47.601 }])
})

test("another source's row of the same kind and name within 100 m only fills gaps", async () => {
  await run([OAK, ELM])
  const rows = ['7,OAK RUN,47.6008,-122.33,9 Other St,no', '8,Elm run,47.61,-122.3305,2 Elm St,yes']
  expect(await run(rows, { source: 'county' })).toMatchObject({
    added: 0,
    updated: 2,
    unchanged: 1,
  })
  expect(await stored()).toMatchObject([
    { name: 'Elm Run', lng: -122.33, address: '2 Elm St', fenced: true },
    { name: 'Oak Run', lat: 47.6, address: '1 Oak St', fenced: true },
  ])
  const others = ['1,Oak Run,47.601,-122.33,,', '2,Small Dogs,47.61,-122.33,,']
  expect(await run(others, { source: 'state' })).toMatchObject({ added: 2 })
  expect(await run([OAK], { source: 'vets', kind: 'vet' })).toMatchObject({ added: 1 })
})

test("one source's neighbours stay apart, even with one name", async () => {
  expect(await run([OAK, '2,Oak Run,47.6001,-122.33,,'])).toMatchObject({ added: 2 })
})

test('two publishers with one file name and the same ids do not collide', async () => {
  await run([OAK])
  const other = ['1,Oak Run,48.2,16.37,,']
  expect(await run(other)).toMatchObject({ added: 1 })
  expect(await run(other)).toMatchObject({ added: 0, unchanged: 1 })
  expect(await stored()).toMatchObject([{ city: 'Seattle' }, { city: 'Vienna' }])
})

test('a publisher that renumbers its rows doubles nothing', async () => {
  await run([OAK, ELM])
  const before = await stored()
  expect(await run([OAK.replace('1', '2'), ELM.replace('2', '3')])).toMatchObject({ added: 0 })
  expect(await stored()).toEqual(before)
})

test('a claimed listing keeps what it has', async () => {
  await run([OAK], { kind: 'shop' })
  await server.ctx.db.update(places).set({ claimed: true }).where(eq(places.id, 'dog-parks:1'))
  await run([OAK.replace('1 Oak St', '2 Old Rd')], { kind: 'shop' })
  expect(await stored()).toMatchObject([{ claimed: true, address: '1 Oak St' }])
})

test('unnamed places get a label, and --city comes before the nearest town', async () => {
  await run(['1,,47.6,-122.33,,', '2,,47.61,-122.33,5 Pike St,'], { city: 'Emerald City' })
  expect(await stored()).toContainEqual(expect.objectContaining({ name: 'Dog park near Seattle' }))
  expect(await search('emerald pike')).toMatchObject([{ name: 'Dog park, 5 Pike St', state: '' }])
})

test('progress is reported up to the total', async () => {
  const rows = Array.from({ length: 300 }, (_, at) => `${at},Run ${at},${at / 10},20,,`)
  const seen: number[] = []
  await applyImport(server.ctx, planOf([HEADER, ...rows].join('\n')), {
    onProgress: (done) => seen.push(done),
  })
  expect(seen).toEqual([250, 300])
  expect(await stored()).toHaveLength(300)
})
