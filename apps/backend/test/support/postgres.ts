import { execFile, execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, readdirSync } from 'node:fs'
import { chown, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { promisify } from 'node:util'
import pg from 'pg'
import { freePort } from './ports'

const DEBIAN_VERSIONS = '/usr/lib/postgresql'

const binaries = [
  ...(existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : []).map((version) =>
    path.join(DEBIAN_VERSIONS, version, 'bin'),
  ),
  ...(process.env.PATH ?? '').split(path.delimiter),
].find((dir) => existsSync(path.join(dir, 'initdb')))

/** For `describe.runIf`. In CI a missing PostgreSQL fails the tests instead of skipping them. */
export const hasPostgres = binaries !== undefined || Boolean(process.env.CI)

export interface PrivatePostgres {
  url: string
  /** Stops as a crash would, keeping the files. */
  stop(): Promise<void>
  start(): Promise<void>
  remove(): Promise<void>
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }))
  return { uid: id('-u'), gid: id('-g') }
}

export async function withClient<T>(url: string, use: (client: pg.Client) => Promise<T>) {
  const client = new pg.Client(url)
  await client.connect()
  try {
    return await use(client)
  } finally {
    await client.end()
  }
}

/** A PostgreSQL server of the caller's own, in a temporary folder and on a free loopback port. */
export async function startPostgres({ durable = false } = {}): Promise<PrivatePostgres> {
  if (!binaries) throw new Error('PostgreSQL is not installed')
  const dir = await mkdtemp(path.join(tmpdir(), 'romp-postgres-'))
  const user = unprivilegedUser()
  if (user) await chown(dir, user.uid, user.gid)
  const options = { cwd: dir, ...user }
  const port = await freePort()
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`

  const initFlags = '--username=postgres --auth=trust --encoding=UTF8 --locale=C.UTF-8 --no-sync'
  await promisify(execFile)(`${binaries}/initdb`, ['-D', dir, ...initFlags.split(' ')], options)

  let stop = async () => {}
  async function start() {
    const flags = ['-D', dir, '-h', '127.0.0.1', '-p', `${port}`, '-k', '', '-N', '200']
    const server = spawn(`${binaries}/postgres`, durable ? flags : [...flags, '-F'], {
      ...options,
      stdio: 'ignore',
    })
    const exited = once(server, 'exit')
    const quit = () => server.kill('SIGQUIT')
    process.once('exit', quit)
    stop = async () => {
      process.off('exit', quit)
      quit()
      await exited
    }
    while (!(await withClient(url, async () => true).catch(() => false))) {
      if (server.exitCode !== null) throw new Error(`PostgreSQL did not start in ${dir}`)
      await sleep(50)
    }
  }

  await start()
  return {
    url,
    start,
    stop: () => stop(),
    async remove() {
      await stop()
      await rm(dir, { recursive: true, force: true })
    },
  }
}
