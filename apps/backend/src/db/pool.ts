import pg from 'pg'
import type { Logger } from 'pino'

/** Also ends the wait of code that uses the outer handle inside a transaction on a pool of one. */
const CONNECTION_WAIT_MS = 30_000

/** A pool that outlives a database restart. */
export function createPool(config: pg.PoolConfig, log: Pick<Logger, 'warn'>): pg.Pool {
  const pool = new pg.Pool({ connectionTimeoutMillis: CONNECTION_WAIT_MS, ...config })
  pool.on('error', (error) => log.warn({ reason: error.message }, 'lost a database connection'))
  pool.on('connect', (client) => {
    // The pool listens only to idle connections, and an unheard error would end the process.
    // Whoever holds this one learns of the failure from their query.
    client.on('error', () => {})
  })
  return pool
}
