import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import type { Pool } from 'pg'
import { shipped } from '../runtime/shipped'

const MIGRATION_LOCK = 7_667_001

/** Nodes that start together take turns. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect()
  try {
    await client.query('set statement_timeout = 0')
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK])
    await migrate(drizzle(client), { migrationsFolder: shipped.migrations })
  } finally {
    // Ending the session releases the lock and restores the timeout.
    client.release(true)
  }
}
