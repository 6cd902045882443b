import { errorCode } from './operator-error'

const DISK_FULL = /^(ENOSPC|EDQUOT|EFBIG|53100)$/
/** libvips reports a failed write in words only. */
const DISK_FULL_TEXT = /No space left on device|File too large/
/** A lost connection, a server that is starting, stopping or short of something, or a deadlock. */
const DATABASE_DOWN =
  /^(ECONN.*|EPIPE|ETIMEDOUT|E.*UNREACH|ENOTFOUND|EAI_AGAIN|(08|53|57|58|40)...)$/
/** `pg` gives its own errors no code. */
const DATABASE_DOWN_TEXT = /^Connection terminated|when trying to connect$|is not queryable$/

function rootMessage(error: unknown): string {
  if (!(error instanceof Error)) return ''
  return error.cause ? rootMessage(error.cause) : error.message
}

/** What to tell a user, if this failure is one that passes and a retry will mend. */
export function describeOutage(error: unknown): { reason: string; message: string } | undefined {
  const code = errorCode(error) ?? ''
  // An error with a code may quote a user's text, so only one without is judged by its words.
  const text = code ? '' : rootMessage(error)
  if (DISK_FULL.test(code) || DISK_FULL_TEXT.test(text)) {
    return { reason: 'disk_full', message: 'The server is out of space. Please try again later.' }
  }
  if (DATABASE_DOWN.test(code) || DATABASE_DOWN_TEXT.test(text)) {
    const message = 'The server cannot use its database just now. Please try again in a moment.'
    return { reason: 'database', message }
  }
  return undefined
}
