import { and, eq, gt, isNotNull, isNull, lte, or, sql } from 'drizzle-orm'
import { DAY, MAX_HEAT_PARKS, type Area } from '@romp/shared'
import type { Context } from '../../context'
import { withinArea } from '../../db/geo'
import { checkIns, parkStates, usualWeeks } from '../../db/schema/parks'
import { requirePark, type Park } from './park'
import { HISTORY_MS, usualWeekOf } from './usual-week'

const PARKS_A_SWEEP = 500

const isOld = (now: Date) => lte(usualWeeks.computedAt, new Date(now.getTime() - DAY))

async function workOut(ctx: Context, park: Park) {
  const now = ctx.clock.now()
  const { userId, startedAt, endedAt, endsAt } = checkIns
  const history = await ctx.db
    .select({ userId, startedAt, endedAt: sql`coalesce(${endedAt}, ${endsAt})`.mapWith(endsAt) })
    .from(checkIns)
    .where(
      and(
        eq(checkIns.placeId, park.id),
        gt(startedAt, new Date(now.getTime() - HISTORY_MS - DAY)),
        isNotNull(endedAt),
      ),
    )
  const week = { days: usualWeekOf(history, park.timeZone, now), computedAt: now }
  await ctx.db
    .insert(usualWeeks)
    .values({ placeId: park.id, ...week })
    .onConflictDoUpdate({ target: usualWeeks.placeId, set: week })
  return week
}

export async function getUsualWeek(ctx: Context, placeId: string) {
  const park = await requirePark(ctx, placeId)
  const [fresh] = await ctx.db
    .select()
    .from(usualWeeks)
    .where(and(eq(usualWeeks.placeId, placeId), sql`not ${isOld(ctx.clock.now())}`))
  return { timeZone: park.timeZone, days: (fresh ?? (await workOut(ctx, park))).days }
}

/** Keeps the map's figures from ageing. A park with no chart and no new visit is left alone. */
export async function refreshUsualWeeks(ctx: Context, now: Date): Promise<void> {
  const mayDiffer = or(isNotNull(usualWeeks.days), gt(parkStates.changedAt, usualWeeks.computedAt))
  const due = await ctx.db
    .select({ placeId: parkStates.placeId })
    .from(parkStates)
    .leftJoin(usualWeeks, eq(usualWeeks.placeId, parkStates.placeId))
    .where(or(isNull(usualWeeks.placeId), and(isOld(now), mayDiffer)))
    .limit(PARKS_A_SWEEP)
  for (const { placeId } of due) await workOut(ctx, await requirePark(ctx, placeId))
}

export function readUsualHeat(ctx: Context, area: Area, weekday: number) {
  const { placeId, lat, lng } = parkStates
  return ctx.db
    .select({ placeId, lat, lng, hours: sql<number[]>`${usualWeeks.days} -> ${weekday}::int` })
    .from(parkStates)
    .innerJoin(usualWeeks, eq(usualWeeks.placeId, placeId))
    .where(and(withinArea(area, parkStates), isNotNull(usualWeeks.days)))
    .limit(MAX_HEAT_PARKS)
}
