import { z } from 'zod'
import { checkRowCount, FileRefused, type ImportOptions } from './options'
import { overpassRows } from './read-overpass'
import { cellsOf, type Row, type Table } from './table'

/** The name of a feature's own id among its properties. */
const FEATURE_ID = 'feature id'

const feature = z.object({
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown().optional(),
})

const crs = z.object({
  properties: z.object({ name: z.string().optional(), code: z.number().optional() }),
})

const document = z.object({
  type: z.string().optional(),
  crs: crs.optional().catch(undefined),
  features: z.array(z.unknown()).optional(),
  elements: z.array(z.unknown()).optional(),
  remark: z.string().optional(),
})

/** Longitude and latitude on WGS 84, or on a datum within a few metres of it. */
const IN_DEGREES = /^(?:CRS:?8[34]|EPSG:(?:4326|4979|4269|4258|4283|7844|4167|4617|4674))$/i

function checkCoordinateSystem({ properties: { name, code } }: z.output<typeof crs>): void {
  const number = code ?? /EPSG.*?(\d{4,6})$/i.exec(name ?? '')?.[1]
  const system = number ? `EPSG:${number}` : (/CRS:?\d+$/i.exec(name ?? '')?.[0] ?? name)
  if (!system || IN_DEGREES.test(system)) return
  throw new FileRefused(
    `The coordinates are in ${system}, not degrees. Export the file in WGS 84 (EPSG:4326), or ` +
      'convert it: ogr2ogr -t_srs EPSG:4326 out.geojson in.geojson',
  )
}

function featureRow(given: unknown, at: number): Row {
  const where = `feature ${at + 1}`
  const { data } = feature.safeParse(given)
  if (!data) return { where, cells: new Map(), fault: 'not a GeoJSON feature' }
  const cells = cellsOf([...Object.entries(data.properties ?? {}), [FEATURE_ID, data.id]])
  return { where, cells, geometry: data.geometry }
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch (error) {
    const cause = error instanceof Error ? error.message : ''
    throw new FileRefused(`The file is not valid JSON. Was the download cut short? (${cause})`)
  }
}

function rowsOf(json: unknown, { map = {} }: ImportOptions): Row[] {
  const { data } = document.safeParse(json)
  if (data?.elements) {
    if (data.remark?.includes('error')) {
      throw new FileRefused(`Overpass did not finish this export: ${data.remark}`)
    }
    checkRowCount(data.elements.length)
    return overpassRows(data.elements)
  }
  const features = data?.type === 'Feature' ? [json] : data?.type && data.features
  if (!features) {
    throw new FileRefused('The file is JSON, but neither GeoJSON features nor Overpass `elements`.')
  }
  if (data?.crs && !map.lat) checkCoordinateSystem(data.crs)
  checkRowCount(features.length)
  return features.map(featureRow)
}

/** GeoJSON and Overpass JSON. */
export function readJson(text: string, options: ImportOptions): Table {
  const rows = rowsOf(parseJson(text), options)
  const columns = new Set<string>()
  for (const { cells } of rows) for (const column of cells.keys()) columns.add(column)
  return { columns: [...columns], rows, hasGeometry: true }
}
