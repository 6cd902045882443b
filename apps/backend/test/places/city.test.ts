import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import type { FeatureCollection, MultiPolygon } from 'geojson'
import { afterAll, describe, expect, test } from 'vitest'
import { HOUR, metresBetween, outline, type LayerRole } from '@romp/shared'
import { generateTown } from '../../src/demo/town/generate-town'
import { loadCity } from '../../src/services/places/city/load-city'
import { outlineHolds } from '../../src/services/places/shapes'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()
const sam = await server.signUp()
const scratch = await mkdtemp(path.join(tmpdir(), 'romp-city-'))
afterAll(() => rm(scratch, { recursive: true }))

async function folderOf(files: Record<string, unknown>) {
  const dir = await mkdtemp(path.join(scratch, 'city-'))
  for (const [name, content] of Object.entries(files)) {
    await writeFile(
      path.join(dir, name),
      typeof content === 'string' ? content : JSON.stringify(content),
    )
  }
  return dir
}

async function fetchLayer(role: LayerRole) {
  const { layers } = await server.call('getBasemap')
  return fetch(`${server.url}${layers.findLast((layer) => layer.role === role)?.url}`)
}

const featuresOf = async <Shape extends GeoJSON.Geometry>(role: LayerRole) =>
  ((await (await fetchLayer(role)).json()) as FeatureCollection<Shape>).features

const search = async (q: string) =>
  (await sam.call('listPlaces', { query: { q, limit: 200 } })).items

test("without a city there is the world's land, compressed, cacheable and cut at 180°", async () => {
  expect(await server.call('getBasemap')).toMatchObject({ layers: [{ role: 'world' }], area: null })
  const { headers } = await fetchLayer('world')
  expect(headers.get('content-encoding')).toBe('gzip')
  expect(headers.get('cache-control')).toContain('immutable')

  const land = (await featuresOf<MultiPolygon>('world')).flatMap(({ geometry }) =>
    outline.parse(geometry.coordinates),
  )
  const isLand = (lat: number, lng: number) => outlineHolds(land, { lat, lng })
  expect([isLand(48.2, 16.4), isLand(67, 179.5), isLand(67, -179.5)]).toEqual([true, true, true])
  // An uncut Siberia or Fiji would paint a band across these seas.
  expect([isLand(67, 0), isLand(-16.5, -20), isLand(42, 51)]).toEqual([false, false, false])
  expect((await fetch(`${server.url}/basemap/world-0.json`)).status).toBe(404)
})

describe('a city folder', () => {
  const city = {
    city: 'Testburg',
    credit: 'Testburg council',
    places: [{ file: 'runs.csv', kind: 'park' }],
    basemap: [
      { file: 'land.json', role: 'land' },
      { file: 'land.json', role: 'label' },
    ],
    photos: 'photos',
  }
  const land = {
    type: 'Topology',
    arcs: [
      [
        [10, 50],
        [11, 50],
        [11, 51],
        [10, 51],
        [10, 50],
      ],
    ],
    objects: { land: { type: 'Polygon', arcs: [[0]], properties: { name: 'Altstadt', pop: 3 } } },
  }
  const runs = 'id,name,lat,lng\n1,Mill Run,50.5,10.5\n'
  const files = { 'city.json': city, 'runs.csv': runs, 'land.json': land }

  test('gives places and a base map, and is imported again only when it changes', async () => {
    const dir = await folderOf(files)
    const loaded = {
      name: 'Testburg',
      centre: { lat: 50.5, lng: 10.5 },
      photosDir: path.join(dir, 'photos'),
    }
    expect(await loadCity(server.ctx, dir)).toEqual(loaded)
    expect(await server.call('getBasemap')).toMatchObject({
      layers: [{ role: 'world' }, { role: 'water' }, { role: 'land' }, { role: 'label' }],
      credit: 'Testburg council; Natural Earth',
      area: { west: 10, south: 50, east: 11, north: 51 },
    })
    expect(await featuresOf('label')).toEqual([
      {
        type: 'Feature',
        properties: { name: 'Altstadt' },
        geometry: { type: 'Point', coordinates: [10.5, 50.5] },
      },
    ])

    const before = await search('testburg')
    server.clock.advance(HOUR)
    expect(await loadCity(server.ctx, dir)).toEqual(loaded)
    expect(await search('testburg')).toEqual(before)

    await writeFile(path.join(dir, 'runs.csv'), runs.replace('Mill', 'Weir'))
    await loadCity(server.ctx, dir)
    expect(await search('testburg')).toMatchObject([{ name: 'Weir Run' }])
  })

  test('with one bad file imports nothing, and names the file', async () => {
    const places = [...city.places, { file: 'gone.csv' }]
    const dir = await folderOf({ ...files, 'city.json': { ...city, city: 'Faulton', places } })
    await expect(loadCity(server.ctx, dir)).rejects.toThrow('gone.csv: There is no such file')
    await writeFile(path.join(dir, 'gone.csv'), 'name\nNowhere')
    await expect(loadCity(server.ctx, dir)).rejects.toThrow('gone.csv: No column holds the coord')
    expect(await search('faulton')).toEqual([])
    await expect(loadCity(server.ctx, await folderOf({ 'city.json': {} }))).rejects.toThrow(
      /city\.json: This does not describe a city/,
    )
  })
})

test('the sample town is the same each time, with 40 outlined parks on dry land', async () => {
  const [dir, again] = [path.join(scratch, 'town'), path.join(scratch, 'again')]
  await Promise.all([generateTown(dir), generateTown(again)])
  const placesIn = (folder: string) => readFile(path.join(folder, 'larkhaven.geojson'), 'utf8')
  expect(await placesIn(again)).toBe(await placesIn(dir))

  const { name, centre } = await loadCity(server.ctx, dir)
  const places = await search(name)
  const parks = places.filter(({ kind }) => kind === 'park')
  expect(new Set(parks.map((park) => park.name)).size).toBe(40)
  expect(places.filter(({ kind, hoursJson }) => kind !== 'park' && hoursJson?.week)).toHaveLength(
    20,
  )

  const water = outline.parse(
    (await featuresOf<GeoJSON.Polygon>('water')).map(({ geometry }) => geometry.coordinates),
  )
  for (const place of places) {
    expect(place.timeZone).toBe('America/New_York')
    expect(outlineHolds(water, place)).toBe(false)
    expect(metresBetween(centre, place)).toBeLessThan(4000)
  }
  for (const { id } of parks) {
    const park = await sam.call('getPlace', { params: { id } })
    expect(outlineHolds(park.outline ?? [], park)).toBe(true)
  }
})
