import { z } from 'zod'
import { readCursor, type PageRequest } from '../../db/pages'

/** A newest-first page holds the rows whose `seq` is below this. */
export const seqBound = ({ cursor }: PageRequest) =>
  cursor ? readCursor(cursor, z.int()) : Number.MAX_SAFE_INTEGER

export const seqOf = ({ seq }: { seq: number }) => seq
