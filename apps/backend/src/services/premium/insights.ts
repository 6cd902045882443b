import { TZDate } from '@date-fns/tz'
import timeZoneAt from '@photostructure/tz-lookup'
import { format, startOfISOWeek, subWeeks } from 'date-fns'
import { and, count, desc, eq, gte, sql } from 'drizzle-orm'
import { INSIGHT_WEEKS, type Insights } from '@romp/shared'
import type { Context } from '../../context'
import type { User } from '../../db/schema/accounts'
import { checkIns } from '../../db/schema/parks'
import { places } from '../../db/schema/places'
import { Refusal } from '../../errors'
import { isPremium } from '../accounts/account'
import { requireOwnDog } from '../dogs/dogs'

const TOP_PARKS = 5

/** The length of a visit so far, read from its last check-in. */
export const visitMinutes = (now: Date) => sql<number>`(extract(epoch from
  coalesce(${checkIns.endedAt}, least(${checkIns.endsAt}, ${now}::timestamptz)) - ${checkIns.arrivedAt}) / 60)`

function weekStarts({ homeLat, homeLng }: User, now: Date) {
  const zone = homeLat === null || homeLng === null ? 'UTC' : timeZoneAt(homeLat, homeLng)
  const thisWeek = startOfISOWeek(new TZDate(now, zone))
  const back = (weeks: number) => subWeeks(thisWeek, weeks)
  return {
    since: new Date(back(INSIGHT_WEEKS - 1).getTime()),
    starts: Array.from({ length: INSIGHT_WEEKS }, (_, weeks) => back(weeks)).reverse(),
  }
}

export async function getInsights(ctx: Context, user: User, dogId: string): Promise<Insights> {
  const now = ctx.clock.now()
  if (!isPremium(user, now)) {
    throw new Refusal('forbidden', 'Insights come with Premium', { reason: 'premium_only' })
  }
  await requireOwnDog(ctx, user.id, dogId)
  const { since, starts } = weekStarts(user, now)
  const visited = and(
    eq(checkIns.dogId, dogId),
    eq(checkIns.renewed, false),
    gte(checkIns.startedAt, since),
    gte(checkIns.arrivedAt, since),
  )
  const totals = { visits: count(), minutes: sql<number>`round(sum(${visitMinutes(now)}))::int` }
  const bounds = sql.param(starts.map((start) => new Date(start.getTime())))
  const week = sql<number>`width_bucket(${checkIns.arrivedAt}, ${bounds}::timestamptz[]) - 1`.as(
    'week',
  )
  const weeks = await ctx.db
    .select({ week, ...totals })
    .from(checkIns)
    .where(visited)
    .groupBy(week)
  const parks = await ctx.db
    .select({ id: places.id, name: places.name, ...totals })
    .from(checkIns)
    .innerJoin(places, eq(places.id, checkIns.placeId))
    .where(visited)
    .groupBy(places.id)
    .orderBy(desc(totals.visits), desc(totals.minutes), places.name)
    .limit(TOP_PARKS)
  return {
    weeks: starts.map((start, index) => {
      const { visits = 0, minutes = 0 } = weeks.find((row) => row.week === index) ?? {}
      return { start: format(start, 'yyyy-MM-dd'), visits, minutes }
    }),
    parks,
  }
}
