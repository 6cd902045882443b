import { once } from 'node:events'
import { request } from 'node:http'
import { describe, expect, it, onTestFinished } from 'vitest'
import { CLOSE_CODE, routes } from '@romp/shared'
import { dismissGradually } from '../../src/realtime/dismissal'
import { freePort } from '../support/ports'
import { serverForFile } from '../support/use-server'

const METRICS_PORT = String(await freePort())
const server = await serverForFile({
  settings: { METRICS_PORT, TRUST_PROXY: 'loopback', RATE_LIMIT_FACTOR: '1' },
})
const metrics = async () => (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text()

describe('metrics', () => {
  it('are on their own port only, and name routes but never paths', async () => {
    const sam = await server.signUp()
    const socket = await sam.connect()
    await sam.call('getUser', { params: { id: sam.id } })
    await expect.poll(metrics).toContain('route="/users/:id",status="200"')
    expect(await metrics()).toContain('romp_sockets 1\n')
    expect(await metrics()).not.toContain(sam.id)
    expect((await fetch(`${server.url}/metrics`)).status).toBe(404)
    await socket.close()
  })
})

describe('a client that stops reading', () => {
  it('is dropped rather than buffered for, and others are not held up', async () => {
    const [slow, quick] = [await server.signUp(), await server.signUp()]
    const [stalled, healthy] = [await slow.connect(), await quick.connect()]
    onTestFinished(() => stalled.ws.terminate())
    stalled.ws.pause()
    const [connection] = server.hub.socketsOf(slow.id)
    const megabyte = ' '.repeat(1024 * 1024)
    // The kernel's own buffers take the first few.
    for (let sent = 0; sent < 64; sent++) connection?.write(megabyte)

    await expect.poll(() => server.hub.socketsOf(slow.id).size).toBe(0)
    expect(await metrics()).toContain('romp_slow_sockets_total 1\n')
    await healthy.settle()
  })
})

describe('addresses', () => {
  const signIn = async (forwardedFor: string) => {
    const response = await fetch(`${server.url}/auth/session`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
      body: JSON.stringify({ email: `${crypto.randomUUID()}@example.com`, password: 'wrong' }),
    })
    return response.status
  }
  const useUpLimits = () =>
    server.database.pool.query('update rate_counters set used = $1', [routes.signIn.limit.count])

  it("are a trusted proxy's last word, not what the client claimed before it", async () => {
    expect(await signIn('203.0.113.1')).toBe(401)
    await useUpLimits()
    expect(await signIn('203.0.113.1')).toBe(429)
    expect(await signIn('203.0.113.9, 203.0.113.1')).toBe(429)
    expect(await signIn('203.0.113.2')).toBe(401)
  })

  it('ignore the header when no proxy is trusted', async () => {
    await server.restart(() => (server.ctx.settings.TRUST_PROXY = undefined))
    expect(await signIn('203.0.113.3')).toBe(401)
    await useUpLimits()
    expect(await signIn('203.0.113.4')).toBe(429)
    await server.database.pool.query('delete from rate_counters')
  })
})

describe('stopping', () => {
  it('finishes a request in hand, and tells sockets to come back', async () => {
    const sam = await server.signUp()
    const socket = await sam.connect()
    const headers = {
      authorization: `Bearer ${sam.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    }
    const slow = request(`${server.url}/me`, { method: 'PATCH', headers, agent: false })
    await once(slow, 'continue')

    const restarted = server.restart()
    expect(await socket.closed).toBe(CLOSE_CODE.restarting)
    const [response] = await once(slow.end('{"displayName":"Late"}'), 'response')
    expect(response.resume().statusCode).toBe(200)
    await restarted
  })

  it('sends a crowd away in steps', async () => {
    const crowd = Array.from({ length: 200 }, (_, n) => n)
    const closed: number[] = []
    const done = dismissGradually(crowd, (each) => closed.push(each))
    expect(closed).toHaveLength(50)
    await done
    expect(closed).toEqual(crowd)
  })
})
