import { boolean, doublePrecision, jsonb, pgTable, real, text } from 'drizzle-orm/pg-core'
import type { PlaceKind } from '@romp/shared'
import { moment } from '../columns'

export const places = pgTable('places', {
  id: text().primaryKey(),
  kind: text().$type<PlaceKind>().notNull(),
  name: text().notNull(),
  address: text().notNull().default(''),
  city: text().notNull().default(''),
  state: text().notNull().default(''),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  rating: real(),
  hoursJson: jsonb(),
  /** Null when the source does not say. */
  fenced: boolean(),
  water: boolean(),
  claimed: boolean().notNull().default(false),
  cachedAt: moment().notNull(),
})
