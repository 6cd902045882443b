import { z } from 'zod'
import { byId, id, listOf, pageQuery, requiredText } from '../contract/fields'
import type { RouteTable } from '../contract/route'
import { dog } from '../dogs'
import { HOUR } from '../time'

/** A person as anyone sees them in a list. */
export const person = z.object({ id, displayName: z.string(), avatarUrl: z.string().nullable() })

const followState = { followerCount: z.int(), isFollowed: z.boolean() }

export const userProfile = person.extend({
  ...followState,
  /** Each of you follows the other or one of their dogs. */
  isFriend: z.boolean(),
  isSample: z.boolean(),
  founderNo: z.int().nullable(),
  charter: z.boolean(),
  /** Set for a verified provider. */
  providerKind: z.enum(['sitter', 'trainer']).nullable(),
  dogs: z.array(dog),
})

export const dogProfile = dog.extend({ ...followState, owner: person })

export const followTarget = z.object({ targetType: z.enum(['user', 'dog']), targetId: id })

export type Person = z.output<typeof person>
export type UserProfile = z.output<typeof userProfile>
export type DogProfile = z.output<typeof dogProfile>
export type FollowTarget = z.output<typeof followTarget>

const byUserId = z.object({ userId: id })

export const peopleRoutes = {
  getUser: {
    method: 'GET',
    path: '/users/:id',
    summary: "A person's public profile.",
    access: 'user',
    params: byId,
    answer: userProfile,
  },
  getDog: {
    method: 'GET',
    path: '/dogs/:id',
    summary: "A dog's public profile.",
    access: 'user',
    params: byId,
    answer: dogProfile,
  },
  searchPeople: {
    method: 'GET',
    path: '/search',
    summary: 'Finds people by name, and dogs by name or breed.',
    access: 'user',
    query: z.object({ q: requiredText(100, 'Type a name') }),
    answer: z.object({ people: z.array(person), dogs: z.array(dog.extend({ owner: person })) }),
  },
  follow: {
    method: 'PUT',
    path: '/follows/:targetType/:targetId',
    summary: 'Follows a person or a dog.',
    access: 'user',
    limit: { count: 1000, windowMs: HOUR },
    params: followTarget,
  },
  unfollow: {
    method: 'DELETE',
    path: '/follows/:targetType/:targetId',
    summary: 'Stops following.',
    access: 'user',
    params: followTarget,
  },
  listFollowers: {
    method: 'GET',
    path: '/followers/:targetType/:targetId',
    summary: 'Who follows a person or a dog, newest first.',
    access: 'user',
    params: followTarget,
    query: z.object(pageQuery(30)),
    answer: listOf(person),
  },
  block: {
    method: 'PUT',
    path: '/blocks/:userId',
    summary: 'Blocks a person. It is silent, works both ways, and removes follows between you.',
    access: 'user',
    limit: { count: 300, windowMs: HOUR },
    params: byUserId,
  },
  unblock: {
    method: 'DELETE',
    path: '/blocks/:userId',
    summary: 'Lifts your block.',
    access: 'user',
    params: byUserId,
  },
  listBlocked: {
    method: 'GET',
    path: '/blocks',
    summary: 'The people you have blocked, newest first.',
    access: 'user',
    query: z.object(pageQuery(50)),
    answer: listOf(person),
  },
} as const satisfies RouteTable

export const peopleEvents = [
  z
    .object({ type: z.literal('refresh') })
    .describe('What you may see has changed, so read open screens again. It names nobody.'),
] as const
