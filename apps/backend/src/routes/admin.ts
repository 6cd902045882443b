import type { Request } from 'express'
import { adminRoutes } from '@romp/shared'
import type { Context } from '../context'
import { receiveFiles } from '../middleware/multipart'
import { listAccounts, reinstate, suspend } from '../services/admin/accounts'
import { keepAddedPark, listAddedParks, removeAddedPark } from '../services/admin/added-parks'
import { claimListing, decideClaim, listClaims, searchListings } from '../services/admin/claims'
import { listAdminActions } from '../services/admin/log'
import { importPlaces, previewImport } from '../services/admin/place-import'
import { listReports, resolveReport } from '../services/admin/reports'
import { checkResetLink, makeResetLink, resetPassword } from '../services/admin/reset-links'
import { countWaiting } from '../services/admin/waiting'
import { withScratch } from '../services/media/storage'
import { implement } from './endpoint'

const withUpload = <Result>(
  ctx: Context,
  request: Request,
  use: (file: string) => Promise<Result>,
) => withScratch(ctx, async (folder) => use((await receiveFiles(request, folder)).file))

export const adminEndpoints = implement(adminRoutes, {
  countWaiting: (ctx) => countWaiting(ctx),
  listAdminActions: (ctx, { query }) => listAdminActions(ctx, query),

  listReports: (ctx, { query }) => listReports(ctx, query),
  resolveReport: (ctx, { user, params, body }) => resolveReport(ctx, user.id, params.id, body),
  listAddedParks: (ctx, { query }) => listAddedParks(ctx, query),
  keepAddedPark: (ctx, { user, params }) => keepAddedPark(ctx, user.id, params.id),
  removeAddedPark: (ctx, { user, params }) => removeAddedPark(ctx, user.id, params.id),

  listAccounts: (ctx, { query }) => listAccounts(ctx, query),
  suspendAccount: (ctx, { user, params, body }) => suspend(ctx, user.id, params.id, body),
  reinstateAccount: (ctx, { user, params }) => reinstate(ctx, user.id, params.id),
  makeResetLink: (ctx, { user, params }) => makeResetLink(ctx, user.id, params.id),
  checkResetLink: (ctx, { body }) => checkResetLink(ctx, body.token),
  resetPassword: (ctx, { body }) => resetPassword(ctx, body.token, body.password),

  searchListings: (ctx, { query }) => searchListings(ctx, query.q),
  claimListing: (ctx, { params, body }) => claimListing(ctx, params.id, body),
  listClaims: (ctx, { query }) => listClaims(ctx, query),
  approveClaim: (ctx, { user, params }) => decideClaim(ctx, user.id, params.id, 'approved'),
  rejectClaim: (ctx, { user, params }) => decideClaim(ctx, user.id, params.id, 'rejected'),

  previewImport: (ctx, { query, request }) =>
    withUpload(ctx, request, (file) => previewImport(ctx, file, query)),
  importPlaces: (ctx, { user, query, request }) =>
    withUpload(ctx, request, (file) => importPlaces(ctx, user.id, file, query)),
})
