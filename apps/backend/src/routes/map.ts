import { mapRoutes } from '@romp/shared'
import { pinsIn } from '../services/map/pins'
import { implement } from './endpoint'

export const mapEndpoints = implement(mapRoutes, {
  getPins: (ctx, { query }) => pinsIn(ctx, query),
})
