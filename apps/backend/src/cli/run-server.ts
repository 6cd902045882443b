import { once } from 'node:events'
import { createServer, isIPv6 } from 'node:net'
import type { ServerParts } from '../server'
import type { Settings } from '../settings'
import { withDatabase } from './with-context'

const SIGNALS = ['SIGINT', 'SIGTERM'] as const
const STOP_DEADLINE_MS = 30_000

interface Launch {
  name: string
  settings: Settings
  start: (parts: ServerParts) => Promise<{ port: number; stop(): Promise<void> }>
}

/** A busy port should be reported at once, not after the database has started. */
async function checkAddress({ PORT, HOST }: Settings) {
  const probe = createServer().listen(PORT, HOST)
  await once(probe, 'listening')
  await once(probe.close(), 'close')
}

/** The listeners stay, because npm passes on a Ctrl-C that the terminal has already delivered. */
const stopSignal = () =>
  new Promise<string>((resolve) => SIGNALS.forEach((signal) => process.on(signal, resolve)))

function addressOf(host: string, port: number) {
  if (host === '0.0.0.0' || host === '::') return `http://localhost:${port}`
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`
}

/** Serves until a signal arrives, then finishes what is under way and closes the database. */
export async function runServer({ name, settings, start }: Launch): Promise<void> {
  await checkAddress(settings)
  await withDatabase(settings, async (parts) => {
    const { log } = parts
    process.on('unhandledRejection', (err) => log.error({ err }, 'A background task failed'))
    const server = await start(parts)
    const stopping = stopSignal()
    console.log(`${name} is running at ${addressOf(settings.HOST, server.port)}`)

    log.info({ signal: await stopping }, 'Stopping')
    setTimeout(() => {
      log.error('Did not stop in time')
      process.exit(1)
    }, STOP_DEADLINE_MS).unref()
    await server.stop()
  })
}
