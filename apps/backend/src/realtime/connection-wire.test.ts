import { once } from 'node:events'
import type { IncomingMessage } from 'node:http'
import type { AddressInfo } from 'node:net'
import { expect, it } from 'vitest'
import { WebSocket, WebSocketServer } from 'ws'
import { onTheWire } from './connection-wire'

it('makes frames that a client reads, on both sides of each change of header', async () => {
  const texts = [0, 121, 122, 65_531, 65_532].flatMap((length) => {
    const text = `🐕${'x'.repeat(length)}`
    return [text, text]
  })
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 })
  server.on('connection', (socket: WebSocket, request: IncomingMessage) => {
    for (const text of texts) request.socket.write(onTheWire(text))
    socket.close()
  })
  await once(server, 'listening')
  const client = new WebSocket(`ws://127.0.0.1:${(server.address() as AddressInfo).port}`)
  const heard: unknown[] = []
  client.addEventListener('message', ({ data }) => heard.push(data))
  await once(client, 'close')
  server.close()
  expect(heard).toEqual(texts)
})
