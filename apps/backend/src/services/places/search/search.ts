import { and, eq, getTableColumns, sql } from 'drizzle-orm'
import { metresBetween, type PlaceKind, type Point } from '@romp/shared'
import type { Context } from '../../../context'
import { nearestTo } from '../../../db/nearest'
import { places } from '../../../db/schema/places'
import { asMeant, asTyped, type Term } from './vocabulary'
import { wordsOf } from './words'

interface PlaceSearch {
  /** Without one, places come in no particular order. */
  from?: Point
  q?: string
  kind?: PlaceKind
  /** True keeps only places known to be so. False asks nothing. */
  fenced?: boolean
  water?: boolean
  limit: number
}

const MAX_SEARCH_WORDS = 10
/** Up to this many matches are simply fetched and sorted. */
const FEW_MATCHES = 200
/** How far outward to look for a common word before sorting all its matches instead. */
const MAX_PLACES_WALKED = 5000

const { outline: _outline, words: _words, ...listed } = getTableColumns(places)

const filterOf = ({ kind, fenced, water }: PlaceSearch) =>
  and(
    kind && eq(places.kind, kind),
    fenced ? sql`${places.fenced}` : undefined,
    water ? sql`${places.water}` : undefined,
  )

const ANYWHERE: Point = { lat: 0, lng: 0 }
const byDistance = ({ from = ANYWHERE }: PlaceSearch) => nearestTo(from, places)

/**
 * Walking outward finds a common word at once and a rare one late, and the word index does the
 * opposite. The planner cannot tell which from a prefix, so this walks for as long as the index would take.
 */
async function matching(ctx: Context, search: PlaceSearch, terms: Term[]) {
  const uses = Math.min(...terms.map((term) => term.uses))
  if (uses === 0) return []
  const query = terms.map(({ forms }) => `(${forms.join(' | ')})`).join(' & ')
  const matches = sql`words @@ ${query}::tsquery`
  const among = (ids: ReturnType<typeof sql>) =>
    ctx.db
      .select(listed)
      .from(places)
      .where(sql`${places.id} = any(array(${ids}))`)

  if (uses > FEW_MATCHES) {
    const near = await among(sql`
      select id from (
        select id, words from places where ${filterOf(search) ?? sql`true`}
        order by ${byDistance(search)} limit ${Math.min(uses, MAX_PLACES_WALKED)}
      ) as walked where ${matches} limit ${search.limit}`)
    if (near.length === search.limit) return near
  }
  // Adding zero keeps the planner from walking outward again.
  return among(sql`
    select id from places where ${and(filterOf(search), matches)}
    order by (${byDistance(search)}) + 0 limit ${search.limit}`)
}

/** Takes the words as typed, correcting only unknown ones. If that finds nothing, it doubts them all. */
async function searchWords(ctx: Context, search: PlaceSearch, words: string[]) {
  const read = await Promise.all(
    words.map(async (word) => {
      const typed = await asTyped(ctx, word)
      const isKnown = typed.uses > 0
      return { word, isKnown, term: isKnown ? typed : await asMeant(ctx, word) }
    }),
  )
  const terms = read.map(({ term }) => term)
  if (terms.some(({ uses }) => uses === 0)) return []
  const found = await matching(ctx, search, terms)
  if (found.length > 0 || !read.some(({ isKnown }) => isKnown)) return found

  const widened = await Promise.all(
    read.map(async ({ word, isKnown, term }) => {
      if (!isKnown) return term
      const meant = await asMeant(ctx, word)
      return { forms: [...term.forms, ...meant.forms], uses: term.uses + meant.uses }
    }),
  )
  return matching(ctx, search, widened)
}

/** Places nearest first, by true distance. */
export async function findPlaces(ctx: Context, search: PlaceSearch) {
  const words = [...new Set(wordsOf(search.q ?? ''))].slice(0, MAX_SEARCH_WORDS)
  const rows =
    words.length > 0
      ? await searchWords(ctx, search, words)
      : await ctx.db
          .select(listed)
          .from(places)
          .where(filterOf(search))
          .orderBy(byDistance(search))
          .limit(search.limit)
  const { from } = search
  return rows
    .map((row) => ({ row, metres: from ? metresBetween(from, row) : 0 }))
    .sort((a, b) => a.metres - b.metres || a.row.name.localeCompare(b.row.name))
    .map(({ row, metres }) => ({ ...row, distanceM: from ? Math.round(metres) : null }))
}
