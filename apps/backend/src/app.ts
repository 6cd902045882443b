import cors from 'cors'
import express from 'express'
import helmet from 'helmet'
import type { Context } from './context'
import { timeRequests } from './metrics'
import { endpointRouter } from './middleware/endpoints'
import { answerFailure, unknownRoute } from './middleware/failures'
import type { FloodGuard } from './middleware/flood-guard'
import { liveness, readiness } from './middleware/health'
import { webBuilds } from './middleware/web-builds'

const MAX_JSON_BYTES = 100 * 1024

export function createApp(ctx: Context, guard: FloodGuard, stopping: AbortSignal): express.Express {
  const app = express().set('etag', false).set('trust proxy', guard.trusts)
  if (ctx.settings.METRICS_PORT) app.use(timeRequests(ctx))
  app.get('/health/live', liveness)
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
    guard.handlers,
    express.json({ limit: MAX_JSON_BYTES }),
  )
  app.get('/health', readiness(ctx, stopping))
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
