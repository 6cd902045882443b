import { once } from 'node:events'
import { connect } from 'node:net'
import { rm } from 'node:fs/promises'
import { crc32, gzipSync } from 'node:zlib'
import sharp from 'sharp'
import { WebSocket } from 'ws'
import { afterAll, describe, expect, it } from 'vitest'
import { CLOSE_CODE, errorAnswer, SOCKET_PATH, SOCKET_PROTOCOL } from '@romp/shared'
import { REQUESTS_PER_MINUTE } from '../../src/middleware/flood-guard'
import { launchRomp, temporaryFolder } from '../support/command'
import { upload } from '../support/media'
import { healthOf } from '../support/nodes'
import { everyRoute, rawRequest } from '../support/raw-request'
import { signUpAt } from '../support/server'

const MEGABYTE = 1024 * 1024
const WEBSOCKET_CUT_OFF = 1006
const WEBSOCKET_TOO_BIG = 1009

const DATA_DIR = await temporaryFolder()
const server = await launchRomp(['serve'], { DATA_DIR, TRUST_PROXY: 'loopback' }, [
  '--max-old-space-size=192',
])
afterAll(async () => {
  const ended = await server.stop()
  await rm(DATA_DIR, { recursive: true })
  expect(ended).toMatchObject({ code: 0, stderr: '' })
})
const sam = await signUpAt(server.url)()

const nested = (depth: number) => `${'['.repeat(depth)}${']'.repeat(depth)}`

describe('a server with a 192 MB heap', () => {
  const bomb = gzipSync(`{"a":"${'x'.repeat(300 * MEGABYTE)}"}`, { level: 1 })
  const oversized = JSON.stringify({ a: 'x'.repeat(MEGABYTE) })

  it('refuses oversized, compressed, nested and malformed bodies on every route', async () => {
    for (const [name, route] of everyRoute.filter(([, { method }]) => method !== 'GET')) {
      const codeFor = async (body: string | Buffer<ArrayBuffer>, headers = {}) => {
        const { text } = await rawRequest(server.url, sam.token, route, { body, headers })
        return errorAnswer.parse(JSON.parse(text)).error.code
      }
      expect(await codeFor(oversized), name).toBe('too_large')
      expect(await codeFor(bomb, { 'content-encoding': 'gzip' }), name).toBe('too_large')
      expect(await codeFor('{"a":'), name).toBe('invalid_input')
      if (route.body) expect(await codeFor(nested(50_000)), name).toMatch(/invalid_input|forbidden/)
    }
  })

  it('refuses an overlong address on every route', async () => {
    for (const [name, route] of everyRoute) {
      const query = { q: 'x'.repeat(20_000) }
      expect((await rawRequest(server.url, sam.token, route, { query })).status, name).toBe(431)
    }
  })

  it('refuses a small file that claims to be an enormous photo', async () => {
    const create = { width: 8, height: 8, channels: 3, background: 'coral' } as const
    const png = await sharp({ create }).png().toBuffer()
    // The header chunk: width, height, and the checksum over its 17 bytes.
    png.writeUInt32BE(50_000, 16)
    png.writeUInt32BE(50_000, 20)
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29)
    await expect(upload(server, sam, { file: png })).rejects.toMatchObject({ code: 'too_large' })
  })

  it('answers a deeply nested frame with an error, and closes on an oversized one', async () => {
    const socket = await sam.connect()
    socket.ws.send(`{"type":"watch","placeId":${nested(15_000)}}`)
    expect(await socket.next('error')).toMatchObject({ code: 'invalid_input' })
    socket.ws.send('x'.repeat(MEGABYTE))
    expect(await socket.closed).toBe(WEBSOCKET_TOO_BIG)
  })

  it.each([
    ['frames', CLOSE_CODE.overLimit],
    ['pings', WEBSOCKET_CUT_OFF],
  ])('closes a socket that floods it with %s', async (kind, code) => {
    const socket = await sam.connect()
    for (let sent = 0; sent < 20_000; sent++) {
      if (kind === 'pings') socket.ws.ping()
      else socket.send({ type: 'watch.area', west: -1, south: -1, east: 1, north: 1 })
    }
    expect([code, CLOSE_CODE.overLimit]).toContain(await socket.closed)
    expect(await healthOf(server)).toBe(200)
  })

  it('turns a flooding address away from every route and the socket, and serves others', async () => {
    const headers = { 'x-forwarded-for': '203.0.113.7' }
    const flood = connect(Number(new URL(server.url).port), '127.0.0.1').resume()
    const request = 'GET / HTTP/1.1\r\nHost: romp\r\nX-Forwarded-For: 203.0.113.7\r\n'
    flood.write(
      `${request}\r\n`.repeat(REQUESTS_PER_MINUTE) + `${request}Connection: close\r\n\r\n`,
    )
    await once(flood, 'close')

    for (const [name, route] of everyRoute) {
      expect((await rawRequest(server.url, sam.token, route, { headers })).status, name).toBe(429)
    }
    const address = server.url.replace('http', 'ws') + SOCKET_PATH
    const socket = new WebSocket(address, [SOCKET_PROTOCOL, sam.token], { headers })
    expect((await once(socket, 'close'))[0]).toBe(CLOSE_CODE.overLimit)
    expect(await healthOf(server)).toBe(200)
  })
})
