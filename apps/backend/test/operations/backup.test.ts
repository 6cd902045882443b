import { readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { describe, expect, it, onTestFinished } from 'vitest'
import { openDatabase, type DatabaseSource } from '../../src/db/open'
import { backUp, restore } from '../../src/db/transfer/backup-folder'
import { readSnapshot } from '../../src/db/transfer/snapshot'
import { runRomp } from '../support/command'
import { silentLog, testDatabase } from '../support/database'
import { fileStatus, uploadPhoto } from '../support/media'
import { through } from '../support/nodes'
import { walker } from '../support/parks'
import { hasPostgres, startPostgres } from '../support/postgres'
import { addParkAs, dataFolder, serveForTest } from '../support/processes'
import { startTestServer } from '../support/server'

const AWKWARD = 'Zoë "🐕", (a\\b)\n{x} \u2028 NULL'

async function contentsOf(source: DatabaseSource) {
  const database = await openDatabase(source, silentLog)
  const rows: string[] = []
  for await (const each of readSnapshot(database.pool)) {
    if (each.part === 'rows') rows.push(...each.rows.map((row) => `${each.table} ${row}`))
  }
  await database.close()
  return rows.sort()
}

const embeddedIn = (dir: string) => ({ kind: 'embedded', dir: path.join(dir, 'database') }) as const

async function succeed(args: string[], variables: Record<string, string>) {
  expect(await runRomp(args, variables)).toMatchObject({ code: 0, stderr: '' })
}

describe.runIf(hasPostgres)('romp db', () => {
  it('moves to PostgreSQL, backs that up while it serves, and restores it as embedded', async () => {
    const DATA_DIR = await dataFolder()
    const original = await serveForTest({ DATA_DIR })
    const sam = await walker(original)
    const photoUrl = await uploadPhoto(original, sam)
    const dog = await sam.addDog('Pip', { notes: AWKWARD, photoUrl })
    const park = await addParkAs(sam)
    await sam.checkIn(park.id)
    await original.stop()

    const postgres = await startPostgres()
    onTestFinished(postgres.remove)
    const onPostgres = { DATA_DIR, DATABASE_URL: postgres.url }
    await succeed(['db', 'move'], onPostgres)
    expect(await contentsOf({ kind: 'postgres', url: postgres.url })).toEqual(
      await contentsOf(embeddedIn(DATA_DIR)),
    )

    const moved = await serveForTest(onPostgres)
    await (await walker(moved)).checkIn(park.id)
    await succeed(['admin', 'add', ` ${sam.email.toUpperCase()}`], onPostgres)
    const backup = path.join(await dataFolder({ withDatabase: false }), 'backup')
    await succeed(['db', 'backup', backup], onPostgres)

    const elsewhere = { DATA_DIR: await dataFolder() }
    await succeed(['db', 'restore', backup], elsewhere)
    const restored = await serveForTest(elsewhere)
    const { call } = through(restored, sam)
    expect(await call('getMe')).toMatchObject({ isAdmin: true })
    expect((await call('listMyDogs')).items).toContainEqual(dog)
    expect(await call('getRoster', { params: { id: park.id } })).toMatchObject({ count: 2 })
    expect(await fileStatus(restored, photoUrl)).toBe(200)
  })
})

it('restores whole or not at all, and never over data', async () => {
  const server = await startTestServer()
  onTestFinished(server.stop)
  await walker(server)
  const dir = await dataFolder({ withDatabase: false })
  const backup = path.join(dir, 'backup')
  await backUp(server.database.pool, dir, backup)
  await expect(backUp(server.database.pool, dir, backup)).rejects.toThrow('already exists')
  await expect(restore(server.database.pool, dir, backup)).rejects.toThrow('already has data')

  const target = await openDatabase((await testDatabase('memory')).source, silentLog)
  onTestFinished(target.close)
  const file = path.join(backup, 'database.jsonl.gz')
  const whole = await readFile(file)
  await writeFile(file, whole.subarray(0, -20))
  await expect(restore(target.pool, dir, backup)).rejects.toThrow('is damaged')
  expect((await target.pool.query('select from users')).rowCount).toBe(0)

  await writeFile(file, whole)
  await restore(target.pool, dir, backup)
  // The keys between tables are back: the dog goes with its owner.
  expect((await target.pool.query('select from dogs')).rowCount).toBe(1)
  await target.pool.query('delete from users')
  expect((await target.pool.query('select from dogs')).rowCount).toBe(0)
})
