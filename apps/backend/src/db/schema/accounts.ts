import { sql } from 'drizzle-orm'
import { boolean, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import type { Audience, NotificationKind } from '@romp/shared'
import { moment, primaryId } from '../columns'

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    /** Null once the account is closed, which frees the address. */
    email: text().unique(),
    /** Null for an account that cannot be signed in to with a password. */
    passwordHash: text(),
    displayName: text().notNull().default('New owner'),
    avatarUrl: text(),
    homeLat: doublePrecision(),
    homeLng: doublePrecision(),
    homeName: text(),
    alertRadiusKm: integer().notNull().default(10),
    hideActivity: boolean().notNull().default(false),
    audience: text().$type<Audience>(),
    mutedKinds: text().array().$type<NotificationKind[]>().notNull().default([]),
    premiumSince: moment(),
    /** The end of the paid period, copied from the subscription record. `isPremium` reads it. */
    premiumUntil: moment(),
    founderNo: integer().unique('users_founder_no_unique'),
    charter: boolean().notNull().default(false),
    isAdmin: boolean().notNull().default(false),
    isSample: boolean().notNull().default(false),
    lastActiveAt: moment(),
    createdAt: moment().notNull(),
    suspendedAt: moment(),
    closedAt: moment(),
  },
  (table) => [
    index('users_home_index').on(table.homeLat, table.homeLng, table.id),
    index('users_created_index').on(table.createdAt, table.id),
    index('users_name_index').using('gin', table.displayName.op('gin_trgm_ops')),
    index('users_closed_index')
      .on(table.closedAt)
      .where(sql`closed_at is not null`),
  ],
)

export type User = typeof users.$inferSelect

/** A column that names a person, whose rows go when the account is purged. */
export const userRef = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' })

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: userRef(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    createdAt: moment().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
)
