import {
  and,
  eq,
  getTableColumns,
  ilike,
  isNotNull,
  ne,
  or,
  sql,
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

/** A LIKE pattern that matches `text` anywhere, with its own wildcards taken literally. */
export const containing = (text: string) => `%${text.replace(/[\\%_]/g, '\\$&')}%`

export async function searchPeople(ctx: Context, viewerId: string, query: string) {
  const pattern = containing(query)
  const findable = and(
    ne(users.id, viewerId),
    isNotNull(users.homeLat),
    canSeePerson(viewerId, users.id),
  )
  const people = await ctx.db
    .select(personColumns)
    .from(users)
    .where(and(ilike(users.displayName, pattern), findable))
    .orderBy(sql`length(${users.displayName})`, users.displayName)
    .limit(SEARCH_RESULTS)
  const matchingDogs = await ctx.db
    .select({ ...getTableColumns(dogs), owner: personColumns })
    .from(dogs)
    .innerJoin(users, eq(users.id, dogs.ownerId))
    .where(and(or(ilike(dogs.name, pattern), ilike(dogs.breed, pattern)), findable))
    .orderBy(sql`${dogs.name} not ilike ${pattern}`, sql`length(${dogs.name})`, dogs.name)
    .limit(SEARCH_RESULTS)
  return { people, dogs: matchingDogs }
}
