import {
  and,
  eq,
  getTableColumns,
  ilike,
  isNotNull,
  ne,
  sql,
  type Column,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm'
import type { Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { dogs } from '../../db/schema/dogs'
import { found } from '../../errors'
import { dogsOf } from '../dogs/dogs'
import { areFriends, canSeePerson } from '../visibility/visibility'
import { followColumns } from './follows'
import { personColumns } from './person'

const SEARCH_RESULTS = 20
const MATCHES_RANKED = 100

const verifiedKindOf = (userId: SQLWrapper) => sql<'sitter' | 'trainer' | null>`(
  select p.kind from provider_profiles p where p.user_id = ${sql`${userId}`} and p.verified)`

export async function getUserProfile(ctx: Context, viewerId: string, userId: string) {
  const rows = await ctx.db
    .select({
      ...personColumns,
      ...followColumns(viewerId, users.id),
      isFriend: areFriends(viewerId, users.id),
      isSample: users.isSample,
      founderNo: users.founderNo,
      charter: users.charter,
      providerKind: verifiedKindOf(users.id),
    })
    .from(users)
    .where(and(eq(users.id, userId), canSeePerson(viewerId, users.id)))
  return { ...found(rows, 'person'), dogs: await dogsOf(ctx, userId) }
}

export async function getDogProfile(ctx: Context, viewerId: string, dogId: string) {
  const rows = await ctx.db
    .select({ ...getTableColumns(dogs), ...followColumns(viewerId, dogs.id), owner: personColumns })
    .from(dogs)
    .innerJoin(users, eq(users.id, dogs.ownerId))
    .where(and(eq(dogs.id, dogId), canSeePerson(viewerId, users.id)))
  return found(rows, 'dog')
}

const literally = (text: string) => text.replace(/[\\%_]/g, '\\$&')

/** A LIKE pattern that matches `text` anywhere, with its own wildcards taken literally. */
export const containing = (text: string) => `%${literally(text)}%`

/** Ranking every Beagle would cost more as the country grows, so only the first matches are ranked. */
function amongFirstMatches(table: typeof users | typeof dogs, ...conditions: SQL[]) {
  const firsts = conditions.map(
    (condition) => sql`array(select id from ${table} where ${condition} limit ${MATCHES_RANKED})`,
  )
  return sql`${table.id} = any(${sql.join(firsts, sql` || `)})`
}

export async function searchPeople(ctx: Context, viewerId: string, query: string) {
  const pattern = containing(query)
  const named = (name: Column) => [ilike(name, literally(query)), ilike(name, pattern)]
  const findable = and(
    ne(users.id, viewerId),
    isNotNull(users.homeLat),
    canSeePerson(viewerId, users.id),
  )
  const people = await ctx.db
    .select(personColumns)
    .from(users)
    .where(and(amongFirstMatches(users, ...named(users.displayName)), findable))
    .orderBy(sql`length(${users.displayName})`, users.displayName)
    .limit(SEARCH_RESULTS)
  const matchingDogs = await ctx.db
    .select({ ...getTableColumns(dogs), owner: personColumns })
    .from(dogs)
    .innerJoin(users, eq(users.id, dogs.ownerId))
    .where(and(amongFirstMatches(dogs, ...named(dogs.name), ilike(dogs.breed, pattern)), findable))
    .orderBy(sql`${dogs.name} not ilike ${pattern}`, sql`length(${dogs.name})`, dogs.name)
    .limit(SEARCH_RESULTS)
  return { people, dogs: matchingDogs }
}
