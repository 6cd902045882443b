import { eq, sql } from 'drizzle-orm'
import { rosterEntry, type Audience, type Heat, type RosterEntry } from '@romp/shared'
import type { Context } from '../../context'
import { prepared, type Slot } from '../../db/prepared'
import { only } from '../../db/rows'
import { users } from '../../db/schema/accounts'
import { dogs } from '../../db/schema/dogs'
import { parkStates, type CheckInRow } from '../../db/schema/parks'
import { places } from '../../db/schema/places'
import { tell } from '../../realtime/tell'
import { topic } from '../../realtime/topic'
import { personColumns } from '../people/person'

export interface Guarded {
  ownerId: string
  audience: Audience
}

/** One version of a park. Each node decides who among its watchers may see each part. */
export interface ParkChange {
  heat: Heat
  ended: (Guarded & { checkInId: string })[]
  /** A check-in in both lists is still there, with a new audience or new details. */
  started: (Guarded & { entry: RosterEntry })[]
  /** Its owner is no longer visible, so only a fresh roster can take a row off a screen. */
  reread: boolean
}

export const parkChanged = topic<ParkChange>('park')

const dogsWithOwners = prepared((db, slot: Slot<{ dogIds: string[] }>) =>
  db
    .select({ dog: dogs, owner: personColumns })
    .from(dogs)
    .innerJoin(users, eq(users.id, dogs.ownerId))
    .where(sql`${dogs.id} = any(${slot('dogIds')})`),
)

async function entriesOf(ctx: Context, started: CheckInRow[]) {
  if (started.length === 0) return []
  const shown = await dogsWithOwners(ctx, { dogIds: started.map(({ dogId }) => dogId) })
  return started.map((row) => {
    const who = shown.find(({ dog }) => dog.id === row.dogId)
    const entry = rosterEntry.parse({ ...row, ...who, checkInId: row.id, isFriend: false })
    return { ownerId: row.userId, audience: row.audience, entry }
  })
}

const raiseVersion = prepared((db, slot: Slot<{ placeId: string; gained: number; now: Date }>) => {
  const [placeId, gained, changedAt] = [slot('placeId'), slot('gained'), slot('now')]
  const ofPlace = (column: typeof places.lat | typeof places.lng) =>
    sql`(select ${column} from ${places} where ${places.id} = ${placeId})`
  const position = { lat: ofPlace(places.lat), lng: ofPlace(places.lng) }
  const { count, version, lat, lng } = parkStates
  return db
    .insert(parkStates)
    .values({ placeId, ...position, count: gained, version: 1, changedAt })
    .onConflictDoUpdate({
      target: parkStates.placeId,
      set: { count: sql`${count} + ${gained}`, version: sql`${version} + 1`, changedAt },
    })
    .returning({ placeId: parkStates.placeId, count, version, lat, lng })
})

/** Call in the transaction that changed the check-ins. Each park concerned gains one version. */
export async function recordChange(
  ctx: Context,
  change: { ended?: CheckInRow[]; started?: CheckInRow[]; reread?: boolean },
): Promise<void> {
  const { ended = [], started = [], reread = false } = change
  const rows = [...ended, ...started]
  // Every transaction locks parks in the same order, so that none waits on another for ever.
  for (const placeId of [...new Set(rows.map((row) => row.placeId))].sort()) {
    const isHere = (row: CheckInRow) => row.placeId === placeId
    const left = ended.filter(isHere)
    const came = await entriesOf(ctx, started.filter(isHere))
    const gained = came.length - left.length
    parkChanged.publish(ctx, {
      heat: only(await raiseVersion(ctx, { placeId, gained, now: ctx.clock.now() })),
      ended: left.map(({ id, userId, audience }) => ({ checkInId: id, ownerId: userId, audience })),
      started: came,
      reread,
    })
  }
  const owners = [...new Set(rows.map(({ userId }) => userId))]
  if (owners.length > 0) tell(ctx, owners, { type: 'checkins.changed' })
}
