import type { Area, Heat } from '@romp/shared'
import { AreaIndex } from './area-index'
import { encodeEvent, frameOf } from './tell'

/** The longest that a count is held, which with the write's own time keeps it under a second old. */
export const FRAME_GAP_MS = 750

interface Receiver {
  write(frame: string): void
}

interface Update {
  readonly version: number
  readonly encoded: string
  /** A later version of its park came while it waited. */
  isReplaced: boolean
}

interface Watch {
  readonly receiver: Receiver
  readonly area: Area
  sentAt: number
  /** The changes that wait to share the next frame. */
  held: Update[] | null
}

/**
 * Sends counts to the maps that show a park. After a quiet moment a change goes out at once. One
 * close behind a frame waits as long as a count may, and shares its frame with those that follow,
 * since frames are what costs CPU. Only each park's latest count is sent.
 */
export class AreaFeed {
  private readonly watches = new Map<Receiver, Watch>()
  private readonly index = new AreaIndex<Watch>()
  /** The latest update of each park that has one waiting. */
  private readonly latest = new Map<string, Update>()

  watch(receiver: Receiver, area: Area): void {
    this.unwatch(receiver)
    const watch = { receiver, area, sentAt: -FRAME_GAP_MS, held: null }
    this.watches.set(receiver, watch)
    this.index.add(watch)
  }

  unwatch(receiver: Receiver): void {
    const watch = this.watches.get(receiver)
    if (!watch) return
    this.watches.delete(receiver)
    this.index.delete(watch)
    watch.held = null
  }

  /** `except` are those who hear of this park some other way. */
  push(heat: Heat, except: ReadonlySet<Receiver>): void {
    const { placeId, version } = heat
    const earlier = this.latest.get(placeId)
    if (earlier && earlier.version >= version) return
    if (earlier) earlier.isReplaced = true
    const update = { version, encoded: encodeEvent({ type: 'heat', ...heat }), isReplaced: false }
    this.latest.set(placeId, update)

    const frame = frameOf([update.encoded])
    const now = wholeMs()
    const waiting: Watch[] = []
    this.index.forEachHolding(heat, (watch) => {
      if (except.has(watch.receiver)) return
      if (watch.held) watch.held.push(update)
      else if (now - watch.sentAt >= FRAME_GAP_MS) send(watch, frame, now)
      else {
        watch.held = [update]
        waiting.push(watch)
      }
    })
    setTimeout(() => {
      release(waiting)
      if (!update.isReplaced) this.latest.delete(placeId)
    }, FRAME_GAP_MS).unref()
  }
}

/** A whole number is stored in the watch itself, and a fraction apart from it. */
const wholeMs = () => Math.floor(performance.now())

function send(watch: Watch, frame: string, now: number): void {
  watch.sentAt = now
  watch.receiver.write(frame)
}

function release(watches: Watch[]): void {
  const now = wholeMs()
  for (const watch of watches) {
    const current = watch.held?.filter(({ isReplaced }) => !isReplaced) ?? []
    watch.held = null
    if (current.length > 0) send(watch, frameOf(current.map(({ encoded }) => encoded)), now)
  }
}
