import { TZDate } from '@date-fns/tz'
import { format, startOfDay, subDays } from 'date-fns'
import { and, desc, eq, gte, isNotNull, sql, type SQLWrapper } from 'drizzle-orm'
import { z } from 'zod'
import { id, type Audience } from '@romp/shared'
import type { Context } from '../../context'
import { pageOf, readCursor, type PageRequest } from '../../db/pages'
import { users } from '../../db/schema/accounts'
import { dogs } from '../../db/schema/dogs'
import { checkIns } from '../../db/schema/parks'
import { personColumns } from '../people/person'
import { areFriends, inAudience } from '../visibility/visibility'
import { endDueCheckIns } from './ending'
import { requirePark } from './park'

const DAYS_SHOWN = 14

/** The audience of the visit that a check-in belongs to. Null when the check-in is gone. */
export const visitAudience = (checkInId: SQLWrapper) =>
  sql<Audience | null>`(select c.audience from check_ins c where c.id = ${sql`${checkInId}`})`

/** The dog of this check-in is still at the park, on it or on a renewal of it. */
export const visitIsOn = (checkInId: SQLWrapper, now: Date) => sql<boolean>`exists (
  select from check_ins c join check_ins latest on latest.visit_id = c.visit_id
  where c.id = ${sql`${checkInId}`} and latest.ended_at is null and latest.ends_at > ${now})`

/** A cursor holds a day and a dog, and so does the order: neither gives away a time. */
const dayAndDog = z.tuple([z.iso.date(), id])

/** The date at the park on which a visit began, within the days that are shown. */
function visitDay(now: Date, timeZone: string) {
  const today = startOfDay(new TZDate(now, timeZone))
  const first = subDays(today, DAYS_SHOWN - 1)
  const starts = Array.from({ length: DAYS_SHOWN }, (_, back) => subDays(today, back)).reverse()
  // The days are cut here, since the database's list of time zones may be older than ours.
  const bounds = sql.param(starts.map((start) => new Date(start.getTime())))
  const names = sql.param(starts.map((start) => format(start, 'yyyy-MM-dd')))
  return {
    since: new Date(first.getTime()),
    day: sql<string>`(${names}::text[])[width_bucket(${checkIns.arrivedAt}, ${bounds}::timestamptz[])]`,
  }
}

export async function listPastVisits(
  ctx: Context,
  viewerId: string,
  placeId: string,
  page: PageRequest,
) {
  const { timeZone } = await requirePark(ctx, placeId)
  await endDueCheckIns(ctx)
  const { since, day } = visitDay(ctx.clock.now(), timeZone)
  const { userId, dogId, audience, arrivedAt, endedAt } = checkIns
  const ended = ctx.db
    .select({ day: day.as('day'), userId, dogId, audience, arrivedAt, endedAt })
    .from(checkIns)
    .where(
      and(
        eq(checkIns.placeId, placeId),
        gte(checkIns.startedAt, since),
        gte(arrivedAt, since),
        isNotNull(endedAt),
        eq(checkIns.renewed, false),
      ),
    )
    .as('ended')
  const [lastDay, lastDog] = page.cursor ? readCursor(page.cursor, dayAndDog) : []
  const latest = ctx.db
    .selectDistinctOn([ended.day, ended.dogId])
    .from(ended)
    .where(
      and(
        lastDay ? sql`(${ended.day}, ${ended.dogId}) < (${lastDay}, ${lastDog})` : undefined,
        inAudience(viewerId, ended.userId, ended.audience),
      ),
    )
    .orderBy(desc(ended.day), desc(ended.dogId), desc(ended.arrivedAt))
    .limit(page.limit + 1)
    .as('latest')
  const rows = await ctx.db
    .select({
      dog: dogs,
      owner: personColumns,
      day: latest.day,
      times: { arrivedAt: latest.arrivedAt, leftAt: latest.endedAt },
      isFriend: areFriends(viewerId, latest.userId),
    })
    .from(latest)
    .innerJoin(dogs, eq(dogs.id, latest.dogId))
    .innerJoin(users, eq(users.id, latest.userId))
    .orderBy(desc(latest.day), desc(latest.dogId))
  const visits = rows.map(({ times, isFriend, ...visit }) => ({
    ...visit,
    ...(isFriend || visit.owner.id === viewerId ? times : { arrivedAt: null, leftAt: null }),
  }))
  return pageOf(visits, page, (visit) => [visit.day, visit.dog.id])
}
