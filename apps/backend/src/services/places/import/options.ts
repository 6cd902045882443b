import type { PlaceKind } from '@romp/shared'
import { OperatorError } from '../../../runtime/operator-error'

export const MAX_FILE_BYTES = 128 * 1024 * 1024
const MAX_ROWS = 500_000

export interface ImportOptions {
  /** Names the source, unless `source` does, and may hint at the kind. */
  fileName: string
  source?: string
  kind?: PlaceKind
  /** A column for each field, in place of the usual names. */
  map?: Record<string, string>
  /** Keeps the rows in which each of these columns has one of its values. */
  where?: Record<string, string[]>
  city?: string
  state?: string
  encoding?: string
}

/** The whole file is turned down. Only reading throws this, so nothing has been written. */
export class FileRefused extends OperatorError {}

export function checkFileSize(bytes: number): void {
  if (bytes <= MAX_FILE_BYTES) return
  throw new FileRefused(`The file is over ${MAX_FILE_BYTES / 2 ** 20} MB. Split it by region.`)
}

export function checkRowCount(rows: number): void {
  if (rows <= MAX_ROWS) return
  throw new FileRefused(
    `The file has over ${MAX_ROWS.toLocaleString('en-US')} rows. Split it by region.`,
  )
}
