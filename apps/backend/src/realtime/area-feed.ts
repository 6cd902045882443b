import type { Area, Heat } from '@romp/shared'
import { AreaIndex } from './area-index'
import { encodeEvent, frameOf } from './tell'

/** The longest that a count is held, which with the write's own time keeps it under a second old. */
export const FRAME_GAP_MS = 850

interface Receiver {
  write(frame: string): void
}

interface Update {
  placeId: string
  version: number
  encoded: string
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

  watch(receiver: Receiver, area: Area): void {
    this.unwatch(receiver)
    const watch = { receiver, area, sentAt: -Infinity, held: null }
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
    const update = { placeId, version, encoded: encodeEvent({ type: 'heat', ...heat }) }
    const frame = frameOf([update.encoded])
    const now = performance.now()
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
    if (waiting.length > 0) setTimeout(release, FRAME_GAP_MS, waiting).unref()
  }
}

function send(watch: Watch, frame: string, now: number): void {
  watch.held = null
  watch.sentAt = now
  watch.receiver.write(frame)
}

function release(watches: Watch[]): void {
  const now = performance.now()
  for (const watch of watches) if (watch.held) send(watch, frameOf(latestOf(watch.held)), now)
}

function latestOf(updates: Update[]): string[] {
  const latest = new Map<string, Update>()
  for (const update of updates) {
    const known = latest.get(update.placeId)
    if (!known || known.version < update.version) latest.set(update.placeId, update)
  }
  return Array.from(latest.values(), ({ encoded }) => encoded)
}
