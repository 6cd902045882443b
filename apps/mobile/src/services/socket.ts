import { SOCKET_PATH } from '@romp/shared'
import { tokenRefusals } from '@/store/session'
import { LiveSocket } from './live-socket'
import { SERVER_URL } from './server-address'

export const socket = new LiveSocket({
  url: SERVER_URL.replace(/^http/, 'ws') + SOCKET_PATH,
  WebSocket,
  random: Math.random,
  onTokenRefused: (token) => tokenRefusals.emit(token),
})
