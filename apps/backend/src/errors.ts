import { DrizzleQueryError } from 'drizzle-orm'
import type { z } from 'zod'
import type { ErrorCode, ErrorContext } from '@romp/shared'
import { describeOutage } from './runtime/outage'

/** A request that we turn down, with a message fit for the user. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly context?: ErrorContext,
  ) {
    super(message)
  }
}

export const invalid = (field: string, message: string) =>
  new Refusal('invalid_input', message, { fields: { [field]: message } })

/** Also for what the viewer may not see, so that hidden and missing look the same. */
export const notFound = (thing: string) =>
  new Refusal('not_found', `This ${thing} could not be found`)

/** The first row, or the refusal for a missing `thing`. */
export function found<Row>([row]: Row[], thing: string): Row {
  if (row === undefined) throw notFound(thing)
  return row
}

/** Parses outside data, or refuses it naming each field at fault. */
export function parsed<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const faults = result.error.issues
    .slice(0, 10)
    .map(({ path, message }) => [path.join('.'), message] as const)
  const summary = faults.map(([field, message]) => (field ? `${field}: ${message}` : message))
  throw new Refusal('invalid_input', summary.join('; '), { fields: Object.fromEntries(faults) })
}

/** The SQLSTATE of a failed query. */
export function sqlState(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined
  return cause && 'code' in cause && typeof cause.code === 'string' ? cause.code : undefined
}

/** What to tell the client about any failure. */
export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error
  const state = sqlState(error)
  if (state?.startsWith('22')) return new Refusal('invalid_input', 'A value is out of range')
  if (state === '23503') return new Refusal('not_found', 'Something this refers to is gone')
  const outage = describeOutage(error)
  if (outage) return new Refusal('unavailable', outage.message, { reason: outage.reason })
  return new Refusal('internal', 'Something went wrong on our side. Please try again.')
}
