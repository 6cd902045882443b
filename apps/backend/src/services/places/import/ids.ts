import type { Point } from '@romp/shared'
import { digestOf } from '../digest'
import { wordsOf } from '../search/words'
import type { Columns } from './columns'
import { FileRefused, type ImportOptions } from './options'
import { quoted, type Row } from './table'

export const OSM = 'osm'
const RESERVED_SOURCES = [OSM, 'owner']
const MAX_SOURCE_LENGTH = 60
const PLAIN_ID = /^[\w.-]{1,80}$/

export const sourceOf = (id: string) => id.slice(0, id.indexOf(':'))

/** From the file's name, without the " (1)" of a second download. */
function sourceNamed({ source, fileName }: ImportOptions): string {
  const name = source ?? fileName.replace(/( ?\(\d+\))?\.\w+$/, '')
  const slug = wordsOf(name).join('-').slice(0, MAX_SOURCE_LENGTH)
  if (RESERVED_SOURCES.includes(slug)) return `${slug}-file`
  return PLAIN_ID.test(slug) ? slug : digestOf(name)
}

/** Undoes what a spreadsheet does to a whole number: "1,234", "1234.0", "'1234". */
function asWritten(id: string): string {
  if (/^\d([.,]\d+)?E\+\d+$/i.test(id)) {
    throw new FileRefused(
      `A spreadsheet has rounded the ids (${quoted(id)}). Format that column as text, or use the original file.`,
    )
  }
  if (/^[1-9]\d{0,2}([,. '’]\d{3})+$/.test(id)) return id.replace(/\D/g, '')
  return /^'?(\d+)([.,]0+)?$/.exec(id)?.[1] ?? id
}

/** The same in every export from OpenStreetMap, whichever tool made it. */
export function osmIdOf(columns: Columns, row: Row): string | undefined {
  for (const column of columns.of('id')) {
    const id = row.cells.get(column) ?? ''
    const type = columns.read(row, 'osmType') ?? ''
    const whole = /^(node|way|relation)$/i.test(type) ? `${type}/${asWritten(id)}` : id
    if (/^(node|way|relation)\/\d{1,20}$/i.test(whole)) {
      return `${OSM}:${whole.toLowerCase().replace('/', ':')}`
    }
  }
  return undefined
}

type Named = Point & { name?: string }

const fingerprintOf = ({ name = '', lat, lng }: Named) =>
  digestOf(name, lat.toFixed(5), lng.toFixed(5))

/** For a place whose id already belongs to another. */
export const spareIdOf = (place: Named & { id: string }) => `${place.id}~${fingerprintOf(place)}`

/** A place's id is its source and the source's own id, or without one its name and position. */
export function idReader(columns: Columns, options: ImportOptions) {
  const source = sourceNamed(options)
  const [column = ''] = columns.of('id')
  return (row: Row, place: Named): string => {
    const osmId = osmIdOf(columns, row)
    if (osmId) return osmId
    const own = asWritten(row.cells.get(column) ?? '')
    if (!own) return `${source}:${fingerprintOf(place)}`
    return `${source}:${PLAIN_ID.test(own) ? own : digestOf(own)}`
  }
}
