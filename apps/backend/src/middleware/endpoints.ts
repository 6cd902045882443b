import { Router, type RequestHandler } from 'express'
import { ipKeyGenerator } from 'express-rate-limit'
import type { Context } from '../context'
import { parsed } from '../errors'
import type { Endpoint } from '../routes/endpoint'
import { spend } from '../services/limits/limits'
import { authenticate } from './authenticate'

const VERB = { GET: 'get', POST: 'post', PUT: 'put', PATCH: 'patch', DELETE: 'delete' } as const

function serve(ctx: Context, { name, route, handle }: Endpoint): RequestHandler {
  return async (request, response) => {
    const caller = await authenticate(ctx, request, route.access)
    const input = {
      params: route.params && parsed(route.params, request.params),
      query: route.query && parsed(route.query, request.query),
      body: route.body && parsed(route.body, request.body ?? {}),
    }
    if (route.limit) {
      await spend(
        ctx,
        `${name}:${caller?.user.id ?? ipKeyGenerator(request.ip ?? '')}`,
        route.limit,
      )
    }
    const result = await handle(ctx, { ...input, ...caller, request })
    response.set('Cache-Control', 'no-store')
    if (route.answer) response.json(route.answer.parse(result))
    else response.status(204).end()
  }
}

const paramCount = ({ route }: Endpoint) => route.path.split(':').length

/** Applies the contract to each route: access, input, rate limit, and the answer's shape. */
export function endpointRouter(ctx: Context, endpoints: Endpoint[]): Router {
  const router = Router()
  // Fixed paths first, so that `/things/:id` does not swallow `/things/mine`.
  for (const endpoint of endpoints.toSorted((a, b) => paramCount(a) - paramCount(b))) {
    router[VERB[endpoint.route.method]](endpoint.route.path, serve(ctx, endpoint))
  }
  return router
}
