import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises'
import type { Logger } from '../log'
import { localBus, type Bus } from './bus'
import { BusLink, type Batch } from './bus-link'

const MAX_WAITING_EVENTS = 50_000
const MAX_BATCH_EVENTS = 1_000
const RECONNECT_MS = 500

/**
 * The bus between nodes, over LISTEN/NOTIFY. This node hears its own events at once. The others get
 * them in batches: whatever gathers while one is on its way makes the next.
 * Nothing is sent twice. Whenever an event may have been lost, those who missed it hear of a gap.
 */
export class PostgresBus implements Bus {
  private readonly local: Bus
  private readonly gapListeners: (() => void)[] = []
  private readonly waiting: Batch['events'] = []
  private lostSome = false
  private link: BusLink | undefined
  private sending: Promise<void> | undefined
  private reconnecting: Promise<void> | undefined
  private isClosed = false

  readonly subscribe: Bus['subscribe']

  constructor(
    private readonly url: string,
    private readonly log: Logger,
  ) {
    this.local = localBus(log)
    this.subscribe = this.local.subscribe
  }

  get isLive(): boolean {
    return this.link !== undefined
  }

  async start(): Promise<void> {
    const link = new BusLink(this.url, {
      onEvent: this.local.publish,
      onGap: () => this.announceGap(),
      onLost: (err) => {
        this.log.warn({ err }, 'Lost the link to the other nodes')
        this.link = undefined
        this.announceGap()
        this.reconnecting = this.reconnect()
      },
    })
    await link.open()
    this.link = link
    this.flush()
  }

  publish(topic: string, payload: unknown): void {
    if (this.waiting.length < MAX_WAITING_EVENTS) this.waiting.push([topic, payload])
    else this.lostSome = true
    this.flush()
    this.local.publish(topic, payload)
  }

  onGap(listener: () => void): void {
    this.gapListeners.push(listener)
  }

  async close(): Promise<void> {
    this.isClosed = true
    await this.reconnecting
    await this.sending
    await this.link?.send({ events: [], lostSome: this.lostSome, leaving: true })
    await this.link?.close()
    this.link = undefined
    await this.local.close()
  }

  private flush(): void {
    this.sending ??= this.sendWaiting()
  }

  private async sendWaiting(): Promise<void> {
    // One commit often publishes several events.
    await nextTurn()
    while (this.link && (this.waiting.length > 0 || this.lostSome)) {
      const { lostSome } = this
      this.lostSome = false
      const events = this.waiting.splice(0, MAX_BATCH_EVENTS)
      await this.link.send({ events, lostSome, leaving: false })
    }
    this.sending = undefined
  }

  private async reconnect(): Promise<void> {
    while (!this.isClosed) {
      try {
        await this.start()
        this.log.info('Linked to the other nodes again')
        return this.announceGap()
      } catch {
        await sleep(RECONNECT_MS)
      }
    }
  }

  private announceGap(): void {
    for (const listener of this.gapListeners) listener()
  }
}
