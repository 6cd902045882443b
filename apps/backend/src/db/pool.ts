import pg from 'pg'
import type { Logger } from 'pino'

/** Also ends the wait of code that uses the outer handle inside a transaction on a pool of one. */
const CONNECTION_WAIT_MS = 30_000

/** A pool that outlives a database restart. */
export function createPool(config: pg.PoolConfig, log: Pick<Logger, 'warn'>): pg.Pool {
  const pool = new pg.Pool({ connectionTimeoutMillis: CONNECTION_WAIT_MS, ...config })
  const lent = new WeakSet<pg.PoolClient>()
  pool.on('acquire', (client) => lent.add(client))
  pool.on('release', (_error, client) => lent.delete(client))
  pool.on('error', (error) => log.warn({ reason: error.message }, 'Lost a database connection'))
  pool.on('connect', (client) => {
    // The pool listens only to idle connections, so one that is lost while lent is taken back
    // here. Its holder learns of the loss from their query.
    client.on('error', (error) => {
      if (!lent.has(client)) return
      client.release(error)
      client.release = () => {}
    })
  })
  return pool
}
