import { TZDate } from '@date-fns/tz'
import { format } from 'date-fns'
import { and, eq, gt, gte, notExists, or } from 'drizzle-orm'
import { MINUTE, MODERATE_FROM } from '@romp/shared'
import { transact, type Context } from '../../context'
import { prepared, type Slot } from '../../db/prepared'
import type { DogRow } from '../../db/schema/dogs'
import { parkStates, savedParks, type CheckInRow } from '../../db/schema/parks'
import { notify, withdraw } from '../notifications/notifications'
import { areFriends, inAudience } from '../visibility/visibility'
import { requirePark, type Park } from './park'

/** A park must stay quiet this long, so that a lull between two arrivals sends nobody out. */
const QUIET_FOR_MS = 2 * MINUTE

const names = new Intl.ListFormat('en')

/** One alert for a friend, a park and a day there, however often they come and go. */
const arrivalKey = (park: Park, { userId, arrivedAt }: CheckInRow) =>
  `arrival:${userId}:${park.id}:${format(new TZDate(arrivedAt, park.timeZone), 'yyyy-MM-dd')}`

const friendsWaitingFor = prepared((db, slot: Slot<CheckInRow>) =>
  db
    .select({ userId: savedParks.userId })
    .from(savedParks)
    .where(
      and(
        eq(savedParks.placeId, slot('placeId')),
        eq(savedParks.alertOnFriend, true),
        areFriends(savedParks.userId, slot('userId')),
        inAudience(savedParks.userId, slot('userId'), slot('audience')),
      ),
    ),
)

export async function alertFriendsOfArrival(
  ctx: Context,
  park: Park,
  dogs: Pick<DogRow, 'name'>[],
  started: CheckInRow[],
): Promise<void> {
  const arrival = started.find(({ id, visitId }) => id === visitId)
  if (!arrival) return
  const waiting = await friendsWaitingFor(ctx, arrival)
  if (waiting.length === 0) return
  await notify(
    ctx,
    waiting.map(({ userId }) => userId),
    {
      kind: 'friend_arrived',
      title: `${names.format(dogs.map(({ name }) => name))} arrived`,
      body: `At ${park.name}`,
      target: { placeId: park.id },
      actorId: arrival.userId,
      onceKey: arrivalKey(park, arrival),
    },
  )
}

export async function withdrawArrivalAlerts(ctx: Context, rows: CheckInRow[]): Promise<void> {
  for (const row of rows.filter(({ id, visitId }) => id === visitId)) {
    await withdraw(ctx, arrivalKey(await requirePark(ctx, row.placeId), row))
  }
}

/** The alert turns itself off as it goes out, so it can neither repeat nor flap. */
export function alertOfQuietParks(ctx: Context, now: Date): Promise<void> {
  return transact(ctx, async (ctx) => {
    const unsettled = or(
      gte(parkStates.count, MODERATE_FROM),
      gt(parkStates.changedAt, new Date(now.getTime() - QUIET_FOR_MS)),
    )
    const stillLively = ctx.db
      .select()
      .from(parkStates)
      .where(and(eq(parkStates.placeId, savedParks.placeId), unsettled))
    const due = await ctx.db
      .update(savedParks)
      .set({ alertWhenQuiet: false })
      .where(and(eq(savedParks.alertWhenQuiet, true), notExists(stillLively)))
      .returning()
    for (const { userId, placeId } of due) {
      const { name } = await requirePark(ctx, placeId)
      await notify(ctx, [userId], {
        kind: 'park_quiet',
        title: `${name} is quiet now`,
        body: 'At most one dog is checked in.',
        target: { placeId },
      })
    }
  })
}
