import type { IncomingMessage, Server } from 'node:http'
import { WebSocket, WebSocketServer } from 'ws'
import { CLOSE_CODE, SOCKET_PATH, SOCKET_PROTOCOL } from '@romp/shared'
import type { Context } from '../context'
import { findSession, sessionsEnded } from '../services/accounts/sessions'
import { Connection } from './connection'
import type { Hub } from './hub'

const MAX_FRAME_BYTES = 32 * 1024

const ignore = () => undefined

function tokenOf(request: IncomingMessage): string {
  const offered = request.headers['sec-websocket-protocol']?.split(',') ?? []
  return offered.map((name) => name.trim()).find((name) => name !== SOCKET_PROTOCOL) ?? ''
}

/** Signs sockets in and hands them to the hub. */
export function acceptSockets(server: Server, hub: Hub, ctx: Context): void {
  const sockets = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    clientTracking: false,
    maxPayload: MAX_FRAME_BYTES,
    handleProtocols: (offered) => offered.has(SOCKET_PROTOCOL) && SOCKET_PROTOCOL,
  })

  // The hub closes the sockets of a session that ends, but does not know those still signing in.
  const signingIn = new Set<string[]>()
  sessionsEnded.subscribe(ctx, ({ sessionIds }) => {
    for (const ended of signingIn) ended.push(...sessionIds)
  })

  async function signIn(socket: WebSocket, token: string) {
    const ended: string[] = []
    signingIn.add(ended)
    const session = await findSession(ctx, token).finally(() => signingIn.delete(ended))
    if (socket.readyState !== WebSocket.OPEN) return
    // A browser cannot read the status of a refused handshake, but it can read a close code.
    if (!session || ended.includes(session.id)) {
      return socket.close(CLOSE_CODE.signedOut, 'Sign in again')
    }
    serve(socket, new Connection(socket, session.user.id, session.id))
  }

  function serve(socket: WebSocket, connection: Connection) {
    socket.on('message', (data: Buffer) => void hub.receive(connection, data.toString()))
    socket.on('pong', () => connection.noteHeard())
    socket.on('close', () => hub.remove(connection))
    hub.add(connection)
  }

  function accept(socket: WebSocket, request: IncomingMessage) {
    socket.on('error', ignore)
    socket.pause()
    signIn(socket, tokenOf(request))
      .catch((err: unknown) => {
        ctx.log.error({ err }, 'A socket could not be signed in')
        socket.close(CLOSE_CODE.restarting, 'Try again')
      })
      .finally(() => socket.resume())
  }

  server.on('upgrade', (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, accept),
  )
}
