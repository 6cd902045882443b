import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { beforeEach, expect, test } from 'vitest'
import { metresBetween } from '@romp/shared'
import { places } from '../../src/db/schema/places'
import { shipped } from '../../src/runtime/shipped'
import { loadCity } from '../../src/services/places/city/load-city'
import { applyImport } from '../../src/services/places/import/apply'
import type { ImportOptions } from '../../src/services/places/import/options'
import { outlineHolds } from '../../src/services/places/shapes'
import { serverForFile } from '../support/use-server'
import { planOf } from './support'

/** Publishers' own files, kept beside the repository. Without them their tests are not defined. */
const DATA = path.join(shipped.root, '../shared/data')

const server = await serverForFile()
const sam = await server.signUp()
beforeEach(async () => void (await server.ctx.db.delete(places)))

test('parks from a file that names no city are found by the city given', async () => {
  const file = 'name,lat,lng\nPier Run,40.764,-74.002\nHill Run,40.87,-73.93'
  await applyImport(server.ctx, planOf(file, { city: 'New York' }))
  expect((await sam.call('listPlaces', { query: { q: 'new york' } })).items).toHaveLength(2)
})

if (existsSync(DATA)) {
  const plan = (file: string, options?: Partial<ImportOptions>) =>
    planOf(readFileSync(path.join(DATA, file)), { fileName: path.basename(file), ...options })
  const run = (file: string, options?: Partial<ImportOptions>) =>
    applyImport(server.ctx, plan(file, options))
  const stored = () => server.ctx.db.select().from(places)
  async function kinds() {
    const counts: Record<string, number> = {}
    for (const { kind } of await stored()) counts[kind] = (counts[kind] ?? 0) + 1
    return counts
  }

  test("New York's dog runs have pins inside their outlines, and are all found by city", async () => {
    const result = await run('nyc/places/nyc-dog-runs.geojson', { city: 'New York' })
    expect(result).toMatchObject({ added: 87, skipped: 0 })
    expect((await stored()).filter((park) => outlineHolds(park.outline ?? [], park))).toHaveLength(
      87,
    )
    const { items } = await sam.call('listPlaces', { query: { q: 'new york', limit: 200 } })
    expect(items).toHaveLength(87)
  })

  test("New York's two exports from OpenStreetMap share their ids", async () => {
    const tsv = await run('nyc/places/nyc-vets-pet-shops-overpass-2019.tsv')
    expect(tsv).toMatchObject({ added: 148, skipped: 12 })
    const json = await run('nyc/places/nyc-pet-shops-overpass-2022.json')
    expect(json).toMatchObject({ added: 30, updated: 79, skipped: 0 })
    expect(await kinds()).toEqual({ vet: 56, shop: 122 })
  })

  test("New York's closures list is 85 parks alone, and 4 more after the city folder", async () => {
    const closures = 'imports/nyc-dog-runs-2020-closures.csv'
    expect(await applyImport(server.ctx, plan(closures), { dryRun: true })).toMatchObject({
      added: 85,
    })
    await loadCity(server.ctx, path.join(DATA, 'nyc'))
    expect(await run(closures)).toMatchObject({ added: 4, updated: 81, skipped: 0 })
    expect(await kinds()).toEqual({ park: 91, vet: 56, shop: 122 })
  })

  test("Seattle's 14 parks are in Seattle", async () => {
    expect(await run('imports/seattle-off-leash.csv')).toMatchObject({ added: 14, skipped: 0 })
    for (const park of await stored()) {
      expect(metresBetween(park, { lat: 47.62, lng: -122.33 })).toBeLessThan(12_000)
    }
  })

  test("Sydney's pubs and fountains are left out", async () => {
    await run('imports/sydney-overpass.json')
    expect(await kinds()).toEqual({ park: 111 + 16, vet: 124, shop: 69 })
  })

  test('Vienna asks for its name column, and can be filtered to where dogs are welcome', async () => {
    const file = 'imports/vienna-hundezonen.json'
    expect(() => plan(file)).toThrow(/--map name=COLUMN.*\n.*PARK/)
    const where = { TYP: ['Hundezone', 'Hundeauslaufplatz'] }
    expect(await run(file, { map: { name: 'PARK' }, where })).toMatchObject({
      added: 219,
      skipped: 210,
    })
  })

  test('Ravenna is refused for its coordinate system', () => {
    expect(() => plan('imports/ravenna-aree-cani-epsg3004.geojson')).toThrow('EPSG:3004')
  })
}
