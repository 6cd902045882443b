import { and, count, desc, eq } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { MediaItem, ReportState, ReportVerdict } from '@romp/shared'
import { transact, type Context } from '../../context'
import { olderThan, pageOf, type PageRequest } from '../../db/pages'
import { users } from '../../db/schema/accounts'
import { posts, stories } from '../../db/schema/posts'
import { reports } from '../../db/schema/reports'
import { lostReports } from '../../db/schema/rescue'
import { found, Refusal } from '../../errors'
import { lockAccount } from '../accounts/account'
import { signedUrl } from '../media/signing'
import { personColumns } from '../people/person'
import { suspend, withSignedAvatar } from './accounts'
import { logAdminAction } from './log'
import { removalOf } from './removals'

interface LiveMedia {
  post: MediaItem[] | null
  story: MediaItem | null
  photos: string[] | null
}

/** A report keeps one picture, but the fault may be in any of them, or in a video. */
function filesOf({ post, story, photos }: LiveMedia, kept: string | null): string[] {
  const media = post ?? (story && [story])
  return media?.map(({ url }) => url) ?? photos ?? (kept ? [kept] : [])
}

export async function listReports(ctx: Context, query: PageRequest & { status: ReportState }) {
  const authors = alias(users, 'author')
  const rows = await ctx.db
    .select({
      report: reports,
      reporter: personColumns,
      author: authors,
      live: { post: posts.media, story: stories.media, photos: lostReports.photos },
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.reporterId))
    .innerJoin(authors, eq(authors.id, reports.authorId))
    .leftJoin(posts, eq(posts.id, reports.targetId))
    .leftJoin(stories, eq(stories.id, reports.targetId))
    .leftJoin(lostReports, eq(lostReports.id, reports.targetId))
    .where(and(eq(reports.state, query.status), olderThan(query, reports.createdAt, reports.id)))
    .orderBy(desc(reports.createdAt), desc(reports.id))
    .limit(query.limit + 1)
  const items = rows.map(({ report, reporter, author, live }) => ({
    ...report,
    files: filesOf(live, report.photoUrl).map((url) => signedUrl(ctx, url)),
    reporter: withSignedAvatar(ctx, reporter),
    author: withSignedAvatar(ctx, author),
  }))
  const counts = { open: 0, removed: 0, suspended: 0, dismissed: 0 }
  const tallies = ctx.db.select({ state: reports.state, total: count() }).from(reports)
  for (const { state, total } of await tallies.groupBy(reports.state)) counts[state] = total
  return { ...pageOf(items, query, (item) => [item.createdAt, item.id]), counts }
}

const stateAfter = (verdict: ReportVerdict): ReportState =>
  verdict.suspend ? 'suspended' : verdict.remove ? 'removed' : 'dismissed'

export function resolveReport(ctx: Context, adminId: string, id: string, verdict: ReportVerdict) {
  return transact(ctx, async (ctx) => {
    const { targetType, targetId, authorId, closedAt } = found(
      await ctx.db
        .select({
          targetType: reports.targetType,
          targetId: reports.targetId,
          authorId: reports.authorId,
          closedAt: users.closedAt,
        })
        .from(reports)
        .innerJoin(users, eq(users.id, reports.authorId))
        .where(eq(reports.id, id)),
      'report',
    )
    const state = stateAfter(verdict)
    if (closedAt && state !== 'dismissed') {
      throw new Refusal('conflict', 'This account was deleted, so its content is already hidden')
    }
    if (!closedAt) await lockAccount(ctx, authorId)

    const which = state === 'dismissed' ? eq(reports.id, id) : eq(reports.targetId, targetId)
    const settled = await ctx.db
      .update(reports)
      .set({ state, resolvedAt: ctx.clock.now(), ...(verdict.remove && { photoUrl: null }) })
      .where(and(which, eq(reports.state, 'open')))
      .returning({ id: reports.id })
    if (!settled.some((report) => report.id === id)) {
      throw new Refusal('conflict', 'This report has already been dealt with')
    }

    const author = { type: 'user', id: authorId }
    const detail = { reported: targetType, reportId: id }
    if (verdict.remove) {
      await removalOf[targetType](ctx, targetId, authorId)
      await logAdminAction(ctx, adminId, 'content.remove', author, detail)
    }
    if (verdict.suspend) await suspend(ctx, adminId, authorId, detail)
    if (state === 'dismissed') await logAdminAction(ctx, adminId, 'report.dismiss', author, detail)
  })
}
