import { wktToGeoJSON } from 'betterknown'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { placeId, point } from '@romp/shared'
import { applyImport } from '../../src/services/places/import/apply'
import { FileRefused } from '../../src/services/places/import/options'
import { serverForFile } from '../support/use-server'
import { geoJson, HORSESHOE, planOf, pointAt } from './support'

const server = await serverForFile()

const SAMPLES = [
  `id,name,lat,lng,hours,rating,shape\n1,"Oak, East",47.5,-122.2,Mo-Fr 09:00-17:00,4.5,\n2,Élm,,,24/7,,"${HORSESHOE}"\n`,
  JSON.stringify(
    geoJson(
      [{ name: 'Oak', id: 1 }, pointAt(2.5, 48.5)],
      [{ name: 'Elm' }, wktToGeoJSON(HORSESHOE)],
    ),
  ),
  JSON.stringify({
    elements: [
      { type: 'node', id: 1, lat: 1.5, lon: 2.5, tags: { shop: 'pet', name: 'Oak' } },
      {
        type: 'way',
        id: 2,
        nodes: [1, 1, 1, 1],
        center: { lat: 3, lon: 4 },
        tags: { leisure: 'dog_park' },
      },
    ],
  }),
]
const SPLINTERS = [
  '',
  '"',
  ',',
  ';',
  '\n',
  '\t',
  '[',
  ']',
  '(',
  ')',
  '-',
  '9',
  'e999',
  'null',
  '\\u0000',
  '\\ud800',
  "'",
  '\\',
  '__proto__',
  '🐕',
  'x'.repeat(3000),
]

const edit = fc.tuple(fc.nat(), fc.nat(4), fc.constantFrom(...SPLINTERS))
const damaged = fc
  .tuple(fc.constantFrom(...SAMPLES), fc.array(edit, { minLength: 1, maxLength: 3 }))
  .map(([sample, edits]) =>
    edits.reduce((text, [seed, cut, splinter]) => {
      const at = seed % text.length
      return text.slice(0, at) + splinter + text.slice(at + cut)
    }, sample),
  )

const anyValues = fc
  .tuple(
    fc.dictionary(
      fc.constantFrom('id', 'name', 'address', 'city', 'hours', 'rating', 'fenced', '__proto__'),
      fc.jsonValue({ stringUnit: 'binary' }),
    ),
    fc.array(fc.tuple(fc.integer({ min: -180, max: 180 }), fc.integer({ min: -90, max: 90 })), {
      maxLength: 6,
    }),
  )
  .map(([properties, ring]) =>
    geoJson([
      { name: 'Oak', ...properties },
      { type: 'Polygon', coordinates: [ring] },
    ]),
  )

const anyFile = fc.oneof(damaged, damaged, anyValues, fc.uint8Array({ maxLength: 60 }))

/** Undefined for a file that is refused. Any other error fails the test. */
function planOrRefusal(content: unknown) {
  try {
    return planOf(content)
  } catch (error) {
    if (error instanceof FileRefused) return undefined
    throw error
  }
}

test('any file is refused with a message, or gives valid places', () => {
  let read = 0
  fc.assert(
    fc.property(anyFile, (content) => {
      for (const place of planOrRefusal(content)?.places ?? []) {
        placeId.parse(place.id)
        point.parse(place)
        read++
      }
    }),
    { seed: 5, numRuns: 1500 },
  )
  expect(read).toBeGreaterThan(500)
})

test('whatever is read can be saved, and a second import changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(anyFile, async (content) => {
      const plan = planOrRefusal(content)
      if (!plan) return fc.pre(false)
      await applyImport(server.ctx, plan)
      expect(await applyImport(server.ctx, plan)).toMatchObject({ unchanged: plan.places.length })
    }),
    { seed: 5, numRuns: 40 },
  )
})
