import { sql } from 'drizzle-orm'
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import type { ClaimStatus } from '@romp/shared'
import { moment, primaryId } from '../columns'
import { userRef } from './accounts'
import { places } from './places'

const placeRef = () =>
  text()
    .notNull()
    .references(() => places.id, { onDelete: 'cascade' })

/** Made without an account, so it carries its own contact details. */
export const listingClaims = pgTable(
  'listing_claims',
  {
    id: primaryId(),
    clientId: uuid().notNull(),
    placeId: placeRef(),
    contactName: text().notNull(),
    email: text().notNull(),
    phone: text().notNull(),
    evidence: text().notNull(),
    status: text().$type<ClaimStatus>().notNull().default('pending'),
    createdAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex('listing_claims_client_index').on(table.placeId, table.clientId),
    uniqueIndex('listing_claims_approved_index')
      .on(table.placeId)
      .where(sql`status = 'approved'`),
    index('listing_claims_status_index').on(table.status, table.createdAt, table.id),
  ],
)

/** Parks that an owner added and an admin has checked. */
export const keptParks = pgTable('kept_parks', { placeId: placeRef().primaryKey() })

export const resetLinks = pgTable('reset_links', {
  userId: userRef().primaryKey(),
  tokenHash: text().notNull().unique('reset_links_token_hash_unique'),
  /** A digest of the password hash that it replaces, so that any change of password voids it. */
  replaces: text().notNull(),
  expiresAt: moment().notNull(),
})
