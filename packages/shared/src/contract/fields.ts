import { z } from 'zod'

export const id = z.uuid().toLowerCase()
export const byId = z.object({ id })

/** Made by the client for each write. Repeating a write with the same one returns the first result. */
export const clientId = id

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/u

/** Users' text, which may be empty. */
export const text = (max: number) =>
  z
    .string()
    .trim()
    .max(max, `Keep this to ${max.toLocaleString('en-US')} characters`)
    .refine((value) => !UNSTORABLE.test(value), 'This holds a character that is not text')

/** Users' text, with the message to show when it is left empty. */
export const requiredText = (max: number, message: string) => text(max).min(1, message)

/** A time in an answer or event. Services pass a Date, and clients get ISO text. */
export const time = z
  .union([z.date(), z.string()])
  .transform((value) => (typeof value === 'string' ? value : value.toISOString()))
  .pipe(z.string().meta({ format: 'date-time' }))

/** A time in a request. Clients send ISO text, and services get a Date. */
export const sentTime = z.iso.datetime({ offset: true }).transform((value) => new Date(value))

export const latitude = z.number().min(-90).max(90)
export const longitude = z.number().min(-180).max(180)

/** A number in a query string. Unlike `z.coerce`, it does not read an empty value as 0. */
export const queryNumber = (schema: z.ZodNumber) =>
  z
    .union([z.number(), z.string().trim().min(1).transform(Number)], 'Expected a number')
    .pipe(schema)

export const queryFlag = z.union([z.boolean(), z.stringbool()])

export const MAX_PAGE_SIZE = 200

/** Spread into the query of a route that answers in pages. */
export const pageQuery = (size: number) => ({
  cursor: z.string().max(200).optional(),
  limit: queryNumber(z.int().min(1).max(MAX_PAGE_SIZE)).default(size),
})

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable().default(null) })
