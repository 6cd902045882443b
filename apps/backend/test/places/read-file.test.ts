import { wktToGeoJSON } from 'betterknown'
import { describe, expect, test } from 'vitest'
import {
  FileRefused,
  MAX_FILE_BYTES,
  type ImportOptions,
} from '../../src/services/places/import/options'
import { outlineHolds } from '../../src/services/places/shapes'
import { geoJson, HORSESHOE, planOf, pointAt } from './support'

const CLEAN =
  'id,name,lat,lng,fenced\n1,"Café Run, East",47.5,-122.25,yes\n1200,Mill Field,47.6,-122.3,\n'

describe('a file as a spreadsheet saves it', () => {
  test('the clean file is read', () => {
    expect(planOf(CLEAN).places).toMatchObject([
      {
        id: 'dog-parks:1',
        kind: 'park',
        name: 'Café Run, East',
        lat: 47.5,
        lng: -122.25,
        fenced: true,
      },
      { id: 'dog-parks:1200', name: 'Mill Field', fenced: undefined },
    ])
  })

  test.each([
    [
      'semicolons and decimal commas',
      'id;name;lat;lng;fenced\n1;Café Run, East;47,5;-122,25;WAHR\n1.200;Mill Field;47,6;-122,3;\n',
    ],
    [
      'tabs',
      'id\tname\tlat\tlng\tfenced\n1\tCafé Run, East\t47.5\t-122.25\tY\n1200\tMill Field\t47.6\t-122.3\n',
    ],
    ['a byte-order mark', `\uFEFF${CLEAN}`],
    ['a title above the header', `Dog parks, by name,,,\nExported in May\n\n${CLEAN}`],
    ['a title in brackets', `[Draft] Dog parks\n${CLEAN}`],
    ['a sep= line', `sep=,\n${CLEAN}`],
    ['empty rows', CLEAN.replaceAll('\n', '\n,,,,\n\n')],
    ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
    ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
    ['other headings', CLEAN.replace(/.*/, 'ID, Park Name ,Latitude (WGS84),LONGITUDE,Fenced?')],
    ['hemispheres', CLEAN.replace('47.5,-122.25', '47.5° N,122.25 W').replace('-122.3', '−122.3')],
    ['full-width digits', CLEAN.replace('47.5', '４７.５')],
    ['decomposed accents', CLEAN.normalize('NFD')],
    ['N/A for nothing', CLEAN.replace('-122.3,', '-122.3,N/A')],
  ])('%s', (_, text) => {
    expect(planOf(text)).toEqual(planOf(CLEAN))
  })

  test('another encoding is read when it is named', () => {
    const bytes = Buffer.from('name,lat,lng\nL\x92\xe9tang,47,2', 'latin1')
    expect(planOf(bytes, { encoding: 'windows-1252' }).places[0]?.name).toBe('L’étang')
    expect(planOf(Buffer.from(`\uFEFF${CLEAN}`, 'utf16le'), { encoding: 'utf-16le' })).toEqual(
      planOf(CLEAN),
    )
  })
})

