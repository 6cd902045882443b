import type { Outline, PlaceKind, Point } from '@romp/shared'
import { Columns } from './columns'
import { factsOf, type Facts } from './facts'
import { idReader, OSM, osmIdOf, sourceOf, spareIdOf } from './ids'
import { kindReader } from './kinds'
import { FileRefused, type ImportOptions } from './options'
import { positionReader } from './position'
import { readTable } from './read-table'
import { quoted, tidy, type Row } from './table'

export type Draft = Facts & Point & { id: string; kind: PlaceKind; outline?: Outline }

export interface Skipped {
  where: string
  name?: string
  reason: string
}

/** A file that has been read and checked whole. Each of its rows is in `places` or in `skipped`. */
export interface ImportPlan {
  places: Draft[]
  skipped: Skipped[]
  notes: string[]
}

const VALUES_LISTED = 12

function rowFilter(columns: Columns, where: ImportOptions['where'] = {}) {
  const tests = Object.entries(where).map(([name, given]) => {
    const column = columns.named(name, '--where')
    const wanted = given.map((value) => tidy(value).toLowerCase())
    const valueOf = ({ cells }: Row) => cells.get(column) ?? ''
    const passes = (row: Row) => wanted.includes(valueOf(row).toLowerCase())
    if (!columns.table.rows.some(passes)) {
      const values = [...new Set(columns.table.rows.map(valueOf))].slice(0, VALUES_LISTED)
      throw new FileRefused(
        `--where keeps no row. ${column} holds: ${values.map(quoted).join(', ')}`,
      )
    }
    return (row: Row) =>
      passes(row) ? undefined : `${column} is ${quoted(valueOf(row))}, left out by --where`
  })
  return (row: Row) => row.fault ?? tests.map((test) => test(row)).find(Boolean)
}

/** Keeps places by id. Some publishers give several places one id, and some list a place twice. */
function keep(places: Map<string, Draft>, place: Draft): boolean {
  const first = places.get(place.id)
  const id = first ? spareIdOf(place) : place.id
  const isRepeat = first && (sourceOf(id) === OSM || spareIdOf(first) === id || places.has(id))
  if (!isRepeat) places.set(id, { ...place, id })
  return !isRepeat
}

/** Reads a file into places, or throws `FileRefused` naming the cause. It touches no database. */
export function planImport(bytes: Uint8Array, options: ImportOptions): ImportPlan {
  const table = readTable(bytes, options)
  const columns = new Columns(table, options.map)
  if (table.rows.length === 0) throw columns.refusal('The file has no rows.')
  const reasonToLeave = rowFilter(columns, options.where)
  const locate = positionReader(columns)
  const isOsm = table.rows.some((row) => osmIdOf(columns, row))
  if (!isOsm && !columns.has('name')) {
    throw columns.refusal("No column holds the places' names. Name one with --map name=COLUMN.")
  }
  const wanted = table.rows.filter((row) => !reasonToLeave(row))
  const kinds = kindReader(columns, wanted.length > 0 ? wanted : table.rows, options, isOsm)
  const idOf = idReader(columns, options)

  const places = new Map<string, Draft>()
  const skipped: Skipped[] = []
  const notDegrees: string[] = []

  /** Gives the reason when the row is not taken. */
  function take(row: Row): string | undefined {
    const kind = kinds.read(row)
    if (typeof kind !== 'string') return kind.reason
    const position = locate(row)
    if ('reason' in position) {
      if (position.notDegrees) notDegrees.push(`at ${row.where}, ${position.notDegrees}`)
      return position.reason
    }
    const place = { ...factsOf(columns, row, options), ...position, kind }
    return keep(places, { ...place, id: idOf(row, place) }) ? undefined : 'repeats an earlier row'
  }

  for (const row of table.rows) {
    const reason = reasonToLeave(row) ?? take(row)
    if (reason) skipped.push({ where: row.where, name: columns.read(row, 'name'), reason })
  }

  // A few such rows are typing mistakes. Most of them mean another coordinate system.
  if (notDegrees.length > places.size) {
    throw columns.refusal(
      `The coordinates are not degrees: ${notDegrees[0]}. Export the file in WGS 84 (EPSG:4326), ` +
        'or name columns that hold decimal degrees with --map lat=COLUMN --map lng=COLUMN.',
    )
  }
  const [first] = skipped
  if (first && places.size === 0) {
    throw columns.refusal(
      `No row is a place to import. The first, ${first.where}: ${first.reason}.`,
    )
  }
  const drafts = [...places.values()]
  const unnamed = drafts.filter(({ name }) => !name).length
  const notes = [
    kinds.note,
    unnamed > 0 && `Places without a name: ${unnamed}. New ones get a label.`,
  ]
  return { places: drafts, skipped, notes: notes.filter((note) => typeof note === 'string') }
}
