import { placeKind, type PlaceKind } from '@romp/shared'
import { wordsOf } from '../search/words'
import type { Columns } from './columns'
import type { ImportOptions } from './options'
import type { Row } from './table'

/** As a file's name says it. A bare "parks" does not, since most parks are not for dogs. */
const SAYS: Record<PlaceKind, RegExp> = {
  park: /\b(dog ?(park|run|area|zone)s?|off ?leash|hunde(zone|auslauf|wiese)\w*)\b/,
  vet: /\b(vets?|veterinar\w+|animal (hospital|clinic)s?)\b/,
  shop: /\bpet ?(shop|store|suppl)\w*\b/,
}

function kindSaidBy(text: string): PlaceKind | undefined {
  const words = wordsOf(text).join(' ')
  const said = placeKind.options.filter((kind) => words === kind || SAYS[kind].test(words))
  return said.length === 1 ? said[0] : undefined
}

function taggedKind(columns: Columns, row: Row): PlaceKind | undefined {
  const has = (tag: 'leisure' | 'amenity' | 'shop' | 'dog', value: string) =>
    columns.read(row, tag)?.toLowerCase().split(/; ?/).includes(value)
  if (has('leisure', 'dog_park') || (has('leisure', 'park') && has('dog', 'unleashed')))
    return 'park'
  if (has('amenity', 'veterinary')) return 'vet'
  return has('shop', 'pet') ? 'shop' : undefined
}

/**
 * A row's kind comes from its OpenStreetMap tags or a kind column, else from `--kind`, else from the
 * file's name. An export from OpenStreetMap also holds pubs, so there only `--where` widens the tags.
 */
export function kindReader(columns: Columns, rows: Row[], options: ImportOptions, isOsm: boolean) {
  const stated = (row: Row) =>
    taggedKind(columns, row) ?? kindSaidBy(columns.read(row, 'kind') ?? '')
  const isStated = rows.some(stated)
  const isTagged = rows.some((row) => taggedKind(columns, row))
  const hasTags = isOsm && (['leisure', 'amenity', 'shop'] as const).some(columns.has)
  const isPicked = Object.keys(options.where ?? {}).length > 0
  const guess =
    options.kind || isStated || hasTags
      ? undefined
      : kindSaidBy(options.fileName.replace(/\.\w+$/, ''))
  const fallback = (isTagged || hasTags) && !isPicked ? undefined : (options.kind ?? guess)
  if (!isStated && !fallback && !hasTags) {
    throw columns.refusal(
      'Nothing says what these places are. Pass --kind park, --kind vet or --kind shop.',
    )
  }

  function read(row: Row): PlaceKind | { reason: string } {
    const kind = stated(row) ?? fallback
    if (!kind) return { reason: 'not a dog park, vet or pet shop' }
    if (options.kind && kind !== options.kind) return { reason: `a ${kind}, left out by --kind` }
    const isPrivate = /^(private|no)$/i.test(columns.read(row, 'access') ?? '')
    return isOsm && isPrivate ? { reason: 'closed to the public' } : kind
  }

  const note = guess && `Read as ${guess}s, going by the file's name. --kind changes that.`
  return { read, note }
}
