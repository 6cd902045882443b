import { once } from 'node:events'
import { createServer, type Server } from 'node:http'
import { MINUTE, SECOND } from '@romp/shared'
import { createApp } from './app'
import type { Clock, Context } from './context'
import type { Database } from './db/open'
import { features } from './features'
import { startSweeps } from './jobs/sweeps'
import type { Logger } from './log'
import { metricsServer } from './metrics'
import { floodGuard } from './middleware/flood-guard'
import { localBus } from './realtime/bus'
import { Hub } from './realtime/hub'
import { PostgresBus } from './realtime/postgres-bus'
import { acceptSockets } from './realtime/socket-server'
import { UnderWay } from './runtime/under-way'
import type { Settings } from './settings'

const HTTP_OPTIONS = {
  headersTimeout: 30 * SECOND,
  // Long enough for the largest video on a slow mobile connection.
  requestTimeout: 20 * MINUTE,
  // Longer than a load balancer's, or it would reuse a connection just as we close it.
  keepAliveTimeout: 75 * SECOND,
}
const FINISH_REQUESTS_WITHIN_MS = 10 * SECOND

export interface ServerParts {
  settings: Settings
  log: Logger
  database: Database
  clock?: Clock
}

/** Enough to call services without serving, as a command does. The caller starts and closes the bus. */
export function createContext({ settings, log, database, clock }: ServerParts): Context {
  const { source } = database
  return {
    db: database.db,
    clock: clock ?? { now: () => new Date() },
    bus: source.kind === 'postgres' ? new PostgresBus(source.url, log) : localBus(log),
    settings,
    log,
    features,
  }
}

export interface ServerOptions extends ServerParts {
  /** Runs before the server listens, to load a city or seed a demo. */
  prepare?: (ctx: Context) => Promise<void>
  /** A test turns this off and runs the sweeps itself. */
  sweeps?: boolean
}

async function listen(server: Server, port: number, host: string): Promise<number> {
  await once(server.listen(port, host), 'listening')
  const address = server.address()
  return typeof address === 'object' && address ? address.port : port
}

/** The caller opens the database, and closes it after `stop`. */
export async function startServer(options: ServerOptions) {
  const { settings, database, prepare, sweeps = true } = options
  const ctx = createContext(options)
  await ctx.bus.start()
  const hub = new Hub(ctx)
  for (const feature of features) feature.live?.(hub, ctx)
  for (const feature of features) await feature.start?.(ctx)
  await prepare?.(ctx)

  const stopping = new AbortController()
  const guard = floodGuard(settings, database.pool)
  const requests = new UnderWay()
  const http = createServer(HTTP_OPTIONS, createApp(ctx, guard, stopping.signal))
  http.on('request', (_request, response) => {
    requests.begin()
    response.once('close', () => requests.end())
  })
  acceptSockets(http, hub, guard, ctx)

  let metrics: Server | undefined
  if (settings.METRICS_PORT) {
    metrics = metricsServer(ctx, hub, database.pool)
    await listen(metrics, settings.METRICS_PORT, settings.METRICS_HOST)
  }
  const port = await listen(http, settings.PORT, settings.HOST)

  const upkeep = { name: 'database upkeep', everyMs: 10 * MINUTE, run: () => database.maintain() }
  const allSweeps = [...features.flatMap((feature) => feature.sweeps ?? []), upkeep]
  const stopSweeps = startSweeps(ctx, sweeps ? allSweeps : [])

  /** Turns unready, sends the sockets away a few at a time, and finishes what is in hand. */
  async function stop() {
    stopping.abort()
    await Promise.all([hub.close(), stopSweeps()])
    http.close()
    await requests.finished(FINISH_REQUESTS_WITHIN_MS)
    http.closeAllConnections()
    metrics?.close().closeAllConnections()
    guard.stop()
    for (const feature of features) await feature.stop?.(ctx)
    await ctx.bus.close()
  }

  return { ctx, hub, port, stop }
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>
