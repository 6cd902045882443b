import { sql } from 'drizzle-orm'
import { boolean, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core'
import type {
  BookingService,
  ProviderKind,
  ProviderRates,
  SessionPackage,
  VerificationStatus,
} from '@romp/shared'
import { moment } from '../columns'
import { userRef } from './accounts'

export const providerProfiles = pgTable(
  'provider_profiles',
  {
    userId: userRef().primaryKey(),
    kind: text().$type<ProviderKind>().notNull(),
    services: text().array().$type<BookingService[]>().notNull(),
    rates: jsonb().$type<ProviderRates>().notNull(),
    packages: jsonb().$type<SessionPackage[]>().notNull().default([]),
    specialties: text().array().notNull().default([]),
    about: text().notNull().default(''),
    radiusKm: integer().notNull(),
    /** URLs of private uploads, which are signed on the way out. */
    documents: text().array().notNull().default([]),
    verification: text().$type<VerificationStatus>().notNull().default('draft'),
    verified: boolean()
      .notNull()
      .generatedAlwaysAs(sql`verification = 'verified'`),
    rejectionReason: text(),
    verificationChangedAt: moment().notNull(),
    payoutAccountId: text(),
  },
  (table) => [
    index('provider_profiles_verification_index').on(
      table.verification,
      table.verificationChangedAt,
      table.userId,
    ),
  ],
)

export type ProviderRow = typeof providerProfiles.$inferSelect
