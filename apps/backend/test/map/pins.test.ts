import { eq, inArray, like } from 'drizzle-orm'
import fc from 'fast-check'
import { beforeEach, expect, test } from 'vitest'
import {
  areaHolds,
  cellKey,
  cellOf,
  MAX_CELLS,
  MAX_PINS,
  type Area,
  type Cluster,
  type Point,
} from '@romp/shared'
import { places } from '../../src/db/schema/places'
import { savePlaces } from '../../src/services/places/store'
import { WORLD } from '../support/parks'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()
const sam = await server.signUp()

const around = ({ lat, lng }: Point, degrees: number): Area => ({
  west: lng - degrees,
  south: lat - degrees,
  east: lng + degrees,
  north: lat + degrees,
})
const pinsOf = (area: Area, more: object = {}) =>
  sam.call('getPins', { query: { kind: 'park', ...area, ...more } })
const total = (clusters: Cluster[], field: 'places' | 'dogs') =>
  clusters.reduce((sum, cluster) => sum + cluster[field], 0)

/** More parks than are sent as pins, in a square a fifth of a degree across. One in ten is fenced. */
async function crowd(corner: Point) {
  const rows = Array.from({ length: 400 }, (_, n) => ({
    name: `Park ${n}`,
    id: `crowd:${corner.lng}.${n}`,
    kind: 'park' as const,
    lat: corner.lat + Math.floor(n / 20) / 100,
    lng: ((corner.lng + (n % 20) / 100 + 540) % 360) - 180,
    fenced: n % 10 === 0,
  }))
  return savePlaces(server.ctx, rows)
}

beforeEach(() => server.ctx.db.delete(places))

test('gives the places of one kind in the area, and filters on what the data says', async () => {
  const oslo = { lat: 60, lng: 10.7 }
  await server.addPlace({ ...oslo, name: 'Both', fenced: true, water: true })
  await server.addPlace({ ...oslo, name: 'Fenced', fenced: true, water: false })
  await server.addPlace({ ...oslo, name: 'Unknown' })
  await server.addPlace({ ...oslo, name: 'Vet', kind: 'vet' })
  await server.addPlace({ ...oslo, lat: 60.11, name: 'Outside' })
  const names = async (more?: object) =>
    (await pinsOf(around(oslo, 0.1), more)).pins.map((pin) => pin.name).sort()

  expect(await names()).toEqual(['Both', 'Fenced', 'Unknown'])
  expect(await names({ fenced: true })).toEqual(['Both', 'Fenced'])
  expect(await names({ fenced: true, water: true })).toEqual(['Both'])
  expect(await names({ kind: 'vet' })).toEqual(['Vet'])
})

test('an area across 180° holds both of its sides, as pins and as clusters', async () => {
  await crowd({ lat: -17, lng: 179.905 })
  const near = await pinsOf({ west: 179.99, south: -17.001, east: -179.99, north: -16.999 })
  expect(near.pins.map((pin) => Math.sign(pin.lng)).sort()).toEqual([-1, 1])

  for (const degrees of [0.2, 5]) {
    const area = { west: 180 - degrees, south: -17.1, east: degrees - 180, north: -16.7 }
    const { clusters } = await pinsOf(area)
    expect(total(clusters, 'places')).toBe(400)
    expect(clusters.every((cluster) => Math.abs(cluster.lng) > 179.8)).toBe(true)
  }
})

test('clusters total the dogs that are checked in, and come with the busiest parks', async () => {
  const corner = { lat: 60, lng: 25 }
  await crowd(corner)
  const lit = await server.addPlace({ ...corner, name: 'Lit' })
  const dogs = [await sam.addDog('Biscuit'), await sam.addDog('Miso')]
  await sam.call('checkIn', {
    body: {
      clientId: crypto.randomUUID(),
      placeId: lit.id,
      dogIds: dogs.map((dog) => dog.id),
      audience: 'anonymous',
    },
  })
  await server.ctx.db.update(places).set({ water: true }).where(like(places.id, 'crowd:%'))

  const { clusters, pins, level } = await pinsOf(WORLD)
  expect(clusters).toMatchObject([{ ...cellOf(corner, level), places: 401, dogs: 2 }])
  expect(pins.map((pin) => pin.name)).toEqual(['Lit'])
  expect(await pinsOf(WORLD, { water: true })).toMatchObject({
    pins: [],
    clusters: [{ places: 400, dogs: 0 }],
  })
  expect((await pinsOf(WORLD, { fenced: true })).pins).toHaveLength(40)
})

test('after adding, moving and removing places, any area is answered with true counts', async () => {
  const rows = [...(await crowd({ lat: 60, lng: 10 })), ...(await crowd({ lat: 59.9, lng: 10.1 }))]
  const ids = rows.map((row) => row.id)
  const { db } = server.ctx
  await db.delete(places).where(inArray(places.id, ids.slice(0, 30)))
  await db
    .update(places)
    .set({ lat: 60.05, lng: 10.33 })
    .where(inArray(places.id, ids.slice(30, 60)))
  await db
    .update(places)
    .set({ kind: 'shop' })
    .where(inArray(places.id, ids.slice(60, 90)))
  const parks = await db.select().from(places).where(eq(places.kind, 'park'))

  const degrees = fc.integer({ min: -28, max: 19 }).map((power) => 2 ** (power / 4))
  await fc.assert(
    fc.asyncProperty(degrees, async (reach) => {
      const area = around({ lat: 60.0503, lng: 10.1503 }, reach)
      const inside = parks.filter((park) => areaHolds(area, park))
      const { pins, clusters, level } = await pinsOf(area)
      if (inside.length <= MAX_PINS && clusters.length === 0) {
        expect(pins.map((pin) => pin.id).sort()).toEqual(inside.map((park) => park.id).sort())
        return
      }
      expect(clusters.length).toBeLessThanOrEqual(MAX_CELLS)
      expect(total(clusters, 'places')).toBe(inside.length)
      for (const cluster of clusters) {
        const members = inside.filter((park) => cellKey(cellOf(park, level)) === cellKey(cluster))
        expect(cluster.places).toBe(members.length)
        const meanLat = members.reduce((sum, park) => sum + park.lat, 0) / members.length
        expect(cluster.lat).toBeCloseTo(meanLat, 5)
      }
    }),
    { seed: 3, numRuns: 30 },
  )
})

test('refuses an area that is upside down', async () => {
  await expect(pinsOf({ ...WORLD, south: 10, north: 5 })).rejects.toMatchObject({ status: 400 })
})
