import { z } from 'zod'
import { clientFrame, CLOSE_CODE, SECOND, type ReceivedFrame } from '@romp/shared'
import type { Context } from '../context'
import { asRefusal, parsed, Refusal } from '../errors'
import { metricsOf } from '../metrics'
import { UnderWay } from '../runtime/under-way'
import { sessionsEnded } from '../services/accounts/sessions'
import type { Connection } from './connection'
import { dismissGradually } from './dismissal'
import { SetMap } from './set-map'
import { encodeEvent, frameOf, framesForPeople } from './tell'

const MAX_SOCKETS_PER_ACCOUNT = 20
const FINISH_FRAMES_WITHIN_MS = 5 * SECOND

type FrameType = ReceivedFrame['type']
type FrameOf<Type extends FrameType> = Extract<ReceivedFrame, { type: Type }>
type FrameHandler<Frame> = (connection: Connection, frame: Frame) => void | Promise<void>

const withClientId = z.object({ clientId: z.string().max(40) })

function readJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    throw new Refusal('invalid_input', 'A frame must be one JSON object with a `type`')
  }
}

/** This node's sockets, and the handlers that features have for their frames. */
export class Hub {
  readonly connections = new Set<Connection>()
  private readonly byUser = new SetMap<string, Connection>()
  private readonly frameHandlers = new Map<FrameType, FrameHandler<ReceivedFrame>>()
  private readonly openHandlers: ((connection: Connection) => void)[] = []
  private readonly closeHandlers: ((connection: Connection) => void)[] = []
  private readonly timer = setInterval(() => this.passSecond(), SECOND)
  private readonly frames = new UnderWay()
  private isClosing = false

  constructor(private readonly ctx: Context) {
    ctx.bus.onGap(() => {
      metricsOf(ctx).gaps.inc()
      void this.dismissAll(CLOSE_CODE.resync, 'Events may have been missed')
    })
    framesForPeople.subscribe(ctx, ({ userIds, frame }) => {
      for (const userId of userIds) for (const each of this.socketsOf(userId)) each.write(frame)
    })
    sessionsEnded.subscribe(ctx, ({ userId, sessionIds }) => {
      for (const each of this.socketsOf(userId)) {
        if (sessionIds.includes(each.sessionId)) each.close(CLOSE_CODE.signedOut, 'Signed out')
      }
    })
  }

  /** A socket is let in only while this node can keep it up to date. */
  get isAdmitting(): boolean {
    return !this.isClosing && this.ctx.bus.isLive
  }

  socketsOf(userId: string): ReadonlySet<Connection> {
    return this.byUser.get(userId)
  }

  /** A handler runs in its socket's turn. A Refusal that it throws becomes an `error` event. */
  onFrame<Type extends FrameType>(type: Type, handler: FrameHandler<FrameOf<Type>>): void {
    this.frameHandlers.set(type, handler as FrameHandler<ReceivedFrame>)
  }

  onOpen(handler: (connection: Connection) => void): void {
    this.openHandlers.push(handler)
  }

  onClose(handler: (connection: Connection) => void): void {
    this.closeHandlers.push(handler)
  }

  add(connection: Connection): void {
    const sockets = this.socketsOf(connection.userId)
    if (sockets.size >= MAX_SOCKETS_PER_ACCOUNT) {
      const oldest = [...sockets].find((each) => each.isOpen)
      oldest?.close(CLOSE_CODE.overLimit, 'Too many sockets')
    }
    this.connections.add(connection)
    this.byUser.add(connection.userId, connection)
    connection.send({ type: 'hello', serverTime: this.ctx.clock.now() })
    for (const handler of this.openHandlers) handler(connection)
  }

  remove(connection: Connection): void {
    if (connection.wasTooSlow) metricsOf(this.ctx).slowSockets.inc()
    this.connections.delete(connection)
    this.byUser.delete(connection.userId, connection)
    for (const handler of this.closeHandlers) handler(connection)
  }

  async receive(connection: Connection, text: string): Promise<void> {
    if (!connection.admitFrame()) return
    let sent: unknown
    this.frames.begin()
    try {
      sent = readJson(text)
      const frame = parsed(clientFrame, sent)
      await connection.inTurn(async () => this.frameHandlers.get(frame.type)?.(connection, frame))
    } catch (err) {
      const { code, message, context } = asRefusal(err)
      if (code === 'internal') this.ctx.log.error({ err }, 'A frame failed')
      const clientId = withClientId.safeParse(sent).data?.clientId
      connection.send({ type: 'error', code, message, context, clientId })
    } finally {
      this.frames.end()
    }
  }

  async close(): Promise<void> {
    this.isClosing = true
    await this.dismissAll(CLOSE_CODE.restarting, 'Restarting')
    await this.frames.finished(FINISH_FRAMES_WITHIN_MS)
    clearInterval(this.timer)
  }

  private dismissAll(code: number, reason: string): Promise<void> {
    return dismissGradually(this.connections, (each) => each.close(code, reason))
  }

  private passSecond(): void {
    const tick = frameOf([encodeEvent({ type: 'tick', serverTime: this.ctx.clock.now() })])
    for (const each of this.connections) each.passSecond(tick)
  }
}
