import { sql } from 'drizzle-orm'
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import type { Audience } from '@romp/shared'
import { moment, primaryId } from '../columns'
import { userRef } from './accounts'
import { dogs } from './dogs'
import { places } from './places'

const placeRef = () =>
  text()
    .notNull()
    .references(() => places.id, { onDelete: 'cascade' })

export const checkIns = pgTable(
  'check_ins',
  {
    id: primaryId(),
    userId: userRef(),
    dogId: uuid()
      .notNull()
      .references(() => dogs.id, { onDelete: 'cascade' }),
    placeId: placeRef(),
    clientId: uuid().notNull(),
    audience: text().$type<Audience>().notNull(),
    /** Check-ins that renew one another are one visit, and share its id and arrival. */
    visitId: uuid().notNull(),
    arrivedAt: moment().notNull(),
    startedAt: moment().notNull(),
    endsAt: moment().notNull(),
    /** Set by leaving, by renewal, and to `endsAt` by expiry. */
    endedAt: moment(),
    /** A later check-in carries this visit on. */
    renewed: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex('check_ins_one_active_index')
      .on(table.dogId)
      .where(sql`ended_at is null`),
    uniqueIndex('check_ins_client_index').on(table.userId, table.clientId, table.dogId),
    index('check_ins_due_index')
      .on(table.endsAt)
      .where(sql`ended_at is null`),
    index('check_ins_roster_index')
      .on(table.placeId)
      .where(sql`ended_at is null`),
    index('check_ins_place_index').on(table.placeId, table.startedAt),
    index('check_ins_visit_index').on(table.visitId),
    index('check_ins_dog_index').on(table.dogId, table.startedAt),
  ],
)

export type CheckInRow = typeof checkIns.$inferSelect

/** A row for each park that has had a check-in. It changes in the check-in's own transaction. */
export const parkStates = pgTable(
  'park_states',
  {
    placeId: placeRef().primaryKey(),
    /** The place's position, copied so that an area's heat is one index scan. */
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    count: integer().notNull(),
    version: integer().notNull(),
    changedAt: moment().notNull(),
  },
  (table) => [index('park_states_position_index').on(table.lat, table.lng)],
)

/** Typical dogs by weekday and hour, worked out from history once a day. */
export const usualWeeks = pgTable('usual_weeks', {
  placeId: placeRef().primaryKey(),
  days: jsonb().$type<number[][]>(),
  computedAt: moment().notNull(),
})

export const savedParks = pgTable(
  'saved_parks',
  {
    userId: userRef(),
    placeId: placeRef(),
    favourite: boolean().notNull().default(false),
    alertWhenQuiet: boolean().notNull().default(false),
    alertOnFriend: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ name: 'saved_parks_pkey', columns: [table.userId, table.placeId] }),
    index('saved_parks_place_index').on(table.placeId),
    index('saved_parks_waiting_index')
      .on(table.placeId)
      .where(sql`alert_when_quiet`),
  ],
)
