import type { Writable } from 'node:stream'
import { WebSocket } from 'ws'
import { CLOSE_CODE, SECOND, TICK_AFTER_MS, type ProducedEvent } from '@romp/shared'
import { onTheWire } from './connection-wire'
import { encodeEvent, frameOf } from './tell'

const MAX_BUFFERED_BYTES = 2 * 1024 * 1024
const FRAME_LIMIT = { count: 200, seconds: 10 }
/** An app in the foreground pings every 60 s, so only an idle socket is ever probed. */
const PROBE_AFTER_S = 70
const DROP_AFTER_S = 100

/** One signed-in socket. Its timers are counters that the hub advances once a second. */
export class Connection {
  private secondsUnspoken = 0
  private secondsUnheard = 0
  private frameAllowance = FRAME_LIMIT.count
  /** Set when the socket was dropped for not reading. */
  wasTooSlow = false
  private waitingTasks = 0
  private lastTask: Promise<void> | undefined

  constructor(
    private readonly socket: WebSocket,
    private readonly stream: Writable,
    readonly userId: string,
    readonly sessionId: string,
  ) {}

  get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN
  }

  send(...events: ProducedEvent[]): void {
    this.write(frameOf(events.map(encodeEvent)))
  }

  /** A client too slow to read is dropped, and takes snapshots when it returns. */
  write(frame: string): void {
    if (!this.isOpen) return
    if (this.stream.writableLength > MAX_BUFFERED_BYTES) {
      this.wasTooSlow = true
      return this.socket.terminate()
    }
    this.secondsUnspoken = 0
    // Without compression ws never queues, so its own pings and closes keep their place among these.
    this.stream.write(onTheWire(frame))
  }

  close(code: number, reason: string): void {
    this.socket.close(code, reason)
  }

  /** Runs after this socket's earlier tasks, so that its frames and snapshots keep their order. */
  inTurn(task: () => Promise<void>): Promise<void> {
    this.waitingTasks++
    const turn = (this.lastTask ?? Promise.resolve())
      .then(() => (this.isOpen ? task() : undefined))
      .finally(() => {
        if (--this.waitingTasks === 0) this.lastTask = undefined
      })
    this.lastTask = turn.catch(() => undefined)
    return turn
  }

  /** Counts a frame, and closes the socket if it is one too many. */
  admitFrame(): boolean {
    this.secondsUnheard = 0
    if (--this.frameAllowance < 0 || this.waitingTasks >= FRAME_LIMIT.count) {
      this.close(CLOSE_CODE.overLimit, 'Too many frames')
    }
    return this.isOpen
  }

  passSecond(tickFrame: string): void {
    const refill = FRAME_LIMIT.count / FRAME_LIMIT.seconds
    this.frameAllowance = Math.min(FRAME_LIMIT.count, this.frameAllowance + refill)
    if (++this.secondsUnspoken * SECOND >= TICK_AFTER_MS) this.write(tickFrame)
    if (++this.secondsUnheard === PROBE_AFTER_S) this.socket.ping()
    if (this.secondsUnheard >= DROP_AFTER_S) this.socket.terminate()
  }
}
