import {
  CLOSE_CODE,
  SECOND,
  serverEvent,
  SOCKET_PROTOCOL,
  TICK_AFTER_MS,
  type ClientFrame,
  type EventOf,
  type ServerEvent,
} from '@romp/shared'
import { createStore } from 'zustand/vanilla'
import { backoffDelay } from '../lib/backoff'
import { Listeners } from '../lib/listeners'

/** The server ticks after 25 s of silence, so this much means that the connection is dead. */
const SILENCE_LIMIT_MS = TICK_AFTER_MS + 7 * SECOND
export const HELLO_LIMIT_MS = 8 * SECOND
export const LONGEST_RECONNECT_MS = 15 * SECOND

export type SocketStatus = 'live' | 'reconnecting' | 'offline'

/** The part of a WebSocket that is used here. */
export interface Wire {
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void
  addEventListener(type: 'close', listener: (event: { code?: number }) => void): void
  addEventListener(type: 'open' | 'error', listener: () => void): void
  send(data: string): void
  close(): void
}

interface Surroundings {
  url: string
  WebSocket: new (url: string, protocols: string[]) => Wire
  random: () => number
  onTokenRefused: (token: string) => void
}

const isType = <Type extends ServerEvent['type']>(
  event: ServerEvent,
  type: Type,
): event is EventOf<Type> => event.type === type

/** Events that this version of the app does not know are skipped. */
function eventsOf(data: unknown): ServerEvent[] {
  try {
    const frame: unknown = JSON.parse(String(data))
    return Array.isArray(frame)
      ? frame.flatMap((item) => serverEvent.safeParse(item).data ?? [])
      : []
  } catch {
    return []
  }
}

/**
 * The one connection to the server. It is `live` from the server's `hello` until the wire closes or
 * falls silent, `offline` while there is no network or no session, and `reconnecting` otherwise.
 * One timer runs at a time: the watchdog while there is a wire, and the backoff while there is none.
 */
export class LiveSocket {
  readonly status = createStore<SocketStatus>(() => 'offline')
  private readonly events = new Listeners<[ServerEvent]>()
  private readonly opens = new Listeners()
  private token?: string
  private wire?: Wire
  private timer?: ReturnType<typeof setTimeout>
  private online = true
  private failures = 0
  private heardAt = 0

  constructor(private readonly surroundings: Surroundings) {}

  get isLive() {
    return this.status.getState() === 'live'
  }

  on<Type extends ServerEvent['type']>(type: Type, listener: (event: EventOf<Type>) => void) {
    return this.events.add((event) => {
      if (isType(event, type)) listener(event)
    })
  }

  /** Runs on every connection, and now if there is one. The server forgets subscriptions. */
  onOpen(listener: () => void) {
    if (this.isLive) listener()
    return this.opens.add(listener)
  }

  /** False when not live. Nothing is buffered: what must arrive goes through the outbox. */
  send(frame: ClientFrame): boolean {
    if (this.isLive) this.wire?.send(JSON.stringify(frame))
    return this.isLive
  }

  start(token: string) {
    this.token = token
    this.restart()
  }

  stop() {
    this.token = undefined
    this.restart()
  }

  setOnline(online: boolean) {
    if (online === this.online) return
    this.online = online
    this.restart()
  }

  /** For a return to the foreground, since timers stand still while a phone app is suspended. */
  wake() {
    const silentFor = Date.now() - this.heardAt
    if (!this.isLive || silentFor > TICK_AFTER_MS) this.restart()
    else this.after(SILENCE_LIMIT_MS - silentFor, () => this.retry())
  }

  private restart() {
    this.failures = 0
    this.connect()
  }

  private connect() {
    this.hangUp()
    const { token, online, surroundings } = this
    this.status.setState(token && online ? 'reconnecting' : 'offline')
    if (!token || !online) return

    const wire = new surroundings.WebSocket(surroundings.url, [SOCKET_PROTOCOL, token])
    this.wire = wire
    this.after(HELLO_LIMIT_MS, () => this.retry())
    // Android ignores `close` on a socket that is still connecting, and opens it all the same.
    wire.addEventListener('open', () => {
      if (wire !== this.wire) wire.close()
    })
    wire.addEventListener('message', ({ data }) => {
      if (wire === this.wire) this.receive(data)
    })
    // A close follows every error.
    wire.addEventListener('error', () => undefined)
    wire.addEventListener('close', ({ code }) => {
      if (wire !== this.wire) return
      if (code === CLOSE_CODE.signedOut) {
        this.stop()
        surroundings.onTokenRefused(token)
      } else this.retry(code === CLOSE_CODE.overLimit ? Infinity : this.failures)
    })
  }

  private receive(data: unknown) {
    this.heardAt = Date.now()
    this.after(SILENCE_LIMIT_MS, () => this.retry())
    for (const event of eventsOf(data)) {
      this.events.emit(event)
      if (event.type !== 'hello') continue
      this.failures = 0
      this.status.setState('live')
      this.opens.emit()
    }
  }

  private retry(failures = this.failures) {
    this.hangUp()
    this.failures += 1
    this.after(backoffDelay(failures, LONGEST_RECONNECT_MS, this.surroundings.random), () =>
      this.connect(),
    )
    this.status.setState('reconnecting')
  }

  private hangUp() {
    const { wire } = this
    this.wire = undefined
    clearTimeout(this.timer)
    wire?.close()
  }

  private after(delayMs: number, act: () => void) {
    clearTimeout(this.timer)
    this.timer = setTimeout(act, delayMs)
  }
}
