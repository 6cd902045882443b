import { stat } from 'node:fs/promises'
import { setTimeout as sleep } from 'node:timers/promises'
import { lock } from 'proper-lockfile'
import { errorCode, OperatorError } from '../../runtime/operator-error'

const RENEW_MS = 1_000
const STALE_MS = 8_000
const POLL_MS = 200

// Node turns a write past `ulimit -f` into an error. The lock library's exit hook would make it fatal.
process.on('SIGXFSZ', () => {})

/**
 * Two processes on one folder would silently lose writes. A lock that is being renewed has a live
 * owner; one that is not was left by a killed process, and is waited out.
 */
export async function lockFolder(dir: string): Promise<() => Promise<void>> {
  let firstSeen: number | undefined
  for (;;) {
    try {
      return await lock(dir, { realpath: false, stale: STALE_MS, update: RENEW_MS })
    } catch (error) {
      if (errorCode(error) !== 'ELOCKED') throw error
    }
    const renewedAt = (await stat(`${dir}.lock`).catch(() => undefined))?.mtimeMs
    firstSeen ??= renewedAt
    if (renewedAt !== undefined && renewedAt !== firstSeen) {
      throw new OperatorError(
        `Another process is using the database in ${dir}. Stop it first, or set DATA_DIR to another folder.`,
      )
    }
    await sleep(POLL_MS)
  }
}
