import { sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { z } from 'zod'
import { id, sentTime } from '@romp/shared'
import { invalid } from '../errors'

export interface PageRequest {
  cursor?: string
  limit: number
}

/** Cuts `limit + 1` rows to a page. `keyOf` gives a row's place in the order. */
export function pageOf<Row>(rows: Row[], { limit }: PageRequest, keyOf: (row: Row) => unknown) {
  const items = rows.slice(0, limit)
  const last = rows.length > limit ? items.at(-1) : undefined
  const nextCursor = last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null
  return { items, nextCursor }
}

export function readCursor<Key>(cursor: string, key: z.ZodType<Key>): Key {
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
  } catch {
    throw invalid('cursor', 'Pass the `nextCursor` of the last page')
  }
}

const timeAndId = z.tuple([sentTime, id])

/** The condition for a newest-first list whose key is `[time, id]`. */
export function olderThan({ cursor }: PageRequest, time: SQLWrapper, rowId: SQLWrapper) {
  if (!cursor) return undefined
  const [lastTime, lastId] = readCursor(cursor, timeAndId)
  return sql`(${time}, ${rowId}) < (${lastTime}, ${lastId})` satisfies SQL
}
