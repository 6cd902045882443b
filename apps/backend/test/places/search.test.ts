import fc from 'fast-check'
import { beforeAll, describe, expect, test } from 'vitest'
import { metresBetween, type Input } from '@romp/shared'
import { seededRandom } from '../../src/demo/random'
import { savePlaces } from '../../src/services/places/store'
import { HOME } from '../support/server'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()
const sam = await server.signUp()

const list = async (query: Input<'listPlaces'>['query']) =>
  (await sam.call('listPlaces', { query })).items
const names = async (query: Input<'listPlaces'>['query']) =>
  (await list(query)).map(({ name }) => name)

describe('search', () => {
  beforeAll(async () => {
    const parks = [
      { name: 'Tompkins Square Dog Run', address: '500 East 9th Street', fenced: true },
      { name: "St. Mary's Off-Leash Area", fenced: false, water: true },
      { name: 'Esterházypark', city: 'Wien', state: '', address: 'Gumpendorfer Straße' },
      { name: 'Søndermarken', city: 'København', state: '' },
      { name: 'Парк Горького', city: 'Москва', state: '' },
      { name: '代々木公園ドッグラン', city: '東京', state: '' },
      { name: 'Genesee Playfield', city: 'Seattle', state: 'WA' },
      { name: 'Tompkins Cove', city: 'Stony Point' },
      { name: 'Cave Field', city: 'Stony Point' },
    ]
    for (const [at, park] of parks.entries()) {
      await server.addPlace({ ...park, lat: HOME.lat + at / 100 })
    }
    await server.addPlace({ name: 'PetSmart', kind: 'shop' })
  })

  test.each([
    ['TOMPKINS square', 'Tompkins Square Dog Run'],
    ['squ tom', 'Tompkins Square Dog Run'],
    ['500 e 9th st', 'Tompkins Square Dog Run'],
    ['tomkins square', 'Tompkins Square Dog Run'],
    ['tompkins sqaure', 'Tompkins Square Dog Run'],
    ['square tomki', 'Tompkins Square Dog Run'],
    ['saint marys', "St. Mary's Off-Leash Area"],
    ['st mary’s offleash', "St. Mary's Off-Leash Area"],
    ['esterhazy', 'Esterházypark'],
    ['gumpendorfer strasse', 'Esterházypark'],
    ['kobenhavn', 'Søndermarken'],
    ['горкого', 'Парк Горького'],
    ['ドッグラン', '代々木公園ドッグラン'],
    ['seattle', 'Genesee Playfield'],
    ['wa', 'Genesee Playfield'],
    ['pet smart', 'PetSmart'],
    ['tompkins cave', 'Tompkins Cove'],
  ])('"%s" finds %s alone', async (q, name) => {
    expect(await names({ q })).toEqual([name])
  })

  test('puts near before far, from home unless a position is given', async () => {
    const [near, far] = ['Tompkins Square Dog Run', 'Tompkins Cove']
    expect(await names({ q: 'tompkins' })).toEqual([near, far])
    expect(await names({ q: 'tompkins', lat: 41, lng: -74 })).toEqual([far, near])
  })

  test('does not correct a word that finds something, or a number', async () => {
    expect(await names({ q: 'cave' })).toEqual(['Cave Field'])
    expect(await names({ q: '5001 east' })).toEqual([])
  })

  test('filters by kind, and by facts that are known to hold', async () => {
    expect(await names({ kind: 'shop' })).toEqual(['PetSmart'])
    expect(await names({ fenced: true })).toEqual(['Tompkins Square Dog Run'])
    expect(await names({ water: true, q: 'new york' })).toEqual(["St. Mary's Off-Leash Area"])
  })

  test('takes any text as text', async () => {
    expect(await names({ q: "cave' & !(field:* | \\" })).toEqual(['Cave Field'])
    const anyText = fc.string({ unit: 'grapheme', maxLength: 12 }).filter((q) => !q.includes('\0'))
    await fc.assert(
      fc.asyncProperty(anyText, async (q) => void expect(await list({ q })).toBeInstanceOf(Array)),
      { seed: 1, numRuns: 40 },
    )
  })

  test('refuses half a position', async () => {
    await expect(list({ lat: 40 })).rejects.toMatchObject({ code: 'invalid_input' })
  })
})

test('the order is that of true distance, for rare and common words, across 180° and near a pole', async () => {
  const random = seededRandom(7)
  const anywhere = () => ({
    lat: random.between(60, 90),
    lng: random.pick([-1, 1]) * random.between(170, 180),
  })
  const vets = Array.from({ length: 900 }, (_, at) => {
    const point = anywhere()
    const words = ['Clinic', at % 40 === 0 && 'Rare', point.lat > 80 && 'Polar']
    return {
      ...point,
      id: `far:${at}`,
      kind: 'vet' as const,
      name: words.filter(Boolean).join(' '),
    }
  })
  await savePlaces(server.ctx, vets)

  for (const q of ['', 'Clinic', 'Rare', 'Polar']) {
    for (const from of [anywhere(), anywhere(), { lat: 60, lng: 180 }]) {
      const expected = vets
        .filter(({ name }) => name.includes(q))
        .map((vet) => ({ id: vet.id, metres: metresBetween(from, vet) }))
        .sort((a, b) => a.metres - b.metres)
        .slice(0, 10)
        .map(({ id, metres }) => ({ id, distanceM: Math.round(metres) }))
      expect(await list({ ...from, q, kind: 'vet', limit: 10 })).toMatchObject(expected)
    }
  }
})
