import { z } from 'zod'
import { chatEvents, chatFrames } from '../chat'
import { notificationEvents } from '../notifications'
import { parkEvents, parkFrames } from '../parks'
import { peopleEvents } from '../people'
import { SECOND } from '../time'
import { errorCode, errorContext } from './errors'
import { time } from './fields'

export const SOCKET_PATH = '/ws'

/** The first subprotocol. The second is the session token. */
export const SOCKET_PROTOCOL = 'romp'

/** The server sends `tick` after this long without a frame, since a browser cannot see pings. */
export const TICK_AFTER_MS = 25 * SECOND

export const CLOSE_CODE = {
  /** The token is wrong, or its session has ended. Reconnecting will not help. */
  signedOut: 4401,
  /** The client sent frames faster than the limit, or holds too many sockets. */
  overLimit: 4429,
  /** The server may have missed events, or the client fell behind. Reconnect and take snapshots. */
  resync: 4409,
  restarting: 1012,
} as const

/** A client frame is one of these. */
export const clientFrame = z.discriminatedUnion('type', [...parkFrames, ...chatFrames])

/** A server frame is an array of these. */
export const serverEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), serverTime: time }).describe('The first event on a socket.'),
  z.object({ type: z.literal('tick'), serverTime: time }).describe('Sent after 25 s of silence.'),
  z
    .object({
      type: z.literal('error'),
      code: errorCode,
      message: z.string(),
      context: errorContext.optional(),
      /** Of the refused frame, when it had one. */
      clientId: z.string().optional(),
    })
    .describe('A frame was refused. The socket stays open.'),
  ...peopleEvents,
  ...notificationEvents,
  ...parkEvents,
  ...chatEvents,
])

export type ClientFrame = z.input<typeof clientFrame>
export type ReceivedFrame = z.output<typeof clientFrame>
export type ProducedEvent = z.input<typeof serverEvent>
export type ServerEvent = z.output<typeof serverEvent>
export type EventOf<Type extends ServerEvent['type']> = Extract<ServerEvent, { type: Type }>
