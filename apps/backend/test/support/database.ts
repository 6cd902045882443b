import { createHash, randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { rename, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { readMigrationFiles } from 'drizzle-orm/migrator'
import { pino } from 'pino'
import { type DatabaseSource, openDatabase } from '../../src/db/open'
import { shipped } from '../../src/runtime/shipped'
import { startPostgres, withClient } from './postgres'

export interface TestDatabase {
  source: DatabaseSource
  drop(): Promise<void>
}

export const silentLog = pino({ enabled: false })

function schemaHash() {
  const hashes = readMigrationFiles({ migrationsFolder: shipped.migrations }).map(
    (migration) => migration.hash,
  )
  return createHash('sha256').update(hashes.join()).digest('hex').slice(0, 16)
}

/** Loading a migrated image is several times faster than creating and migrating a database. */
export async function migratedImage(): Promise<string> {
  const image = path.join(shipped.root, 'node_modules/.cache/romp', `${schemaHash()}.tar`)
  if (existsSync(image)) return image

  const source = { kind: 'embedded', dir: `${image}.${randomUUID()}` } as const
  await (await openDatabase(source, silentLog)).close()
  const { startPglite } = await import('../../src/db/embedded/pglite')
  const pglite = await startPglite(source)
  const archive = await pglite.dumpDataDir('none')
  await pglite.close()
  await rm(source.dir, { recursive: true })

  const draft = `${source.dir}.tmp`
  await writeFile(draft, Buffer.from(await archive.arrayBuffer()))
  await rename(draft, image)
  return image
}

const urlOf = (serverUrl: string, database: string) => new URL(`/${database}`, serverUrl).href

async function copyOfTemplate(serverUrl: string): Promise<TestDatabase> {
  const template = `romp_template_${schemaHash()}`
  const name = `romp_test_${randomUUID().replaceAll('-', '')}`
  await withClient(serverUrl, async (client) => {
    await client.query('select pg_advisory_lock(1)')
    const found = await client.query('select from pg_database where datname = $1', [template])
    if (found.rowCount === 0) {
      await client.query(`create database ${name}`)
      const source = { kind: 'postgres', url: urlOf(serverUrl, name) } as const
      await (await openDatabase(source, silentLog)).close()
      await client.query(`alter database ${name} rename to ${template}`)
    }
    await client.query(`create database ${name} template ${template}`)
  })
  return {
    source: { kind: 'postgres', url: urlOf(serverUrl, name) },
    async drop() {
      await withClient(serverUrl, (client) => client.query(`drop database ${name} with (force)`))
    },
  }
}

/** A fresh, migrated database: in memory, or on PostgreSQL if asked or TEST_DATABASE_URL is set. */
export async function testDatabase(engine?: 'memory' | 'postgres'): Promise<TestDatabase> {
  const serverUrl = process.env.TEST_DATABASE_URL
  if (serverUrl && engine !== 'memory') return copyOfTemplate(serverUrl)
  if (engine === 'postgres') {
    const server = await startPostgres()
    return { source: { kind: 'postgres', url: server.url }, drop: server.remove }
  }
  return { source: { kind: 'memory', image: await migratedImage() }, drop: async () => {} }
}
