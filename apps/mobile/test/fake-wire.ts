import type { ProducedEvent } from '@romp/shared'

type Listener = (event: { data: unknown; code?: number }) => void

/** A WebSocket whose other end is the test. */
export class FakeWire {
  static readonly all: FakeWire[] = []
  readonly sent: unknown[] = []
  closed = false
  private readonly listeners = new Map<string, Listener>()

  constructor(
    readonly url: string,
    readonly protocols: string[],
  ) {
    FakeWire.all.push(this)
  }

  static get latest(): FakeWire {
    const wire = FakeWire.all.at(-1)
    if (!wire) throw new Error('The app has not connected')
    return wire
  }

  addEventListener(type: string, listener: Listener) {
    this.listeners.set(type, listener)
  }

  send(data: string) {
    this.sent.push(JSON.parse(data))
  }

  close() {
    this.closed = true
  }

  open() {
    this.closed = false
    this.listeners.get('open')?.({ data: undefined })
  }

  deliver(...events: ProducedEvent[]) {
    this.deliverText(JSON.stringify(events))
  }

  deliverText(data: string) {
    this.listeners.get('message')?.({ data })
  }

  drop(code = 1006) {
    this.listeners.get('close')?.({ data: undefined, code })
  }
}
