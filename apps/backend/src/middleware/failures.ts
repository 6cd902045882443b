import { randomUUID } from 'node:crypto'
import type { ErrorRequestHandler, RequestHandler } from 'express'
import { z } from 'zod'
import { ERROR_STATUS, SECOND } from '@romp/shared'
import type { Context } from '../context'
import { asRefusal, Refusal } from '../errors'

/** What Express and its body parser throw for a request that they cannot read. */
const unreadable = z.object({ status: z.int().min(400).max(499), type: z.string().optional() })

function refusalFor(error: unknown): Refusal {
  const { data } = unreadable.safeParse(error)
  if (!data) return asRefusal(error)
  if (data.status === 404) return new Refusal('not_found', 'There is no such file')
  if (data.status === 413) return new Refusal('too_large', 'The request is too large')
  const isJson = data.type === 'entity.parse.failed'
  return new Refusal('invalid_input', isJson ? 'The body is not valid JSON' : 'Malformed request')
}

export const unknownRoute: RequestHandler = ({ method, path }) => {
  throw new Refusal('not_found', `There is no route ${method} ${path.slice(0, 200)}`)
}

export function answerFailure(ctx: Context): ErrorRequestHandler {
  return (err: unknown, request, response, next) => {
    if (response.headersSent) return next(err)
    const { code, message, context } = refusalFor(err)
    const requestId = randomUUID()
    const facts = { requestId, method: request.method, path: request.path, code }
    if (code === 'internal') ctx.log.error({ ...facts, err }, 'A request failed')
    else if (code === 'unavailable') ctx.log.warn({ ...facts, err }, 'A request must wait')
    else ctx.log.debug(facts, 'A request was refused')
    if (context?.retryAt) {
      const waitMs = Date.parse(context.retryAt) - ctx.clock.now().getTime()
      response.set('Retry-After', String(Math.ceil(waitMs / SECOND)))
    }
    response.status(ERROR_STATUS[code]).json({ error: { message, code, context, requestId } })
  }
}
