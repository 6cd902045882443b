import { serverRoutes } from '@romp/shared'
import { describeDemo, signInAsSample } from '../services/accounts/samples'
import { implement } from './endpoint'

export const serverEndpoints = implement(serverRoutes, {
  getServerInfo: async (ctx) => ({
    serverTime: ctx.clock.now(),
    payments: ctx.settings.PAYMENTS ?? null,
    demo: await describeDemo(ctx),
  }),
  signInAsSample: (ctx, { params }) => signInAsSample(ctx, params.id),
})
