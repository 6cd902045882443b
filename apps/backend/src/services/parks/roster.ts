import { and, eq, isNull } from 'drizzle-orm'
import { ROSTER_READ_LIMIT } from '@romp/shared'
import type { Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { dogs } from '../../db/schema/dogs'
import { checkIns, parkStates } from '../../db/schema/parks'
import { places } from '../../db/schema/places'
import { found } from '../../errors'
import { spend } from '../limits/limits'
import { personColumns } from '../people/person'
import { areFriends, inAudience } from '../visibility/visibility'
import { endDueCheckIns } from './ending'
import { isPark } from './park'

const MAX_ROSTER_ROWS = 1000

export const spendRosterRead = (ctx: Context, viewerId: string) =>
  spend(ctx, `roster:${viewerId}`, ROSTER_READ_LIMIT)

/** One statement, so that the count, the version and the dogs are of the same moment. */
export async function readRoster(ctx: Context, viewerId: string, placeId: string) {
  await endDueCheckIns(ctx)
  const rows = await ctx.db
    .select({
      count: parkStates.count,
      version: parkStates.version,
      checkIn: checkIns,
      dog: dogs,
      owner: personColumns,
      isFriend: areFriends(viewerId, checkIns.userId),
    })
    .from(places)
    .leftJoin(parkStates, eq(parkStates.placeId, places.id))
    .leftJoin(
      checkIns,
      and(
        eq(checkIns.placeId, places.id),
        isNull(checkIns.endedAt),
        inAudience(viewerId, checkIns.userId, checkIns.audience),
      ),
    )
    .leftJoin(dogs, eq(dogs.id, checkIns.dogId))
    .leftJoin(users, eq(users.id, checkIns.userId))
    .where(isPark(placeId))
    .orderBy(checkIns.arrivedAt, checkIns.dogId)
    .limit(MAX_ROSTER_ROWS)
  const { count, version } = found(rows, 'park')
  const items = rows.flatMap(({ checkIn, dog, owner, isFriend }) =>
    checkIn && dog && owner ? [{ ...checkIn, checkInId: checkIn.id, dog, owner, isFriend }] : [],
  )
  return { count: count ?? 0, version: version ?? 0, items }
}
