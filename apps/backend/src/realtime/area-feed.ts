import type { Area, Heat } from '@romp/shared'
import { AreaIndex } from './area-index'
import { encodeEvent, frameOf } from './tell'

/** A map gets at most one frame in this time, which keeps every count under a second old. */
export const FRAME_GAP_MS = 850
const TIMER_STEP_MS = 25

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
  /** Null while the next change may go out at once. */
  held: Update[] | null
}

/**
 * Sends counts to the maps that show a park. The first change goes out at once. Those close behind
 * it share one frame, with only each park's latest count, since frames are what costs CPU.
 */
export class AreaFeed {
  private readonly watches = new Map<Receiver, Watch>()
  private readonly index = new AreaIndex<Watch>()
  /** Watches that sent a frame within the same timer step wait out their gap on one timer. */
  private cohort: { watches: Watch[]; formedAt: number } | undefined

  watch(receiver: Receiver, area: Area): void {
    this.unwatch(receiver)
    const watch = { receiver, area, held: null }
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
    const sent: Watch[] = []
    this.index.forEachHolding(heat, (watch) => {
      if (except.has(watch.receiver)) return
      if (watch.held) return void watch.held.push(update)
      watch.receiver.write(frame)
      sent.push(watch)
    })
    this.hold(sent)
  }

  private hold(watches: Watch[]): void {
    if (watches.length === 0) return
    const now = performance.now()
    if (!this.cohort || now - this.cohort.formedAt >= TIMER_STEP_MS) {
      const cohort = { watches: [], formedAt: now }
      setTimeout(() => this.release(cohort.watches), FRAME_GAP_MS).unref()
      this.cohort = cohort
    }
    for (const watch of watches) {
      watch.held = []
      this.cohort.watches.push(watch)
    }
  }

  private release(watches: Watch[]): void {
    const sent: Watch[] = []
    for (const watch of watches) {
      const { held } = watch
      watch.held = null
      if (!held?.length) continue
      watch.receiver.write(frameOf(latestOf(held)))
      sent.push(watch)
    }
    this.hold(sent)
  }
}

function latestOf(updates: Update[]): string[] {
  const latest = new Map<string, Update>()
  for (const update of updates) {
    const known = latest.get(update.placeId)
    if (!known || known.version < update.version) latest.set(update.placeId, update)
  }
  return Array.from(latest.values(), ({ encoded }) => encoded)
}
