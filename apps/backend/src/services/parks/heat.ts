import { and, desc, gt, or, sql } from 'drizzle-orm'
import { CHECK_IN_MS, MAX_HEAT_PARKS, TREND_WINDOW_MS, type Area } from '@romp/shared'
import type { Context } from '../../context'
import { withinArea } from '../../db/geo'
import { parkStates } from '../../db/schema/parks'
import { endDueCheckIns } from './ending'

function countAt(time: Date) {
  const earliestStart = new Date(time.getTime() - CHECK_IN_MS)
  return sql<number>`(
    select count(*)::int from check_ins c
    where c.place_id = ${sql`${parkStates.placeId}`}
      and c.started_at > ${earliestStart} and c.started_at <= ${time}
      and (c.ended_at is null or c.ended_at > ${time}))`
}

/** Parks that have just emptied are listed too, so that their version beats a late push. */
export async function readHeat(ctx: Context, area: Area) {
  await endDueCheckIns(ctx)
  const before = new Date(ctx.clock.now().getTime() - TREND_WINDOW_MS)
  const { placeId, count, version, lat, lng, changedAt } = parkStates
  const earlier = sql<number>`case when ${changedAt} > ${before} then ${countAt(before)} else ${count} end`
  const rows = await ctx.db
    .select({ placeId, count, version, lat, lng, earlier })
    .from(parkStates)
    .where(and(withinArea(area, parkStates), or(gt(count, 0), gt(changedAt, before))))
    .orderBy(desc(count))
    .limit(MAX_HEAT_PARKS + 1)
  // What a cut leaves out matters only if it has dogs.
  return { items: rows.slice(0, MAX_HEAT_PARKS), complete: !rows[MAX_HEAT_PARKS]?.count }
}
