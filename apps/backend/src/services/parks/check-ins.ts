import { randomUUID } from 'node:crypto'
import { and, eq, getTableColumns, gt, inArray, isNull, sql, type SQL } from 'drizzle-orm'
import type { z } from 'zod'
import { CHECK_IN_LIMIT, CHECK_IN_MS, LATE_CHECK_IN_MS, type checkInInput } from '@romp/shared'
import { transact, type Context } from '../../context'
import { checkIns, type CheckInRow } from '../../db/schema/parks'
import { places } from '../../db/schema/places'
import { notFound, Refusal } from '../../errors'
import { lockAccount } from '../accounts/account'
import { dogsOf } from '../dogs/dogs'
import { spend } from '../limits/limits'
import { alertFriendsOfArrival } from './alerts'
import { settleAudience, setVisitAudience } from './audience'
import { recordChange } from './changes'
import { endOpen } from './ending'
import { parkColumns, requirePark } from './park'

type CheckInInput = z.output<typeof checkInInput>
type Arrival = Pick<CheckInRow, 'userId' | 'placeId' | 'clientId' | 'audience'>

const ownCheckIns = (ctx: Context, userId: string, which: SQL | undefined) =>
  ctx.db
    .select({ ...getTableColumns(checkIns), place: parkColumns })
    .from(checkIns)
    .innerJoin(places, eq(places.id, checkIns.placeId))
    .where(and(eq(checkIns.userId, userId), which))
    .orderBy(checkIns.dogId)

export const activeCheckInsOf = (ctx: Context, userId: string) =>
  ownCheckIns(ctx, userId, and(isNull(checkIns.endedAt), gt(checkIns.endsAt, ctx.clock.now())))

async function requireOwnDogs(ctx: Context, userId: string, dogIds: string[]) {
  const owned = await dogsOf(ctx, userId)
  const chosen = owned.filter(({ id }) => dogIds.includes(id))
  if (chosen.length < new Set(dogIds).size) throw notFound('dog')
  return chosen
}

function refuseIfLate(ctx: Context, madeAt: Date | undefined): void {
  if (!madeAt || ctx.clock.now().getTime() - madeAt.getTime() <= LATE_CHECK_IN_MS) return
  throw new Refusal('conflict', 'This check-in waited too long to be true now', {
    reason: 'too_late',
  })
}

/** Ends each dog's open check-in and starts the next. At the same park, that renews the visit. */
async function moveDogs(ctx: Context, dogIds: string[], arrival: Arrival) {
  const startedAt = ctx.clock.now()
  const endsAt = new Date(startedAt.getTime() + CHECK_IN_MS)
  const isRenewal = sql`${eq(checkIns.placeId, arrival.placeId)} and ${gt(checkIns.endsAt, startedAt)}`
  const ended = await endOpen(ctx, inArray(checkIns.dogId, dogIds), isRenewal)
  const renewed = ended.filter((row) => row.renewed)
  const rows = dogIds.toSorted().map((dogId) => {
    const id = randomUUID()
    const { visitId = id, arrivedAt = startedAt } = renewed.find((row) => row.dogId === dogId) ?? {}
    return { ...arrival, id, dogId, visitId, arrivedAt, startedAt, endsAt }
  })
  const started = await ctx.db.insert(checkIns).values(rows).returning()
  const reshared = renewed.filter(({ audience }) => audience !== arrival.audience)
  await setVisitAudience(
    ctx,
    reshared.map(({ visitId }) => visitId),
    arrival.audience,
  )
  await recordChange(ctx, { ended, started })
  return started
}

export function checkIn(ctx: Context, userId: string, input: CheckInInput) {
  const { clientId, placeId } = input
  return transact(ctx, async (ctx) => {
    await lockAccount(ctx, userId)
    const repeated = await ownCheckIns(ctx, userId, eq(checkIns.clientId, clientId))
    if (repeated.length > 0) return repeated
    refuseIfLate(ctx, input.madeAt)
    await spend(ctx, `check-in:${userId}`, CHECK_IN_LIMIT)
    const park = await requirePark(ctx, placeId)
    const dogs = await requireOwnDogs(ctx, userId, input.dogIds)
    const audience = await settleAudience(ctx, userId, input.audience)
    const dogIds = dogs.map(({ id }) => id)
    const started = await moveDogs(ctx, dogIds, { userId, placeId, clientId, audience })
    await alertFriendsOfArrival(ctx, park, dogs, started)
    return started.map((row) => ({ ...row, place: park }))
  })
}
