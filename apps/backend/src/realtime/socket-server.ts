import type { IncomingMessage, Server } from 'node:http'
import { WebSocket, WebSocketServer } from 'ws'
import { CLOSE_CODE, SECOND, SOCKET_PATH, SOCKET_PROTOCOL } from '@romp/shared'
import type { Context } from '../context'
import type { FloodGuard } from '../middleware/flood-guard'
import { findSession, sessionsEnded } from '../services/accounts/sessions'
import { Connection } from './connection'
import type { Hub } from './hub'

const MAX_FRAME_BYTES = 32 * 1024

/** A peer that ignores our close frame is cut off. The option is newer than ws's types. */
const CLOSE_PROMPTLY = { closeTimeout: 3 * SECOND }

const ignore = () => undefined

function tokenOf(request: IncomingMessage): string {
  const offered = request.headers['sec-websocket-protocol']?.split(',') ?? []
  return offered.map((name) => name.trim()).find((name) => name !== SOCKET_PROTOCOL) ?? ''
}

/** Signs sockets in and hands them to the hub. */
export function acceptSockets(server: Server, hub: Hub, guard: FloodGuard, ctx: Context): void {
  const sockets = new WebSocketServer({
    ...CLOSE_PROMPTLY,
    noServer: true,
    path: SOCKET_PATH,
    clientTracking: false,
    perMessageDeflate: false,
    maxPayload: MAX_FRAME_BYTES,
    handleProtocols: (offered) => offered.has(SOCKET_PROTOCOL) && SOCKET_PROTOCOL,
  })

  // The hub closes the sockets of a session that ends, but does not know those still signing in.
  const signingIn = new Set<string[]>()
  sessionsEnded.subscribe(ctx, ({ sessionIds }) => {
    for (const ended of signingIn) ended.push(...sessionIds)
  })

  async function signIn(socket: WebSocket, request: IncomingMessage) {
    if (!(await guard.admitsSocket(request))) {
      return socket.close(CLOSE_CODE.overLimit, 'Too many requests')
    }
    const ended: string[] = []
    signingIn.add(ended)
    const session = await findSession(ctx, tokenOf(request)).finally(() => signingIn.delete(ended))
    if (socket.readyState !== WebSocket.OPEN) return
    // A browser cannot read the status of a refused handshake, but it can read a close code.
    if (!session || ended.includes(session.id)) {
      return socket.close(CLOSE_CODE.signedOut, 'Sign in again')
    }
    if (!hub.isAdmitting) return socket.close(CLOSE_CODE.restarting, 'Try again')
    serve(socket, new Connection(socket, request.socket, session.user.id, session.id))
  }

  function serve(socket: WebSocket, connection: Connection) {
    socket.on('message', (data: Buffer) => void hub.receive(connection, data.toString()))
    // Each ping is answered, so pings count against the limit as any frame does.
    socket.on('ping', () => connection.admitFrame())
    socket.on('pong', () => connection.admitFrame())
    socket.on('close', () => hub.remove(connection))
    hub.add(connection)
  }

  function accept(socket: WebSocket, request: IncomingMessage) {
    socket.on('error', ignore)
    socket.pause()
    signIn(socket, request)
      .catch((err: unknown) => {
        ctx.log.warn({ err }, 'A socket could not be signed in')
        socket.close(CLOSE_CODE.restarting, 'Try again')
      })
      .finally(() => socket.resume())
  }

  server.on('upgrade', (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, accept),
  )
}
