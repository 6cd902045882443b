import { parkRoutes } from '@romp/shared'
import { changeAudience } from '../services/parks/audience'
import { activeCheckInsOf, checkIn } from '../services/parks/check-ins'
import { leave } from '../services/parks/ending'
import { readHeat } from '../services/parks/heat'
import { readRoster, spendRosterRead } from '../services/parks/roster'
import { savedParksOf, savePark } from '../services/parks/saved'
import { getUsualWeek, readUsualHeat } from '../services/parks/usual'
import { listPastVisits } from '../services/parks/visits'
import { implement } from './endpoint'

export const parkEndpoints = implement(parkRoutes, {
  getHeat: (ctx, { query }) => readHeat(ctx, query),
  getUsualHeat: async (ctx, { query }) => ({
    items: await readUsualHeat(ctx, query, query.weekday),
  }),
  getRoster: async (ctx, { user, params }) => {
    await spendRosterRead(ctx, user.id)
    return readRoster(ctx, user.id, params.id)
  },
  listPastVisits: (ctx, { user, params, query }) => listPastVisits(ctx, user.id, params.id, query),
  getUsualWeek: (ctx, { params }) => getUsualWeek(ctx, params.id),
  checkIn: async (ctx, { user, body }) => ({ items: await checkIn(ctx, user.id, body) }),
  listMyCheckIns: async (ctx, { user }) => ({ items: await activeCheckInsOf(ctx, user.id) }),
  changeAudience: (ctx, { user, params, body }) =>
    changeAudience(ctx, user.id, params.id, body.audience),
  leave: (ctx, { user, params }) => leave(ctx, user.id, params.id),
  listSavedParks: async (ctx, { user }) => ({ items: await savedParksOf(ctx, user.id) }),
  savePark: (ctx, { user, params, body }) => savePark(ctx, user.id, params.id, body),
})
