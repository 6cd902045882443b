import { once } from 'node:events'
import { WebSocket } from 'ws'
import {
  SOCKET_PATH,
  SOCKET_PROTOCOL,
  type ClientFrame,
  type EventOf,
  type ServerEvent,
} from '@romp/shared'

const WAIT_MS = 20_000

/** A real socket that records what it receives. */
export class TestSocket {
  readonly frames: ServerEvent[][] = []
  readonly closed: Promise<number>
  readonly ws: WebSocket
  private readonly unread: ServerEvent[] = []

  constructor(url: string, token: string) {
    this.ws = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH, [SOCKET_PROTOCOL, token])
    this.closed = new Promise((resolve) => this.ws.on('close', resolve))
    this.ws.on('error', () => undefined)
    this.ws.on('message', (data: Buffer) => {
      const frame = JSON.parse(data.toString()) as ServerEvent[]
      this.frames.push(frame)
      this.unread.push(...frame)
    })
  }

  static async open(url: string, token: string): Promise<TestSocket> {
    const socket = new TestSocket(url, token)
    await socket.next('hello')
    return socket
  }

  send(frame: ClientFrame): void {
    this.ws.send(JSON.stringify(frame))
  }

  /** Every event of a type so far. */
  all<Type extends ServerEvent['type']>(type: Type): EventOf<Type>[] {
    return this.frames.flat().filter((event): event is EventOf<Type> => event.type === type)
  }

  /** Takes the first matching event not yet taken, waiting for it if need be. */
  async next<Type extends ServerEvent['type']>(
    type: Type,
    matches: (event: EventOf<Type>) => boolean = () => true,
  ): Promise<EventOf<Type>> {
    const signal = AbortSignal.timeout(WAIT_MS)
    for (;;) {
      const at = this.unread.findIndex((e) => e.type === type && matches(e as EventOf<Type>))
      if (at >= 0) return this.unread.splice(at, 1)[0] as EventOf<Type>
      await once(this.ws, 'message', { signal }).catch(() => {
        throw new Error(`No ${type} event came. Unread: ${JSON.stringify(this.unread)}`)
      })
    }
  }

  /** Waits until the server has handled this socket's frames, and what it sent has arrived. */
  async settle(): Promise<void> {
    const clientId = crypto.randomUUID()
    this.ws.send(JSON.stringify({ type: 'watch', placeId: 'none:none', clientId }))
    const answer = await this.next('error', (event) => event.clientId === clientId)
    this.frames.splice(
      this.frames.findIndex((frame) => frame.includes(answer)),
      1,
    )
  }

  async close(): Promise<void> {
    this.ws.close()
    await this.closed
  }
}
