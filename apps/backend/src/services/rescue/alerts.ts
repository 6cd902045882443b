import { and, eq, sql } from 'drizzle-orm'
import { z } from 'zod'
import {
  boxAround,
  id,
  isInAlertRange,
  lastSeenPoint,
  lostDogLabel,
  MAX_ALERT_RADIUS_KM,
} from '@romp/shared'
import type { Context } from '../../context'
import { withinArea } from '../../db/geo'
import { users } from '../../db/schema/accounts'
import { lostReports, type LostReportRow } from '../../db/schema/rescue'
import { defineQueue } from '../../jobs/queue'
import { notify, withdraw } from '../notifications/notifications'
import { isListed } from '../visibility/visibility'
import { isOpen } from './board'

export const ALERT_BATCH = 1000

/** `after` is the last home of the batch before: its latitude, longitude and owner. */
const batch = z.object({ reportId: id, after: z.tuple([z.number(), z.number(), id]).optional() })
type Batch = z.output<typeof batch>

const onceKeyOf = (reportId: string) => `lost_dog:${reportId}`

/** The next homes that the widest radius could reach, in the order of their index. */
function homesNear(ctx: Context, report: LostReportRow, after: Batch['after']) {
  const { homeLat, homeLng } = users
  const box = boxAround(lastSeenPoint(report), MAX_ALERT_RADIUS_KM)
  const rest =
    after && sql`(${homeLat}, ${homeLng}, ${users.id}) > (${after[0]}, ${after[1]}, ${after[2]})`
  // The index is entered at the latitude given here, so starting from the box's edge would reread it.
  const south = Math.max(box.south, after?.[0] ?? box.south)
  return ctx.db
    .select({
      id: users.id,
      lat: sql<number>`${homeLat}`,
      lng: sql<number>`${homeLng}`,
      radiusKm: users.alertRadiusKm,
    })
    .from(users)
    .where(and(rest, withinArea({ ...box, south }, { lat: homeLat, lng: homeLng })))
    .orderBy(homeLat, homeLng, users.id)
    .limit(ALERT_BATCH)
}

async function alertBatch(ctx: Context, { reportId, after }: Batch): Promise<void> {
  // The lock makes a deletion wait for this batch, so that it withdraws these alerts too.
  const [report] = await ctx.db
    .select()
    .from(lostReports)
    .where(and(eq(lostReports.id, reportId), isOpen(ctx), isListed(lostReports.posterId)))
    .for('share')
  if (!report) return
  const homes = await homesNear(ctx, report, after)
  const userIds = homes
    .filter(
      (home) =>
        home.id !== report.posterId && isInAlertRange(home, home.radiusKm, lastSeenPoint(report)),
    )
    .map((home) => home.id)
  await notify(ctx, userIds, {
    kind: 'lost_dog',
    title: 'A dog is missing near you',
    body: lostDogLabel(report),
    target: { reportId },
    actorId: report.posterId,
    onceKey: onceKeyOf(reportId),
  })
  const last = homes[ALERT_BATCH - 1]
  if (last) await alertQueue.add(ctx, { reportId, after: [last.lat, last.lng, last.id] })
}

export const alertQueue = defineQueue('lost-dog-alerts', batch, alertBatch)

/** Running it again reaches only those who have had no alert for this report. */
export async function startAlerts(ctx: Context, report: LostReportRow): Promise<void> {
  if (report.type === 'lost') await alertQueue.add(ctx, { reportId: report.id })
}

export const withdrawAlerts = (ctx: Context, reportId: string) => withdraw(ctx, onceKeyOf(reportId))
