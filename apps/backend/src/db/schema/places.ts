import { sql } from 'drizzle-orm'
import {
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  real,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import type { OpeningHours, Outline, PlaceKind } from '@romp/shared'
import { moment } from '../columns'
import { users } from './accounts'

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' })

/** `globePoint` of the row. */
const position = sql`globe_point(lat, lng)`

/** Write with `savePlaces`, which works out the last three columns. */
export const places = pgTable(
  'places',
  {
    id: text().primaryKey(),
    kind: text().$type<PlaceKind>().notNull(),
    name: text().notNull(),
    address: text().notNull().default(''),
    city: text().notNull().default(''),
    state: text().notNull().default(''),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    outline: jsonb().$type<Outline>(),
    rating: real(),
    hoursJson: jsonb().$type<OpeningHours>(),
    /** Null when the source does not say. */
    fenced: boolean(),
    water: boolean(),
    claimed: boolean().notNull().default(false),
    /** Set, with `addedAt`, for a park that an owner added in the app. */
    addedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    addedAt: moment(),
    cachedAt: moment().notNull(),
    timeZone: text().notNull(),
    /** The name without case, accents, spaces or punctuation. */
    nameKey: text().notNull(),
    words: tsvector().notNull(),
  },
  (table) => [
    index('places_nearest_index').using('gist', position, table.kind),
    index('places_fenced_index')
      .using('gist', position)
      .where(sql`fenced`),
    index('places_water_index')
      .using('gist', position)
      .where(sql`water`),
    index('places_area_index').on(table.kind, table.lat, table.lng),
    index('places_namesake_index').on(table.nameKey, table.lat, table.lng),
    // A pending list would be read whole by every search until the next vacuum.
    index('places_words_index').using('gin', table.words).with({ fastupdate: 'off' }),
    index('places_added_by_index')
      .on(table.addedBy)
      .where(sql`added_by is not null`),
    index('places_added_at_index')
      .on(table.addedAt, table.id)
      .where(sql`added_at is not null`),
  ],
)

export type PlaceRow = typeof places.$inferSelect

/** Every word that a place has been saved with, to correct typos against. */
export const placeWords = pgTable(
  'place_words',
  {
    word: text().primaryKey(),
    /** How often it was saved. It only steers the choice of index, so it need not be exact. */
    uses: integer().notNull(),
  },
  (table) => [index('place_words_prefix_index').on(table.word.op('text_pattern_ops'))],
)

/** A digest of the place files of the city folder last imported, so that a restart skips them. */
export const loadedCities = pgTable('loaded_cities', {
  digest: text().primaryKey(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
})
