import type { IncomingMessage } from 'node:http'
import type { RequestHandler } from 'express'
import { ipKeyGenerator, MemoryStore, rateLimit } from 'express-rate-limit'
import type { Pool } from 'pg'
import proxyAddress from 'proxy-addr'
import { MINUTE } from '@romp/shared'
import { Refusal } from '../errors'
import type { Settings } from '../settings'

/** Requests and socket handshakes, per address and node. A mobile network puts many phones behind one. */
export const REQUESTS_PER_MINUTE = 12_000
/** Past this backlog a node turns new work away, rather than queue it without bound. */
const MAX_WAITING_QUERIES = 5_000

export type FloodGuard = ReturnType<typeof floodGuard>

/** The first check on anything that arrives. It costs no query. */
export function floodGuard({ RATE_LIMIT_FACTOR, TRUST_PROXY }: Settings, pool: Pool) {
  const store = new MemoryStore()
  const limit = REQUESTS_PER_MINUTE * RATE_LIMIT_FACTOR
  const trusts = proxyAddress.compile(TRUST_PROXY ?? [])
  const keyOf = (request: IncomingMessage) => ipKeyGenerator(proxyAddress(request, trusts) ?? '')
  const isOverloaded = () => pool.waitingCount >= MAX_WAITING_QUERIES

  const limitAddress = rateLimit({
    store,
    limit,
    windowMs: MINUTE,
    keyGenerator: keyOf,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new Refusal('rate_limited', 'Too many requests. Try again in a minute.')),
  })
  const shedLoad: RequestHandler = (_request, _response, next) => {
    if (isOverloaded()) throw new Refusal('unavailable', 'The server is busy. Try again shortly.')
    next()
  }

  return {
    trusts,
    handlers: [limitAddress, shedLoad],
    async admitsSocket(request: IncomingMessage) {
      const { totalHits } = await store.increment(keyOf(request))
      return totalHits <= limit && !isOverloaded()
    },
    stop: () => store.shutdown(),
  }
}
