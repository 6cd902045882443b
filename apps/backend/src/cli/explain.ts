import { DrizzleQueryError } from 'drizzle-orm'
import { Refusal } from '../errors'
import { errorCode, OperatorError } from '../runtime/operator-error'

const CHECK_HOST = 'Check HOST and DATABASE_URL.'
const CHECK_DATABASE = 'Check DATABASE_URL, and that PostgreSQL is running.'

/** By system error code or SQLSTATE. */
const ADVICE: Record<string, string> = {
  EADDRINUSE: 'That port is in use. Stop what is using it, or set PORT to another.',
  EADDRNOTAVAIL: 'HOST must be an address of this machine.',
  ENOTFOUND: CHECK_HOST,
  EAI_AGAIN: CHECK_HOST,
  EACCES: 'Check the permissions on that folder or port.',
  EROFS: 'That folder is read-only.',
  ENOTDIR: 'Part of that path is a file, not a folder.',
  EEXIST: 'A file is in the way.',
  ENOENT: 'Check the path.',
  ENOSPC: 'The disk is full.',
  ECONNREFUSED: CHECK_DATABASE,
  '28000': CHECK_DATABASE,
  '28P01': CHECK_DATABASE,
  '3D000': 'Create the database, or correct DATABASE_URL.',
  '42501': 'The role in DATABASE_URL must be able to create tables and extensions.',
}

/** What to print when a command fails: advice if the operator can fix it, else the stack. */
export function explain(error: unknown): string {
  // Drizzle's own text holds the query's parameters.
  if (error instanceof DrizzleQueryError) return explain(error.cause)
  if (error instanceof OperatorError || error instanceof Refusal) return error.message
  if (!(error instanceof Error)) return String(error)
  const advice = ADVICE[errorCode(error) ?? '']
  return advice ? `${error.message}\n${advice}`.trim() : (error.stack ?? error.message)
}
