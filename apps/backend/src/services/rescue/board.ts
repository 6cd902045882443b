import { and, desc, eq, gt, lte, type SQL } from 'drizzle-orm'
import { boardRadiusKm, boxAround, EARTH_RADIUS_M, type BoardQuery, type Point } from '@romp/shared'
import type { Context } from '../../context'
import { withinArea } from '../../db/geo'
import { nearestTo } from '../../db/nearest'
import { olderThan, pageOf, type PageRequest } from '../../db/pages'
import { users, type User } from '../../db/schema/accounts'
import { lostReports, type LostReportRow } from '../../db/schema/rescue'
import { found, invalid } from '../../errors'
import { personColumns } from '../people/person'
import { canSeePerson } from '../visibility/visibility'

export const isOpen = (ctx: Context) =>
  and(eq(lostReports.state, 'open'), gt(lostReports.closesAt, ctx.clock.now()))

export const stateOf = (ctx: Context, { state, closesAt }: LostReportRow) =>
  state === 'open' && closesAt <= ctx.clock.now() ? 'closed' : state

async function readReports(ctx: Context, viewerId: string, which: SQL | undefined, limit: number) {
  const rows = await ctx.db
    .select({ report: lostReports, poster: personColumns })
    .from(lostReports)
    .innerJoin(users, eq(users.id, lostReports.posterId))
    .where(and(which, canSeePerson(viewerId, lostReports.posterId)))
    .orderBy(desc(lostReports.createdAt), desc(lostReports.id))
    .limit(limit)
  return rows.map(({ report, poster }) => ({ ...report, poster, state: stateOf(ctx, report) }))
}

async function readPage(ctx: Context, viewerId: string, which: SQL | undefined, page: PageRequest) {
  const rest = olderThan(page, lostReports.createdAt, lostReports.id)
  const rows = await readReports(ctx, viewerId, and(which, rest), page.limit + 1)
  return pageOf(rows, page, ({ createdAt, id }) => [createdAt, id])
}

export const getLostReport = async (ctx: Context, viewerId: string, reportId: string) =>
  found(await readReports(ctx, viewerId, eq(lostReports.id, reportId), 1), 'report')

export const listMyLostReports = (ctx: Context, userId: string, page: PageRequest) =>
  readPage(ctx, userId, eq(lostReports.posterId, userId), page)

function seenWithin(centre: Point, km: number) {
  const seen = { lat: lostReports.lastSeenLat, lng: lostReports.lastSeenLng }
  // `nearestTo` measures straight through a globe of radius 1.
  const chord = 2 * Math.sin((km * 1000 + 1) / EARTH_RADIUS_M / 2)
  return and(withinArea(boxAround(centre, km), seen), lte(nearestTo(centre, seen), chord))
}

export function listLostReports(ctx: Context, viewer: User, query: BoardQuery) {
  const { lat = viewer.homeLat, lng = viewer.homeLng, type } = query
  if (lat === null || lng === null) throw invalid('lat', 'Send lat and lng, or set your home')
  const near = seenWithin({ lat, lng }, boardRadiusKm(viewer.alertRadiusKm))
  return readPage(ctx, viewer.id, and(isOpen(ctx), near, type && eq(lostReports.type, type)), query)
}
