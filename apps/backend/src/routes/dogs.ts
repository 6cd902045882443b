import { dogRoutes } from '@romp/shared'
import { addDog, deleteDog, dogsOf, updateDog } from '../services/dogs/dogs'
import { implement } from './endpoint'

export const dogEndpoints = implement(dogRoutes, {
  listMyDogs: async (ctx, { user }) => ({ items: await dogsOf(ctx, user.id) }),
  addDog: (ctx, { user, body }) => addDog(ctx, user.id, body),
  updateDog: (ctx, { user, params, body }) => updateDog(ctx, user.id, params.id, body),
  deleteDog: (ctx, { user, params }) => deleteDog(ctx, user.id, params.id),
})
