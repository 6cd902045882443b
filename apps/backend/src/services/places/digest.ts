import { createHash } from 'node:crypto'

/** Sixteen hex digits that change whenever one of the parts does. */
export function digestOf(...parts: (string | number | Uint8Array)[]): string {
  const hash = createHash('sha256')
  for (const part of parts) hash.update(typeof part === 'number' ? String(part) : part).update('\0')
  return hash.digest('hex').slice(0, 16)
}
