import { randomUUID } from 'node:crypto'
import { and, eq, getTableColumns, gt, isNull, sql, type SQL } from 'drizzle-orm'
import type { z } from 'zod'
import { CHECK_IN_LIMIT, CHECK_IN_MS, LATE_CHECK_IN_MS, type checkInInput } from '@romp/shared'
import { transact, type Context } from '../../context'
import type { Db } from '../../db/open'
import { prepared, type Slot } from '../../db/prepared'
import { dogs } from '../../db/schema/dogs'
import { checkIns, type CheckInRow } from '../../db/schema/parks'
import { places } from '../../db/schema/places'
import { notFound, Refusal } from '../../errors'
import { lockAccount } from '../accounts/account'
import { spend } from '../limits/limits'
import { alertFriendsOfArrival } from './alerts'
import { audienceOf, setVisitAudience } from './audience'
import { recordChange } from './changes'
import { endBeforeArrival } from './ending'
import { parkColumns, requirePark } from './park'

type CheckInInput = z.output<typeof checkInInput>
type Arrival = Pick<CheckInRow, 'userId' | 'placeId' | 'clientId' | 'audience'>

const ownCheckIns = (db: Db, userId: string | SQL, which: SQL | undefined) =>
  db
    .select({ ...getTableColumns(checkIns), place: parkColumns })
    .from(checkIns)
    .innerJoin(places, eq(places.id, checkIns.placeId))
    .where(and(eq(checkIns.userId, userId), which))
    .orderBy(checkIns.dogId)

export const activeCheckInsOf = (ctx: Context, userId: string) =>
  ownCheckIns(ctx.db, userId, and(isNull(checkIns.endedAt), gt(checkIns.endsAt, ctx.clock.now())))

const checkInsMadeBy = prepared((db, slot: Slot<{ userId: string; clientId: string }>) =>
  ownCheckIns(db, slot('userId'), eq(checkIns.clientId, slot('clientId'))),
)

const ownDogsAmong = prepared((db, slot: Slot<{ userId: string; dogIds: string[] }>) =>
  db
    .select({ id: dogs.id, name: dogs.name })
    .from(dogs)
    .where(and(eq(dogs.ownerId, slot('userId')), sql`${dogs.id} = any(${slot('dogIds')})`))
    .orderBy(dogs.createdAt, dogs.name),
)

const insertCheckIn = prepared((db, slot: Slot<Omit<CheckInRow, 'endedAt' | 'renewed'>>) =>
  db
    .insert(checkIns)
    .values({
      id: slot('id'),
      userId: slot('userId'),
      dogId: slot('dogId'),
      placeId: slot('placeId'),
      clientId: slot('clientId'),
      audience: slot('audience'),
      visitId: slot('visitId'),
      arrivedAt: slot('arrivedAt'),
      startedAt: slot('startedAt'),
      endsAt: slot('endsAt'),
    })
    .returning(),
)

async function requireOwnDogs(ctx: Context, userId: string, dogIds: string[]) {
  const chosen = await ownDogsAmong(ctx, { userId, dogIds })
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
  const ended = await endBeforeArrival(ctx, { dogIds, placeId: arrival.placeId, now: startedAt })
  const renewed = ended.filter((row) => row.renewed)
  const started: CheckInRow[] = []
  for (const dogId of dogIds.toSorted()) {
    const id = randomUUID()
    const { visitId = id, arrivedAt = startedAt } = renewed.find((row) => row.dogId === dogId) ?? {}
    const row = { ...arrival, id, dogId, visitId, arrivedAt, startedAt, endsAt }
    started.push(...(await insertCheckIn(ctx, row)))
  }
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
    const account = await lockAccount(ctx, userId)
    const repeated = await checkInsMadeBy(ctx, { userId, clientId })
    if (repeated.length > 0) return repeated
    refuseIfLate(ctx, input.madeAt)
    await spend(ctx, `check-in:${userId}`, CHECK_IN_LIMIT)
    const park = await requirePark(ctx, placeId)
    const chosen = await requireOwnDogs(ctx, userId, input.dogIds)
    const audience = await audienceOf(ctx, account, input.audience)
    const dogIds = chosen.map(({ id }) => id)
    const started = await moveDogs(ctx, dogIds, { userId, placeId, clientId, audience })
    await alertFriendsOfArrival(ctx, park, chosen, started)
    return started.map((row) => ({ ...row, place: park }))
  })
}