describe('a refusal names its cause', () => {
  const metres = geoJson([{ name: 'A' }, pointAt(2290226, 4918329)])
  const crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::3004' } }
  test.each<[string, unknown, RegExp, Partial<ImportOptions>?]>([
    ['a named projection', { ...metres, crs }, /EPSG:3004, not degrees/],
    ['an unnamed projection', metres, /not degrees: at feature 1/],
    ['feet', 'name,POINT_X,POINT_Y\nA,1284243.4,209050.1', /not degrees.*POINT_Y and POINT_X/],
    ['projected EWKT', 'name,geom\nA,SRID=3857;POINT(10 20)', /EPSG:3857/],
    ['swapped coordinates', 'name,lat,lng\nA,-122.3,47.6', /swapped/],
    ['Latin-1', Buffer.from(CLEAN, 'latin1'), /--encoding windows-1252/],
    ['UTF-16', Buffer.from('name,lat,lng', 'utf16le'), /--encoding utf-16le/],
    ['an unknown encoding', CLEAN, /"ansi" is not an encoding/, { encoding: 'ansi' }],
    ['no name column', 'PARK,lat,lng\nA,1,2', /--map name=COLUMN.\nColumns found: PARK, lat, lng/],
    ['no coordinates', 'name,town\nA,B', /--map lat=COLUMN/],
    ['no kind', CLEAN, /--kind park/, { fileName: 'export.csv' }],
    ['an unknown field', CLEAN, /no field "colour"/, { map: { colour: 'name' } }],
    ['a missing column', CLEAN, /--map names the column "Titel"/, { map: { name: 'Titel' } }],
    [
      'a filter that keeps nothing',
      CLEAN,
      /fenced holds: "yes", ""/,
      { where: { fenced: ['si'] } },
    ],
    ['an open quote', `${CLEAN}3,"Oak,1,2\n`, /past line 3. A quote is never closed/],
    ['unquoted decimal commas', 'name,lat,lng\nA,47,5,8,25', /more cells than the header/],
    ['rounded ids', CLEAN.replace('1200', '1.15765E+09'), /rounded the ids/],
    ['a cut download', '{"type":"FeatureCollection","features":[', /not valid JSON/],
    ['other JSON', { hello: 1 }, /neither GeoJSON/],
    [
      'a timed-out export',
      { elements: [], remark: 'runtime error: Query timed out' },
      /did not finish/,
    ],
    ['a workbook', Buffer.from('504b03041400', 'hex'), /zip archive/],
    ['KML', '<?xml version="1.0"?><kml/>', /XML/],
    ['nothing', ' \n', /empty/],
    ['only a header', 'name,lat,lng\n', /no rows/],
    ['too many bytes', new Uint8Array(MAX_FILE_BYTES + 1), /over 128 MB/],
  ])('%s', (_, content, message, options) => {
    expect(() => planOf(content, options)).toThrow(FileRefused)
    expect(() => planOf(content, options)).toThrow(message)
  })
})

test('each skipped row has its place in the file and its reason', () => {
  const rows = [
    'A,1,2,run',
    'B,,,run',
    'C,0,0,run',
    'D,470,2,run',
    'E,1,2,ban',
    'A,1,2,run',
    'F,3,4,Beach',
  ]
  const { places, skipped } = planOf(['PARK,lat,lng,TYP', ...rows].join('\n'), {
    map: { name: 'park' },
    where: { typ: ['Run', 'beach'] },
  })
  expect(places.map(({ name }) => name)).toEqual(['A', 'F'])
  expect(skipped).toEqual([
    { where: 'line 3', name: 'B', reason: 'no coordinates' },
    { where: 'line 4', name: 'C', reason: 'no coordinates' },
    { where: 'line 5', name: 'D', reason: expect.stringContaining('not degrees') as string },
    { where: 'line 6', name: 'E', reason: 'TYP is "ban", left out by --where' },
    { where: 'line 7', name: 'A', reason: 'repeats an earlier row' },
  ])
})

test('GeoJSON coordinates may be text, and missing names are noted', () => {
  const plan = planOf(
    geoJson(
      [{ name: '' }, pointAt(1, 2)],
      [{ name: 'A' }, { type: 'Point', coordinates: ['2.5', '48'] }],
    ),
  )
  expect(plan.places[1]).toMatchObject({ lng: 2.5, lat: 48 })
  expect(plan.notes).toContain('Places without a name: 1. New ones get a label.')
})

test('degrees are preferred to projected columns', () => {
  const text = 'POINT_X,NAME,POINT_Y,LATITUDE,LONGITUDE\n1284243.4,A,209050.1,47.56,-122.27'
  expect(planOf(text).places).toMatchObject([{ lat: 47.56, lng: -122.27 }])
})

