import cors from 'cors'
import { sql } from 'drizzle-orm'
import express from 'express'
import { rateLimit } from 'express-rate-limit'
import helmet from 'helmet'
import { MINUTE } from '@romp/shared'
import type { Context } from './context'
import { Refusal } from './errors'
import { endpointRouter } from './middleware/endpoints'
import { answerFailure, unknownRoute } from './middleware/failures'
import { webBuilds } from './middleware/web-builds'

const MAX_JSON_BYTES = 100 * 1024
/** Per address and node. A mobile network puts many phones behind one address. */
const REQUESTS_PER_MINUTE = 12_000

export function createApp(ctx: Context): express.Express {
  const app = express().set('etag', false)
  app.use(
    helmet({
      contentSecurityPolicy: {
        directives: {
          scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
          imgSrc: ["'self'", 'data:', 'blob:'],
          mediaSrc: ["'self'", 'blob:'],
          connectSrc: ["'self'", 'data:', 'blob:'],
          upgradeInsecureRequests: null,
        },
      },
    }),
    // Sessions are bearer tokens, never cookies, so another origin gains nothing by calling.
    cors(),
    rateLimit({
      windowMs: MINUTE,
      limit: REQUESTS_PER_MINUTE * ctx.settings.RATE_LIMIT_FACTOR,
      legacyHeaders: false,
      handler: (_request, _response, next) =>
        next(new Refusal('rate_limited', 'Too many requests. Try again in a minute.')),
    }),
    express.json({ limit: MAX_JSON_BYTES }),
  )
  app.get('/health', async (_request, response) => {
    await ctx.db.execute(sql`select 1`)
    response.json({ status: 'ok' })
  })
  app.use(
    endpointRouter(
      ctx,
      ctx.features.flatMap((feature) => feature.endpoints ?? []),
    ),
  )
  for (const feature of ctx.features) feature.mount?.(app, ctx)
  app.use(webBuilds(), unknownRoute, answerFailure(ctx))
  return app
}
