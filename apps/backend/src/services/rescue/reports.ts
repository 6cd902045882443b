import { and, eq, lte } from 'drizzle-orm'
import {
  DAY,
  LOST_REPORT_LIFE_MS,
  MINUTE,
  type LostReportChange,
  type LostReportInput,
} from '@romp/shared'
import { transact, type Context } from '../../context'
import { only } from '../../db/rows'
import { lostReports } from '../../db/schema/rescue'
import { found, invalid, Refusal } from '../../errors'
import { lockAccount } from '../accounts/account'
import { dogsOf } from '../dogs/dogs'
import { spend } from '../limits/limits'
import { attachPhotos, replacePhotos } from '../media/attachments'
import { releaseMedia } from '../media/removal'
import { copyUpload } from '../media/uploads'
import { startAlerts, withdrawAlerts } from './alerts'
import { getLostReport, stateOf } from './board'

/** New reports and moved pins share it, since each can alert a whole town. */
const ALERTING_LIMIT = { count: 30, windowMs: DAY }
const CLOCK_SLACK_MS = 10 * MINUTE

const spendAlerting = (ctx: Context, posterId: string) =>
  spend(ctx, `lost-report:${posterId}`, ALERTING_LIMIT)

function checkLastSeen(ctx: Context, lastSeenAt: Date | undefined): void {
  if (lastSeenAt && lastSeenAt.getTime() > ctx.clock.now().getTime() + CLOCK_SLACK_MS) {
    throw invalid('lastSeenAt', 'This time is in the future')
  }
}

/** A dog's profile photo is copied, so that deleting the report leaves the profile as it was. */
async function uploadsFor(ctx: Context, posterId: string, urls: string[]): Promise<string[]> {
  const onProfiles = (await dogsOf(ctx, posterId)).map(({ photoUrl }) => photoUrl)
  return Promise.all(
    urls.map(async (url) =>
      onProfiles.includes(url) ? (await copyUpload(ctx, posterId, url)).url : url,
    ),
  )
}

export async function addLostReport(
  ctx: Context,
  posterId: string,
  input: LostReportInput & { clientId: string },
) {
  checkLastSeen(ctx, input.lastSeenAt)
  const uploads = await uploadsFor(ctx, posterId, input.photos)
  const { id } = await transact(ctx, async (ctx) => {
    await lockAccount(ctx, posterId)
    const [repeated] = await ctx.db
      .select()
      .from(lostReports)
      .where(and(eq(lostReports.posterId, posterId), eq(lostReports.clientId, input.clientId)))
    if (repeated) return repeated
    await spendAlerting(ctx, posterId)
    const photos = await attachPhotos(ctx, posterId, uploads, 'public')
    const createdAt = ctx.clock.now()
    const closesAt = new Date(createdAt.getTime() + LOST_REPORT_LIFE_MS)
    const row = { ...input, posterId, photos, createdAt, closesAt }
    const report = only(await ctx.db.insert(lostReports).values(row).returning())
    await startAlerts(ctx, report)
    return report
  })
  return getLostReport(ctx, posterId, id)
}

async function lockOwnReport(ctx: Context, posterId: string, reportId: string) {
  const mine = and(eq(lostReports.id, reportId), eq(lostReports.posterId, posterId))
  return found(await ctx.db.select().from(lostReports).where(mine).for('update'), 'report')
}

export async function updateLostReport(
  ctx: Context,
  posterId: string,
  reportId: string,
  change: LostReportChange,
) {
  checkLastSeen(ctx, change.lastSeenAt)
  await transact(ctx, async (ctx) => {
    await lockAccount(ctx, posterId)
    const before = await lockOwnReport(ctx, posterId, reportId)
    if (change.state === 'open' && before.closesAt <= ctx.clock.now()) {
      throw new Refusal('conflict', 'This report is too old to open again. Post a new one.')
    }
    const swap = { current: before.photos, next: change.photos ?? before.photos }
    const photos = await replacePhotos(ctx, posterId, { ...swap, access: 'public' })
    const report = only(
      await ctx.db
        .update(lostReports)
        .set({ ...change, photos })
        .where(eq(lostReports.id, reportId))
        .returning(),
    )
    const moved =
      report.lastSeenLat !== before.lastSeenLat || report.lastSeenLng !== before.lastSeenLng
    if (stateOf(ctx, report) === 'open' && (moved || before.state !== 'open')) {
      await spendAlerting(ctx, posterId)
      await startAlerts(ctx, report)
    }
  })
  return getLostReport(ctx, posterId, reportId)
}

/** Deletes anyone's report, with its photos and alerts, as a moderator may. A missing one is no error. */
export function removeLostReport(ctx: Context, reportId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const [report] = await ctx.db
      .delete(lostReports)
      .where(eq(lostReports.id, reportId))
      .returning()
    if (!report) return
    await releaseMedia(ctx, report.photos)
    await withdrawAlerts(ctx, reportId)
  })
}

export function deleteLostReport(ctx: Context, posterId: string, reportId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    await lockOwnReport(ctx, posterId, reportId)
    await removeLostReport(ctx, reportId)
  })
}

export async function closeOldReports(ctx: Context, now: Date): Promise<void> {
  await ctx.db
    .update(lostReports)
    .set({ state: 'closed' })
    .where(and(eq(lostReports.state, 'open'), lte(lostReports.closesAt, now)))
}
