import { z } from 'zod'
import { id, latitude, listOf, longitude, pageQuery, queryNumber } from '../../contract/fields'
import type { RouteTable } from '../../contract/route'
import { HOUR } from '../../time'
import {
  MAX_SERVICE_RADIUS_KM,
  nearbyProvider,
  packageSessions,
  provider,
  providerApplication,
  providerInput,
  providerReview,
} from '../providers'
import { booking, bookingQuote, earning, earningStatus, slotInput } from '../schemas'
import { bookingService, providerKind } from '../services'

export const byProvider = z.object({ userId: id })

export const providerRoutes = {
  searchProviders: {
    method: 'GET',
    path: '/providers',
    summary: 'Verified providers whose radius reaches a point, or your home, nearest first.',
    access: 'user',
    query: z
      .object({
        lat: queryNumber(latitude).optional(),
        lng: queryNumber(longitude).optional(),
        kind: providerKind.optional(),
        service: bookingService.optional(),
        maxKm: queryNumber(z.number().positive()).default(MAX_SERVICE_RADIUS_KM),
        ...pageQuery(30),
      })
      .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
        path: ['lat'],
        error: 'Send lat and lng together',
      }),
    answer: listOf(nearbyProvider),
  },
  getProvider: {
    method: 'GET',
    path: '/providers/:userId',
    summary: 'A verified provider.',
    access: 'user',
    params: byProvider,
    answer: provider,
  },
  listProviderReviews: {
    method: 'GET',
    path: '/providers/:userId/reviews',
    summary: "A provider's reviews, newest first.",
    access: 'user',
    params: byProvider,
    query: z.object(pageQuery(20)),
    answer: listOf(providerReview),
  },
  quoteBooking: {
    method: 'GET',
    path: '/providers/:userId/quote',
    summary: 'What a booking would cost.',
    access: 'user',
    params: byProvider,
    query: slotInput.extend({
      service: bookingService,
      sessions: queryNumber(packageSessions).optional(),
    }),
    answer: bookingQuote,
  },
  getMyProvider: {
    method: 'GET',
    path: '/me/provider',
    summary: 'Your provider profile, if you have one.',
    access: 'user',
    answer: z.object({ profile: providerApplication.nullable() }),
  },
  saveMyProvider: {
    method: 'PUT',
    path: '/me/provider',
    summary: 'Makes or changes your provider profile. A change of kind needs a new verification.',
    access: 'user',
    body: providerInput,
    answer: providerApplication,
  },
  setUpPayouts: {
    method: 'POST',
    path: '/me/provider/payout-account',
    summary: 'Opens your payout account, and sends what is due to it.',
    access: 'user',
    limit: { count: 60, windowMs: HOUR },
    answer: providerApplication,
  },
  listBookingRequests: {
    method: 'GET',
    path: '/me/provider/requests',
    summary: 'Requests that wait for your answer: priority ones first, then the oldest.',
    access: 'user',
    query: z.object(pageQuery(30)),
    answer: listOf(booking).extend({ total: z.int() }),
  },
  listEarnings: {
    method: 'GET',
    path: '/me/provider/earnings',
    summary: 'The bookings that earn you money, latest first, with totals in cents.',
    access: 'user',
    query: z.object(pageQuery(30)),
    answer: listOf(earning).extend({ totals: z.record(earningStatus, z.int()) }),
  },
} as const satisfies RouteTable
