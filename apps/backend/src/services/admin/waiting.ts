import type { Context } from '../../context'
import { listDisputes } from '../bookings/disputes'
import { listSupportQueue } from '../premium/support'
import { listApplications } from '../providers/verification'
import { listAddedParks } from './added-parks'
import { listClaims } from './claims'
import { listReports } from './reports'

const NO_ITEMS = { limit: 0 }

/** Asks each queue, so that a badge and its tab can never count differently. */
export async function countWaiting(ctx: Context) {
  return {
    providers: (await listApplications(ctx, { ...NO_ITEMS, status: 'pending' })).counts.pending,
    reports: (await listReports(ctx, { ...NO_ITEMS, status: 'open' })).counts.open,
    disputes: (await listDisputes(ctx, { ...NO_ITEMS, status: 'open' })).counts.open,
    claims: (await listClaims(ctx, { ...NO_ITEMS, status: 'pending' })).counts.pending,
    parks: (await listAddedParks(ctx, { ...NO_ITEMS, status: 'new' })).counts.new,
    support: (await listSupportQueue(ctx, { ...NO_ITEMS, state: 'open' })).counts.open,
  }
}
