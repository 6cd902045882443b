import { z } from 'zod'
import { email } from '../accounts'
import { byId, clientId, id, listOf, requiredText, text, time } from '../contract/fields'
import type { RouteTable } from '../contract/route'
import { byPlaceId, MAX_SEARCH_LENGTH, place } from '../places'
import { HOUR, MINUTE } from '../time'
import { queueOf } from './queue'

/** A clinic or shop, as someone without an account may see it. */
const listing = place.pick({
  id: true,
  kind: true,
  name: true,
  address: true,
  city: true,
  state: true,
  claimed: true,
})

export const claimInput = z.object({
  contactName: requiredText(100, 'Enter your name'),
  email,
  phone: text(40).regex(/^(\D*\d){7,15}\D*$/, 'Enter a phone number'),
  evidence: requiredText(1000, 'Say how we can check that it is yours'),
})

const claimStatus = z.enum(['pending', 'approved', 'rejected'])

const claim = z.object({
  id,
  listing,
  contactName: z.string(),
  email: z.string(),
  phone: z.string(),
  evidence: z.string(),
  status: claimStatus,
  createdAt: time,
})

export type Listing = z.output<typeof listing>
export type ClaimInput = z.output<typeof claimInput>
export type ClaimStatus = z.output<typeof claimStatus>
export type Claim = z.output<typeof claim>

export const claimRoutes = {
  searchListings: {
    method: 'GET',
    path: '/listings',
    summary: 'Clinics and shops by name, address, city or state.',
    access: 'public',
    limit: { count: 60, windowMs: MINUTE },
    query: z.object({
      q: text(MAX_SEARCH_LENGTH).regex(/[\p{L}\p{N}]/u, 'Enter a name or an address'),
    }),
    answer: listOf(listing),
  },
  claimListing: {
    method: 'POST',
    path: '/listings/:id/claims',
    summary: 'Asks the admins to mark a clinic or shop as claimed.',
    access: 'public',
    limit: { count: 20, windowMs: HOUR },
    params: byPlaceId,
    body: claimInput.extend({ clientId }),
  },
  listClaims: {
    method: 'GET',
    path: '/admin/claims',
    summary: 'Listing claims in one status, newest first.',
    access: 'admin',
    ...queueOf(claimStatus, claim),
  },
  approveClaim: {
    method: 'POST',
    path: '/admin/claims/:id/approve',
    summary: 'Approves a claim, which gives its listing the claimed mark.',
    access: 'admin',
    params: byId,
  },
  rejectClaim: {
    method: 'POST',
    path: '/admin/claims/:id/reject',
    summary: 'Turns down a claim, or takes an approval and its mark back.',
    access: 'admin',
    params: byId,
  },
} as const satisfies RouteTable
