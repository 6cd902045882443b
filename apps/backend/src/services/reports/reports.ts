import { sql } from 'drizzle-orm'
import type { ReportInput } from '@romp/shared'
import type { Context } from '../../context'
import { only } from '../../db/rows'
import { reports } from '../../db/schema/reports'
import { invalid } from '../../errors'
import { evidenceOf } from './evidence'

export async function addReport(ctx: Context, reporterId: string, input: ReportInput) {
  const evidence = await evidenceOf[input.targetType](ctx, reporterId, input.targetId)
  if (evidence.authorId === reporterId) throw invalid('targetId', 'You cannot report yourself')
  return only(
    await ctx.db
      .insert(reports)
      .values({ ...input, ...evidence, reporterId, createdAt: ctx.clock.now() })
      .onConflictDoUpdate({
        target: [reports.targetId, reports.reporterId],
        targetWhere: sql`state = 'open'`,
        set: { reason: input.reason },
      })
      .returning(),
  )
}
