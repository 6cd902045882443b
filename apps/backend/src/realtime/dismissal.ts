import { setTimeout as sleep } from 'node:timers/promises'
import { SECOND } from '@romp/shared'

const STEP_MS = 100
const SPREAD_OVER_MS = 10 * SECOND
const LEAST_PER_STEP = 50

/** Closes sockets a few at a time, so that their reconnects and snapshots do not come all at once. */
export async function dismissGradually<Socket>(
  sockets: Iterable<Socket>,
  close: (socket: Socket) => void,
): Promise<void> {
  const left = [...sockets]
  const perStep = Math.max(LEAST_PER_STEP, Math.ceil(left.length / (SPREAD_OVER_MS / STEP_MS)))
  for (;;) {
    for (const socket of left.splice(0, perStep)) close(socket)
    if (left.length === 0) return
    await sleep(STEP_MS)
  }
}
