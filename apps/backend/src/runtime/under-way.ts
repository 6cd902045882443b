import { EventEmitter, once } from 'node:events'

/** Counts work in hand, so that a stopping server can wait for it. */
export class UnderWay {
  private count = 0
  private readonly events = new EventEmitter()

  begin(): void {
    this.count++
  }

  end(): void {
    if (--this.count === 0) this.events.emit('idle')
  }

  /** Resolves when nothing is in hand, or after `patienceMs`. */
  async finished(patienceMs: number): Promise<void> {
    if (this.count === 0) return
    await once(this.events, 'idle', { signal: AbortSignal.timeout(patienceMs) }).catch(() => {})
  }
}
