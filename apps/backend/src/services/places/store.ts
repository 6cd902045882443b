import timeZoneAt from '@photostructure/tz-lookup'
import { getTableColumns, sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import { transact, type Context } from '../../context'
import { places, type PlaceRow } from '../../db/schema/places'
import { learnWords } from './search/vocabulary'
import { findableBy, nameKeyOf } from './search/words'

type Needed = 'id' | 'kind' | 'name' | 'lat' | 'lng'

/** A whole place: what is left out is saved as unknown. */
export type PlaceToSave = Pick<PlaceRow, Needed> & Partial<PlaceRow>

const UNKNOWN_FACTS = {
  address: '',
  city: '',
  state: '',
  outline: null,
  rating: null,
  hoursJson: null,
  fenced: null,
  water: null,
} satisfies Partial<PlaceRow>

const COLUMNS = Object.keys(getTableColumns(places))
const COLUMN_NAMES = new Map(COLUMNS.map((key) => [key, toSnakeCase(key)]))
const columnList = (prefix: string) =>
  sql.raw([...COLUMN_NAMES.values()].map((name) => `${prefix}"${name}"`).join(', '))

const asRecord = (row: PlaceRow) =>
  Object.fromEntries(Object.entries(row).map(([key, value]) => [COLUMN_NAMES.get(key), value]))

function completed(given: PlaceToSave, now: Date): PlaceRow {
  const place = { ...UNKNOWN_FACTS, claimed: false, addedBy: null, addedAt: null, ...given }
  return {
    ...place,
    cachedAt: now,
    timeZone: timeZoneAt(place.lat, place.lng),
    nameKey: nameKeyOf(place.name),
    words: findableBy([place.name, place.address, place.city, place.state].join(' ')).join(' '),
  }
}

/** Until the transaction ends, nobody else decides whether a place is new. */
export async function lockPlaces(ctx: Context): Promise<void> {
  await ctx.db.execute(sql`select pg_advisory_xact_lock(hashtext('places'))`)
}

/** Adds or replaces places, up to a few thousand at a time, and keeps search and heat in step. */
export function savePlaces(ctx: Context, given: PlaceToSave[]): Promise<PlaceRow[]> {
  const rows = given.map((place) => completed(place, ctx.clock.now()))
  return transact(ctx, async (ctx) => {
    // One JSON parameter, since the query builder is slower than the database for this many values.
    await ctx.db.execute(sql`
      with saved as (
        insert into places (${columnList('')})
        select ${columnList('')}
        from json_populate_recordset(null::places, ${JSON.stringify(rows.map(asRecord))})
        on conflict (id) do update set (${columnList('')}) = (${columnList('excluded.')})
        returning id, lat, lng
      )
      update park_states as state set lat = saved.lat, lng = saved.lng from saved
      where state.place_id = saved.id and (state.lat, state.lng) <> (saved.lat, saved.lng)`)
    await learnWords(
      ctx,
      rows.flatMap(({ words }) => words.match(/\S+/g) ?? []),
    )
    return rows
  })
}
