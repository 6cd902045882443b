import { rm } from 'node:fs/promises'
import { expect, it, onTestFinished } from 'vitest'
import { httpClient } from '../support/client'
import { launchRomp, temporaryFolder } from '../support/command'
import { WORLD } from '../support/parks'
import { TestSocket } from '../support/socket'

async function startDemo(DATA_DIR: string) {
  const server = await launchRomp(['demo'], { DATA_DIR })
  const { demo } = await httpClient(server.url)('getServerInfo')
  const [owner] = demo?.accounts ?? []
  if (!owner) throw new Error('The demo offers no account')
  const { token } = await httpClient(server.url)('signInAsSample', { params: owner })
  return { server, owner, token, call: httpClient(server.url, token) }
}

it('starts a living town with something on every tab, and starts it again unchanged', async () => {
  const DATA_DIR = await temporaryFolder()
  onTestFinished(() => rm(DATA_DIR, { recursive: true }))
  const { server, owner, token, call } = await startDemo(DATA_DIR)

  const socket = await TestSocket.open(server.url, token)
  socket.send({ type: 'watch.area', ...WORLD })
  await socket.next('area')
  expect(socket.all('heat').filter(({ count }) => count > 0).length).toBeGreaterThan(10)
  await socket.next('heat', ({ earlier }) => earlier === undefined)
  await socket.close()
  for (const name of ['getFeed', 'listThreads', 'searchProviders', 'listLostReports'] as const) {
    expect((await call(name)).items, name).not.toEqual([])
  }
  const threads = (await call('listThreads')).items.length
  await server.stop()

  const again = await startDemo(DATA_DIR)
  expect(again.owner).toEqual(owner)
  expect((await again.call('listThreads')).items).toHaveLength(threads)
  await again.server.stop()
})
