import { sql } from 'drizzle-orm'
import type { RequestHandler } from 'express'
import type { Context } from '../context'
import { Refusal } from '../errors'

/** Says only that the process runs, so that an outage elsewhere does not get it restarted. */
export const liveness: RequestHandler = (_request, response) => {
  response.set('Cache-Control', 'no-store').json({ status: 'ok' })
}

/** Says whether to send this node traffic. */
export const readiness =
  (ctx: Context, stopping: AbortSignal): RequestHandler =>
  async (request, response, next) => {
    if (stopping.aborted) throw new Refusal('unavailable', 'This server is stopping')
    await ctx.db.execute(sql`select 1`)
    if (!ctx.bus.isLive) throw new Refusal('unavailable', 'This server cannot hear the others')
    liveness(request, response, next)
  }
