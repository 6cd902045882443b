import { bookingAdminRoutes, bookingLifeRoutes, providerRoutes } from '@romp/shared'
import {
  acceptBooking,
  cancelBooking,
  declineBooking,
  getBooking,
  payBooking,
} from '../services/bookings/bookings'
import { disputeBooking, listDisputes, resolveDispute } from '../services/bookings/disputes'
import { listBookings, listEarnings, listRequests } from '../services/bookings/lists'
import { setUpPayouts } from '../services/bookings/payouts'
import { quoteBooking, requestBooking } from '../services/bookings/requests'
import { listReviews, reviewBooking } from '../services/bookings/reviews'
import { removeSession, scheduleSession } from '../services/bookings/sessions'
import { findApplication, getProvider, saveProvider } from '../services/providers/profiles'
import { searchProviders } from '../services/providers/search'
import {
  listApplications,
  rejectProvider,
  verifyProvider,
} from '../services/providers/verification'
import { implement } from './endpoint'

export const providerEndpoints = implement(providerRoutes, {
  searchProviders: (ctx, { user, query }) => searchProviders(ctx, user, query),
  getProvider: (ctx, { user, params }) => getProvider(ctx, user.id, params.userId),
  listProviderReviews: (ctx, { user, params, query }) =>
    listReviews(ctx, user.id, params.userId, query),
  quoteBooking: (ctx, { user, params, query }) => quoteBooking(ctx, user.id, params.userId, query),
  getMyProvider: async (ctx, { user }) => ({ profile: await findApplication(ctx, user.id) }),
  saveMyProvider: (ctx, { user, body }) => saveProvider(ctx, user.id, body),
  setUpPayouts: (ctx, { user }) => setUpPayouts(ctx, user.id),
  listBookingRequests: (ctx, { user, query }) => listRequests(ctx, user.id, query),
  listEarnings: (ctx, { user, query }) => listEarnings(ctx, user.id, query),
})

export const bookingEndpoints = implement(bookingLifeRoutes, {
  requestBooking: (ctx, { user, body }) => requestBooking(ctx, user.id, body),
  listBookings: (ctx, { user, query }) => listBookings(ctx, user.id, query),
  getBooking: (ctx, { user, params }) => getBooking(ctx, user.id, params.id),
  acceptBooking: (ctx, { user, params }) => acceptBooking(ctx, user.id, params.id),
  declineBooking: (ctx, { user, params }) => declineBooking(ctx, user.id, params.id),
  payBooking: (ctx, { user, params }) => payBooking(ctx, user.id, params.id),
  cancelBooking: (ctx, { user, params, body }) =>
    cancelBooking(ctx, user.id, params.id, body.shownRefundCents),
  disputeBooking: (ctx, { user, params, body }) =>
    disputeBooking(ctx, user.id, params.id, body.reason),
  reviewBooking: (ctx, { user, params, body }) => reviewBooking(ctx, user.id, params.id, body),
  scheduleSession: (ctx, { user, params, body }) => scheduleSession(ctx, user.id, params.id, body),
  removeSession: (ctx, { user, params }) => removeSession(ctx, user.id, params.id, params.slotId),
})

export const bookingAdminEndpoints = implement(bookingAdminRoutes, {
  listProviderApplications: (ctx, { query }) => listApplications(ctx, query),
  verifyProvider: (ctx, { user, params }) => verifyProvider(ctx, user.id, params.userId),
  rejectProvider: (ctx, { user, params, body }) =>
    rejectProvider(ctx, user.id, params.userId, body.reason),
  listDisputes: (ctx, { query }) => listDisputes(ctx, query),
  resolveDispute: (ctx, { user, params, body }) => resolveDispute(ctx, user.id, params.id, body),
})
