import { sql } from 'drizzle-orm'
import { Router } from 'express'
import type { Context } from '../context'
import { Refusal } from '../errors'

/** `/health` says whether to send this node traffic, and `/health/live` only that it is running. */
export const health = (ctx: Context, stopping: AbortSignal) =>
  Router()
    .get('/health/live', (_request, response) => void response.json({ status: 'ok' }))
    .get('/health', async (_request, response) => {
      if (stopping.aborted) throw new Refusal('unavailable', 'This server is stopping')
      await ctx.db.execute(sql`select 1`)
      if (!ctx.bus.isLive) throw new Refusal('unavailable', 'This server cannot hear the others')
      response.set('Cache-Control', 'no-store').json({ status: 'ok' })
    })
