import { z } from 'zod'
import { byId, listOf, pageQuery } from '../../contract/fields'
import type { RouteTable } from '../../contract/route'
import { providerApplication, verificationStatus } from '../providers'
import { disputedBooking, disputeStatus, rejectionInput, resolutionInput } from '../schemas'
import { byProvider } from './providers'

export const bookingAdminRoutes = {
  listProviderApplications: {
    method: 'GET',
    path: '/admin/providers',
    summary: 'Providers by verification status, latest first, with their documents.',
    access: 'admin',
    query: z.object({ status: verificationStatus.default('pending'), ...pageQuery(30) }),
    answer: listOf(providerApplication).extend({ counts: z.record(verificationStatus, z.int()) }),
  },
  verifyProvider: {
    method: 'POST',
    path: '/admin/providers/:userId/verify',
    summary: 'Verifies a provider, who can then be found and booked.',
    access: 'admin',
    params: byProvider,
    answer: providerApplication,
  },
  rejectProvider: {
    method: 'POST',
    path: '/admin/providers/:userId/reject',
    summary: 'Turns down an application, or takes a verification back.',
    access: 'admin',
    params: byProvider,
    body: rejectionInput,
    answer: providerApplication,
  },
  listDisputes: {
    method: 'GET',
    path: '/admin/disputes',
    summary: 'Bookings with a dispute, latest first.',
    access: 'admin',
    query: z.object({ status: disputeStatus.default('open'), ...pageQuery(30) }),
    answer: listOf(disputedBooking).extend({ counts: z.record(disputeStatus, z.int()) }),
  },
  resolveDispute: {
    method: 'POST',
    path: '/admin/disputes/:id/resolve',
    summary: "Settles a booking's dispute with a full, partial or no refund.",
    access: 'admin',
    params: byId,
    body: resolutionInput,
    answer: disputedBooking,
  },
} as const satisfies RouteTable
