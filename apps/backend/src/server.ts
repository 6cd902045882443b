import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { MINUTE } from '@romp/shared'
import { createApp } from './app'
import type { Clock, Context } from './context'
import type { Database } from './db/open'
import { features } from './features'
import { startSweeps } from './jobs/sweeps'
import type { Logger } from './log'
import { localBus } from './realtime/bus'
import { Hub } from './realtime/hub'
import { acceptSockets } from './realtime/socket-server'
import type { Settings } from './settings'

export interface ServerParts {
  settings: Settings
  log: Logger
  database: Database
  clock?: Clock
}

/** Enough to call services without serving, as a command does. */
export function createContext({ settings, log, database, clock }: ServerParts): Context {
  return {
    db: database.db,
    clock: clock ?? { now: () => new Date() },
    bus: localBus(log),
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

export type RunningServer = Awaited<ReturnType<typeof startServer>>

/** The caller opens the database, and closes it after `stop`. */
export async function startServer(options: ServerOptions) {
  const { settings, database, prepare, sweeps = true } = options
  const ctx = createContext(options)
  const hub = new Hub(ctx)
  for (const feature of features) feature.live?.(hub, ctx)
  for (const feature of features) await feature.start?.(ctx)
  await prepare?.(ctx)

  const http = createServer(createApp(ctx))
  acceptSockets(http, hub, ctx)
  await once(http.listen(settings.PORT, settings.HOST), 'listening')
  const { port } = http.address() as AddressInfo

  const upkeep = { name: 'database upkeep', everyMs: 10 * MINUTE, run: () => database.maintain() }
  const allSweeps = [...features.flatMap((feature) => feature.sweeps ?? []), upkeep]
  const stopSweeps = startSweeps(ctx, sweeps ? allSweeps : [])

  async function stop() {
    const closed = once(http.close(), 'close')
    hub.close()
    http.closeAllConnections()
    await Promise.all([closed, stopSweeps()])
    for (const feature of features) await feature.stop?.(ctx)
    await ctx.bus.close()
  }

  return { ctx, hub, port, stop }
}