test.each([
  ['WKT', `name,boundary\nA,"${HORSESHOE}"`],
  ['WKT with a centroid outside it', `name,lat,lng,wkt\nA,50.002,10.0015,"${HORSESHOE}"`],
  ['GeoJSON', geoJson([{ name: 'A' }, wktToGeoJSON(HORSESHOE)])],
])('an outline in %s is kept, with the pin inside it', (_, content) => {
  const { places } = planOf(content)
  expect(places.map((park) => outlineHolds(park.outline ?? [], park))).toEqual([true])
})

test('unknown is kept apart from no', () => {
  const rows = ['A,1,1,ja,2', 'B,2,2,nein,keine', 'C,3,3,keine Angabe,', 'D,4,4,partly,unknown']
  const { places } = planOf(['name,lat,lng,fenced,water', ...rows].join('\n'))
  expect(places.map(({ fenced, water }) => [fenced, water])).toEqual([
    [true, true],
    [false, false],
    [undefined, undefined],
    [false, undefined],
  ])
})

describe('OpenStreetMap', () => {
  const spot = (lat: number, lon: number) => ({ lat, lon })
  const [a, b, c] = [spot(1, 1), spot(1, 1.001), spot(1.001, 1)]
  const address = { 'addr:housenumber': '12', 'addr:street': 'High St', 'addr:city': 'Ely' }
  const elements = [
    {
      type: 'node',
      id: 1,
      ...a,
      tags: { amenity: 'veterinary', opening_hours: '24/7', ...address },
    },
    {
      type: 'way',
      id: 1,
      center: b,
      tags: { leisure: 'park', dog: 'unleashed', barrier: 'fence' },
    },
    { type: 'way', id: 2, nodes: [7, 8, 9, 7], tags: { leisure: 'dog_park' } },
    {
      type: 'relation',
      id: 1,
      members: [{ geometry: [a, b] }, { geometry: [a, c, b] }],
      tags: { shop: 'pet' },
    },
    { type: 'node', id: 2, ...a, tags: { amenity: 'pub', dog: 'yes' } },
    { type: 'way', id: 3, center: b, tags: { leisure: 'park', dog: 'yes' } },
    { type: 'way', id: 4, center: b, tags: { leisure: 'dog_park', access: 'private' } },
    ...[a, b, c].map((corner, at) => ({ type: 'node', id: 7 + at, ...corner })),
  ]

  test('tags give the kind and the facts', () => {
    const { places, skipped } = planOf({ elements }, { city: 'Cambridge' })
    expect(places).toMatchObject([
      {
        id: 'osm:node:1',
        kind: 'vet',
        address: '12 High St',
        city: 'Ely',
        hoursJson: { text: '24/7' },
      },
      { id: 'osm:way:1', kind: 'park', fenced: true, city: 'Cambridge', lng: 1.001 },
      { id: 'osm:way:2', kind: 'park', outline: [[{ length: 4 }]] },
      { id: 'osm:relation:1', kind: 'shop', outline: [[{ length: 4 }]] },
    ])
    expect(skipped.map(({ where }) => where)).toEqual(['node 2', 'way 3', 'way 4'])
  })

  test('--kind chooses among the tags, and never makes a pub a park', () => {
    expect(planOf({ elements }, { kind: 'park' }).places.map(({ id }) => id)).toEqual([
      'osm:way:1',
      'osm:way:2',
    ])
    const picked = planOf({ elements }, { kind: 'park', where: { leisure: ['park'] } })
    expect(picked.places.map(({ id }) => id)).toEqual(['osm:way:1', 'osm:way:3'])
  })

  test.each([
    '@id\t@type\t@lat\t@lon\tshop\n5\tnode\t1\t2\tpet',
    geoJson([{ '@id': 'node/5', shop: 'pet' }, pointAt(2, 1)]),
  ])('every export gives the same id', (content) => {
    expect(planOf(content).places).toMatchObject([{ id: 'osm:node:5', kind: 'shop' }])
  })
})
