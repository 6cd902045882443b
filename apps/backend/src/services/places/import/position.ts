import { wktToGeoJSON } from 'betterknown'
import type { Outline, Point } from '@romp/shared'
import { outlineHolds, pinOf, roundDegrees, type Position } from '../shapes'
import type { Columns } from './columns'
import { geometry, isOnEarth, outlineIn, positionsIn } from './geometry'
import { quoted, type Row } from './table'
import { degreesIn } from './values'

/** A larger outline is dropped, and its pin kept. */
const MAX_OUTLINE_POINTS = 20_000

type Located = Point & { outline?: Outline }

export interface Lost {
  reason: string
  /** Set when there are coordinates, but not in degrees: what they are. */
  notDegrees?: string
}

type Reading = Located | Lost | undefined
type Reader = (row: Row) => Reading

const WKT = /^(?:SRID=\d+;)?\s*(?:(?:MULTI)?(?:POINT|POLYGON|LINESTRING)|GEOMETRYCOLLECTION)\b/i
const LAT_LNG = /\(?(-?\d+\.\d+) ?°?, ?(-?\d+\.\d+) ?°?\)?$/
const UNREADABLE: Lost = { reason: 'a geometry that cannot be read' }
const ROWS_SAMPLED = 200

function offEarth(position: Position, source: string): Lost {
  const [lng, lat] = position
  const hint = isOnEarth([lat, lng]) ? ', or latitude and longitude are swapped' : ''
  const notDegrees = `${source} gives latitude ${lat}, longitude ${lng}${hint}`
  return { reason: `coordinates that are not degrees (${notDegrees})`, notDegrees }
}

function atPoint(position: Position, source: string): Reading {
  if (!isOnEarth(position)) return offEarth(position, source)
  const [lng, lat] = position
  // Exports write 0, 0 for a place that they could not locate.
  return lat === 0 && lng === 0 ? undefined : { lat: roundDegrees(lat), lng: roundDegrees(lng) }
}

function atShape(given: unknown, source: string): Reading {
  if (given === undefined || given === null) return undefined
  const { data: shape } = geometry.safeParse(given)
  if (!shape) return UNREADABLE
  const positions = positionsIn(shape)
  const stray = positions.find((position) => !isOnEarth(position))
  if (stray) return offEarth(stray, source)
  const outline = outlineIn(shape)
  if (outline.length > 0 && positions.length <= MAX_OUTLINE_POINTS) {
    return { ...pinOf(outline), outline }
  }
  const middle = positions[Math.floor(positions.length / 2)]
  return middle && atPoint(middle, source)
}

/** WKT, GeoJSON in a cell, or "lat, lng". */
function atText(text: string, column: string): Reading {
  const system = /^SRID=(\d+)/i.exec(text)?.[1] ?? '4326'
  if (system !== '4326') {
    const notDegrees = `${column} is in EPSG:${system}`
    return { reason: `coordinates that are not degrees (${notDegrees})`, notDegrees }
  }
  try {
    if (WKT.test(text)) return atShape(wktToGeoJSON(text), column)
    if (text.startsWith('{')) return atShape(JSON.parse(text), column)
  } catch {
    return UNREADABLE
  }
  const [, lat, lng] = LAT_LNG.exec(text.slice(-100)) ?? []
  return lat && lng ? atPoint([Number(lng), Number(lat)], column) : undefined
}

const columnReader =
  (column: string): Reader =>
  ({ cells }) =>
    atText(cells.get(column) ?? '', column)

function pairReaders([latColumn]: string[], [lngColumn]: string[]): Reader[] {
  if (!latColumn || !lngColumn) return []
  const source = `${latColumn} and ${lngColumn}`
  return [
    ({ cells }) => {
      const [latText, lngText] = [cells.get(latColumn), cells.get(lngColumn)]
      if (!latText || !lngText) return undefined
      const [lat, lng] = [degreesIn(latText), degreesIn(lngText)]
      if (lat !== undefined && lng !== undefined) return atPoint([lng, lat], `the pair ${source}`)
      const notDegrees = `${source} hold ${quoted(latText)} and ${quoted(lngText)}`
      return { reason: `coordinates that are not decimal degrees (${notDegrees})`, notDegrees }
    },
  ]
}

/** Every way in which this file gives a position, best first. */
function readersFor(columns: Columns): Reader[] {
  const { table } = columns
  const degrees = pairReaders(columns.of('lat'), columns.of('lng'))
  if (columns.isMapped('geometry')) return columns.of('geometry').map(columnReader)
  if (columns.isMapped('lat') || columns.isMapped('lng')) return degrees
  const sample = table.rows.slice(0, ROWS_SAMPLED)
  const holdsShapes = (column: string) =>
    sample.some(({ cells }) => {
      const text = cells.get(column) ?? ''
      return columns.of('geometry').includes(column)
        ? atText(text, column)
        : WKT.test(text) && text.includes('(')
    })
  const own: Reader[] = table.hasGeometry ? [(row) => atShape(row.geometry, 'the geometry')] : []
  return [
    ...own,
    ...degrees,
    ...table.columns.filter(holdsShapes).map(columnReader),
    ...pairReaders(columns.of('y'), columns.of('x')),
  ]
}

const isLocated = (reading: Reading) => reading !== undefined && 'lat' in reading

/** Gives each row a pin, and an outline if any column has one. */
export function positionReader(columns: Columns): (row: Row) => Located | Lost {
  const readers = readersFor(columns)
  if (readers.length === 0) {
    throw columns.refusal(
      'No column holds the coordinates. Name them with --map lat=COLUMN --map lng=COLUMN, or ' +
        'with --map geometry=COLUMN for WKT.',
    )
  }
  return (row) => {
    const readings = readers.map((read) => read(row))
    const located = readings.filter(isLocated)
    const [best] = located
    if (!best) return readings.find(Boolean) ?? { reason: 'no coordinates' }
    const drawn = located.find(({ outline }) => outline)
    if (!drawn?.outline) return best
    return outlineHolds(drawn.outline, best) ? { ...best, outline: drawn.outline } : drawn
  }
}
