import { DrizzleQueryError } from 'drizzle-orm'
import { destination, pino, type Logger } from 'pino'
import type { Settings } from './settings'

export type { Logger }

/** Drizzle's error text holds the query's parameters, and PostgreSQL's `detail` holds row values. */
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError)
    return { query: error.query, ...describeError(error.cause) }
  if (!(error instanceof Error)) return { message: String(error) }
  const code = 'code' in error ? error.code : undefined
  return { type: error.name, message: error.message, code, stack: error.stack }
}

const MAX_UNWRITTEN_BYTES = 1024 * 1024

/** When the log's disk is full, lines are dropped and the server carries on. */
const standardOutput = destination({ fd: 1, sync: true, maxLength: MAX_UNWRITTEN_BYTES }).on(
  'error',
  () => {},
)

export const createLog = ({ LOG_LEVEL }: Settings): Logger =>
  pino(
    {
      level: LOG_LEVEL,
      serializers: { err: describeError },
      timestamp: pino.stdTimeFunctions.isoTime,
    },
    standardOutput,
  )
