/**
 * The one rule for who may see a person, a post or a check-in. Routes put these conditions in their
 * queries, and events are filtered by running the same conditions.
 */
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { Audience } from '@romp/shared'
import type { Context } from '../../context'
import { prepared, type Slot } from '../../db/prepared'
import { notFound } from '../../errors'
import { topic } from '../../realtime/topic'

/** A user id, or a column that holds one. */
type Who = string | SQLWrapper

// Nesting keeps a column's table name, which Drizzle drops from the top level of a select list.
const ref = (who: Who) => (typeof who === 'string' ? sql`${who}::uuid` : sql`${who}`)

/** The account is neither closed nor suspended. */
export const isListed = (person: Who): SQL<boolean> => sql`exists (
  select from users listed
  where listed.id = ${ref(person)} and listed.closed_at is null and listed.suspended_at is null)`

const hasBlocked = (blocker: Who, blocked: Who) => sql`exists (
  select from blocks b where b.blocker_id = ${ref(blocker)} and b.blocked_id = ${ref(blocked)})`

const followsAnyOf = (follower: Who, owner: Who) => sql`exists (
  select from follows f where f.follower_id = ${ref(follower)} and f.owner_id = ${ref(owner)})`

/** The person is listed, and neither has blocked the other. */
export const canSeePerson = (viewer: Who, person: Who): SQL<boolean> =>
  sql`(${isListed(person)} and not ${hasBlocked(viewer, person)} and not ${hasBlocked(person, viewer)})`

/** Each follows the other or one of their dogs. */
export const areFriends = (a: Who, b: Who): SQL<boolean> =>
  sql`(${followsAnyOf(a, b)} and ${followsAnyOf(b, a)})`

/** The viewer may learn where the owner's dog is, or was. */
export function inAudience(viewer: Who, owner: Who, audience: Audience | SQLWrapper): SQL<boolean> {
  const chosen = sql`${audience}::text`
  return sql`(${ref(viewer)} = ${ref(owner)} or (${canSeePerson(viewer, owner)} and
    (${chosen} = 'everyone' or (${chosen} = 'friends' and ${areFriends(viewer, owner)}))))`
}

export async function requireVisible(ctx: Context, viewerId: string, personId: string) {
  const { rows } = await ctx.db.execute(sql`select 1 where ${canSeePerson(viewerId, personId)}`)
  if (rows.length === 0) throw notFound('person')
}

export interface Sight {
  inAudience: boolean
  isFriend: boolean
}

export const UNSEEN: Sight = { inAudience: false, isFriend: false }

const STRANGER = '00000000-0000-0000-0000-000000000000'

const sightsOfTied = prepared((db, slot: Slot<{ ownerId: string; audience: Audience }>) => {
  const viewer = sql<string>`tied.id`
  const owner = sql`${slot('ownerId')}::uuid`
  const tied = sql`(
    select ${ref(STRANGER)} as id union select ${owner}
    union select owner_id from follows where follower_id = ${owner}
    union select blocked_id from blocks where blocker_id = ${owner}
    union select blocker_id from blocks where blocked_id = ${owner}) tied`
  return db
    .select({
      id: viewer,
      inAudience: inAudience(viewer, owner, slot('audience')),
      isFriend: areFriends(viewer, owner),
    })
    .from(tied)
})

/**
 * What anyone at all sees of one check-in, in one query however many are watching: the rule is run
 * for each person tied to the owner by a follow or a block, and once for a stranger.
 */
export async function sightsOf(ctx: Context, ownerId: string, audience: Audience) {
  const rows = await sightsOfTied(ctx, { ownerId, audience })
  const sights = new Map<string, Sight>(rows.map((row) => [row.id, row]))
  const stranger = sights.get(STRANGER) ?? UNSEEN
  return (viewerId: string): Sight => sights.get(viewerId) ?? stranger
}

/** A friendship or a block between two people began or ended. */
export const tieChanged = topic<{ userIds: [string, string] }>('tie')
