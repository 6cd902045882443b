import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import type {
  BookingFunds,
  BookingRole,
  BookingService,
  BookingState,
  DisputeOutcome,
} from '@romp/shared'
import { moment, primaryId } from '../columns'
import { userRef, users } from './accounts'
import { dogs } from './dogs'

/** A money record outlives the people in it. */
const partyRef = () => uuid().references(() => users.id, { onDelete: 'set null' })

export const bookings = pgTable(
  'bookings',
  {
    id: primaryId(),
    clientId: uuid().notNull(),
    ownerId: partyRef(),
    providerId: partyRef(),
    dogId: uuid().references(() => dogs.id, { onDelete: 'set null' }),
    dogName: text(),
    notes: text().notNull(),
    service: text().$type<BookingService>().notNull(),
    start: moment().notNull(),
    /** For a package, the end of its last scheduled session. */
    end: moment().notNull(),
    timeZone: text().notNull(),
    nights: integer(),
    sessions: integer(),
    priority: boolean().notNull(),

    state: text().$type<BookingState>().notNull(),
    endedBy: text().$type<BookingRole | 'system'>(),
    createdAt: moment().notNull(),
    acceptedAt: moment(),
    completedAt: moment(),
    settledAt: moment(),
    /** The time of `nextDeadline`, kept for the sweep. */
    dueAt: moment(),

    amountCents: integer().notNull(),
    feeCents: integer().notNull(),
    chargedCents: integer().notNull().default(0),
    refundCents: integer().notNull(),
    keptFeeCents: integer().notNull(),
    providerCents: integer().notNull(),

    funds: text().$type<BookingFunds>().notNull(),
    paymentRef: text().notNull().default(''),
    payoutAccountId: text(),
    refundedAt: moment(),
    paidOutAt: moment(),
    /** How many payment calls have been answered. It is part of the next one's idempotency key. */
    paymentStep: integer().notNull().default(0),
    paymentFailures: integer().notNull().default(0),
    /** When to make the next payment call. Null while none is owed. */
    paymentDueAt: moment(),

    disputedAt: moment(),
    disputeReason: text().notNull().default(''),
    disputeOutcome: text().$type<DisputeOutcome>(),
    disputeNote: text().notNull().default(''),
    resolvedAt: moment(),
  },
  (table) => [
    uniqueIndex('bookings_client_index').on(table.ownerId, table.clientId),
    index('bookings_owner_index').on(table.ownerId, table.state, table.start),
    index('bookings_provider_index').on(table.providerId, table.state, table.start),
    index('bookings_dog_index').on(table.dogId),
    index('bookings_due_index')
      .on(table.dueAt)
      .where(sql`due_at is not null`),
    index('bookings_payment_due_index')
      .on(table.paymentDueAt)
      .where(sql`payment_due_at is not null`),
    index('bookings_dispute_index')
      .on(table.disputedAt, table.id)
      .where(sql`disputed_at is not null`),
    check(
      'bookings_split_check',
      sql`least(refund_cents, kept_fee_cents, provider_cents) >= 0
        and (charged_cents = 0 or refund_cents + kept_fee_cents + provider_cents = charged_cents)`,
    ),
  ],
)

export type BookingRow = typeof bookings.$inferSelect

/** A provider's calendar. An exclusion constraint keeps reserved slots of one lane apart. */
export const bookingSlots = pgTable(
  'booking_slots',
  {
    id: primaryId(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id, { onDelete: 'cascade' }),
    providerId: partyRef(),
    lane: text().$type<'stay' | 'visit'>().notNull(),
    start: moment().notNull(),
    end: moment().notNull(),
    reserved: boolean().notNull(),
  },
  (table) => [
    index('booking_slots_booking_index').on(table.bookingId),
    index('booking_slots_provider_index').on(table.providerId),
  ],
)

export type SlotRow = typeof bookingSlots.$inferSelect

/** `shelter` is a part of `fee`. The other three add up to `charge`. */
export type LedgerKind = 'charge' | 'refund' | 'fee' | 'shelter' | 'payout'

/** Append-only, by trigger. The key allows each movement once a booking. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    kind: text().$type<LedgerKind>().notNull(),
    cents: integer().notNull(),
    /** The payment service's name for the movement. Null when the money stays with us. */
    ref: text(),
    createdAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.bookingId, table.kind] }),
    check('ledger_entries_cents_check', sql`cents > 0`),
  ],
)

export const reviews = pgTable(
  'reviews',
  {
    bookingId: uuid()
      .primaryKey()
      .references(() => bookings.id),
    authorId: userRef(),
    providerId: userRef(),
    stars: integer().notNull(),
    text: text().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index('reviews_provider_index').on(table.providerId, table.createdAt, table.bookingId),
    index('reviews_author_index').on(table.authorId),
  ],
)
