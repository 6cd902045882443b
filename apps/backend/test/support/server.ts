import { randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { Input, Point } from '@romp/shared'
import type { Context } from '../../src/context'
import { openDatabase } from '../../src/db/open'
import { createLog } from '../../src/log'
import { startServer } from '../../src/server'
import { readSettings } from '../../src/settings'
import { httpClient } from './client'
import { testDatabase, type TestDatabase } from './database'
import { addPlace } from './places'
import { TestSocket } from './socket'

export const HOME: Point = { lat: 40.7265, lng: -73.9815 }
export const PASSWORD = 'a long walk home'

/** Stands still until moved, unless it is `running`. */
export class TestClock {
  private offset = 0

  constructor(
    private readonly base: () => number,
    start: Date,
  ) {
    this.set(start)
  }

  now = () => new Date(this.base() + this.offset)
  set = (time: Date | string) => void (this.offset = new Date(time).getTime() - this.base())
  advance = (ms: number) => void (this.offset += ms)
}

export interface TestServerOptions {
  /** Environment variables. Rate limits are lifted unless RATE_LIMIT_FACTOR is given. */
  settings?: Record<string, string>
  engine?: 'postgres'
  /** Instead of a fresh one. It is dropped when the server stops. */
  database?: TestDatabase
  /** The clock starts at the real time and runs, and so do the sweeps, as a browser test needs. */
  running?: boolean
  prepare?: (ctx: Context) => Promise<void>
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>
export type TestUser = Awaited<ReturnType<TestServer['signUp']>>

/** Makes accounts that have finished onboarding. */
export const signUpAt =
  (url: string) =>
  async (displayName = 'Sam', profile: Input<'updateMe'>['body'] = {}) => {
    const email = `${randomUUID()}@example.com`
    const { token, user } = await httpClient(url)('signUp', { body: { email, password: PASSWORD } })
    const call = httpClient(url, token)
    await call('updateMe', {
      body: { displayName, homeLat: HOME.lat, homeLng: HOME.lng, ...profile },
    })
    return {
      id: user.id,
      displayName,
      email,
      token,
      call,
      connect: () => TestSocket.open(url, token),
      addDog: (name = 'Biscuit', more: Partial<Input<'addDog'>['body']> = {}) =>
        call('addDog', { body: { name, breed: 'Beagle', ...more } }),
    }
  }

/** The real server on a fresh database and a free port. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { running = false, prepare } = options
  const dataDir = await mkdtemp(join(tmpdir(), 'romp-test-'))
  const settings = readSettings({
    PORT: '0',
    DATA_DIR: dataDir,
    PAYMENTS: 'local',
    RATE_LIMIT_FACTOR: '1000',
    LOG_LEVEL: 'error',
    ...options.settings,
  })
  const log = createLog(settings)
  const fresh = options.database ?? (await testDatabase(options.engine))
  const database = await openDatabase(fresh.source, log)
  const clock = running
    ? new TestClock(Date.now, new Date())
    : new TestClock(() => 0, new Date('2027-03-01T15:00:00Z'))
  const parts = { log, database, clock, prepare, sweeps: running }
  let server = await startServer({ ...parts, settings })
  const { port } = server
  const url = `http://127.0.0.1:${port}`

  async function sweep() {
    for (const each of server.ctx.features.flatMap((feature) => feature.sweeps ?? [])) {
      await each.run(server.ctx, clock.now())
    }
  }

  return {
    url,
    clock,
    database,
    get ctx() {
      return server.ctx
    },
    get hub() {
      return server.hub
    },
    /** Calls without signing in. */
    call: httpClient(url),
    signUp: signUpAt(url),
    addPlace: (place?: Parameters<typeof addPlace>[1]) =>
      addPlace(server.ctx, { ...HOME, ...place }),
    sweep,
    /** Moves the clock, then runs every sweep. */
    async pass(ms: number) {
      clock.advance(ms)
      await sweep()
    },
    /** Stops the server and starts it on the same port and data. */
    async restart(whileDown?: () => unknown) {
      await server.stop()
      await whileDown?.()
      server = await startServer({ ...parts, settings: { ...settings, PORT: port } })
    },
    async stop() {
      await server.stop()
      await database.close()
      await fresh.drop()
      await rm(dataDir, { recursive: true, force: true })
    },
  }
}
