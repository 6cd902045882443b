import { peopleRoutes } from '@romp/shared'
import { block, listBlocked, unblock } from '../services/people/blocks'
import { follow, listFollowers, unfollow } from '../services/people/follows'
import { getDogProfile, getUserProfile, searchPeople } from '../services/people/profiles'
import { implement } from './endpoint'

export const peopleEndpoints = implement(peopleRoutes, {
  getUser: (ctx, { user, params }) => getUserProfile(ctx, user.id, params.id),
  getDog: (ctx, { user, params }) => getDogProfile(ctx, user.id, params.id),
  searchPeople: (ctx, { user, query }) => searchPeople(ctx, user.id, query.q),
  follow: (ctx, { user, params }) => follow(ctx, user.id, params),
  unfollow: (ctx, { user, params }) => unfollow(ctx, user.id, params),
  listFollowers: (ctx, { user, params, query }) => listFollowers(ctx, user.id, params, query),
  block: (ctx, { user, params }) => block(ctx, user.id, params.userId),
  unblock: (ctx, { user, params }) => unblock(ctx, user.id, params.userId),
  listBlocked: (ctx, { user, query }) => listBlocked(ctx, user.id, query),
})
