import { z } from 'zod'
import { id, requiredText, text, time } from '../contract/fields'
import { uploadUrl } from '../media'
import { person } from '../people'
import { formatCents } from './money'
import { bookingService, providerKind, SERVICES_OF_KIND } from './services'

const MAX_PRICE_CENTS = 1_000_000
export const MAX_SERVICE_RADIUS_KM = 100
export const MAX_PACKAGES = 5
const MAX_PACKAGE_SESSIONS = 30
const MAX_SPECIALTIES = 12
export const MAX_PROVIDER_DOCUMENTS = 6

const PRICE_RANGE = `Enter a price from $0.01 to ${formatCents(MAX_PRICE_CENTS)}`
const SESSIONS_RANGE = `Enter from 2 to ${MAX_PACKAGE_SESSIONS} sessions`
const RADIUS_RANGE = `Enter a whole number from 1 to ${MAX_SERVICE_RADIUS_KM}`

const price = z.int(PRICE_RANGE).min(1, PRICE_RANGE).max(MAX_PRICE_CENTS, PRICE_RANGE)

export const packageSessions = z
  .int(SESSIONS_RANGE)
  .min(2, SESSIONS_RANGE)
  .max(MAX_PACKAGE_SESSIONS, SESSIONS_RANGE)

const sessionPackage = z.object({ sessions: packageSessions, priceCents: price })
const rates = z.partialRecord(bookingService, price)

/** An optional field that is left out keeps what it had. */
export const providerInput = z
  .object({
    kind: providerKind,
    services: z
      .array(bookingService)
      .min(1, 'Offer at least one service')
      .max(bookingService.options.length),
    rates,
    radiusKm: z.int(RADIUS_RANGE).min(1, RADIUS_RANGE).max(MAX_SERVICE_RADIUS_KM, RADIUS_RANGE),
    packages: z.array(sessionPackage).max(MAX_PACKAGES).optional(),
    specialties: z
      .array(requiredText(40, 'Name the specialty'))
      .max(MAX_SPECIALTIES, `Choose at most ${MAX_SPECIALTIES}`)
      .optional(),
    about: text(1000).optional(),
    /** Photos of an ID or certificate. Saving with any puts an unverified profile before the admins. */
    documents: z.array(uploadUrl).max(MAX_PROVIDER_DOCUMENTS).optional(),
  })
  .superRefine(({ kind, services, rates, packages = [] }, { addIssue }) => {
    const fault = (path: (string | number)[], message: string) =>
      addIssue({ code: 'custom', path, message })
    for (const service of services) {
      if (!SERVICES_OF_KIND[kind].includes(service)) {
        fault(['services'], `A ${kind} can offer ${SERVICES_OF_KIND[kind].join(', ')}`)
      } else if (service !== 'package' && rates[service] === undefined) {
        fault(['rates', service], PRICE_RANGE)
      }
    }
    packages.forEach(({ sessions }, index) => {
      if (packages.findIndex((other) => other.sessions === sessions) < index) {
        fault(['packages', index, 'sessions'], 'Another package has this many')
      }
    })
  })

/** `draft` has no documents yet, and `pending` waits for an admin. */
export const verificationStatus = z.enum(['draft', 'pending', 'verified', 'rejected'])

/** A provider as anyone sees them. It holds no position. */
export const provider = z.object({
  userId: id,
  user: person,
  kind: providerKind,
  services: z.array(bookingService),
  rates,
  packages: z.array(sessionPackage),
  specialties: z.array(z.string()),
  about: z.string(),
  radiusKm: z.int(),
  verified: z.boolean(),
  /** 0 until the first review. */
  ratingAvg: z.number(),
  reviewCount: z.int(),
  /** Nights are counted, and times shown, in this zone. */
  timeZone: z.string(),
})

export const nearbyProvider = provider.extend({ distanceKm: z.number() })

/** A provider as they and the admins see them. */
export const providerApplication = provider.extend({
  verification: verificationStatus,
  rejectionReason: z.string().nullable(),
  verificationChangedAt: time,
  /** Signed URLs, which expire. */
  documents: z.array(z.string()),
  payoutAccountId: z.string().nullable(),
})

export const providerReview = z.object({
  bookingId: id,
  author: person,
  service: bookingService,
  stars: z.int(),
  text: z.string(),
  createdAt: time,
})

export type SessionPackage = z.output<typeof sessionPackage>
export type ProviderRates = z.output<typeof rates>
export type ProviderInput = z.output<typeof providerInput>
export type VerificationStatus = z.output<typeof verificationStatus>
export type Provider = z.output<typeof provider>
export type NearbyProvider = z.output<typeof nearbyProvider>
export type ProviderApplication = z.output<typeof providerApplication>
