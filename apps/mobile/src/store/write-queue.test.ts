import { MINUTE } from '@romp/shared'
import fc from 'fast-check'
import { ApiError, networkError } from '../services/api-error'
import type { KeyValues } from '../services/storage-types'
import { LONGEST_RETRY_MS, WriteQueue, type Sender } from './write-queue'

jest.useFakeTimers()

const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms)
const never = () => new Promise<never>(() => undefined)

let ids = 0

async function start(
  send: Sender['send'],
  disk = new Map<string, string>(),
  network = { online: true },
) {
  const storage: KeyValues = {
    getItem: (key) => Promise.resolve(disk.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void disk.set(key, value)),
    removeItem: (key) => Promise.resolve(void disk.delete(key)),
    getAllKeys: () => Promise.resolve([...disk.keys()].reverse()),
  }
  const queue = new WriteQueue({
    now: Date.now,
    newId: () => `id${++ids}`,
    random: () => 0.5,
    isOnline: () => network.online,
  })
  queue.define('note', { send })
  await queue.open(storage)
  queue.flush()
  const add = (payload: unknown, lane = 'a', subject?: string) =>
    queue.add({ kind: 'note', lane, payload, subject })
  const shown = () => queue.writes.getState().map(({ payload, state }) => [payload, state])
  return { queue, add, shown, disk, network }
}

test('a stalled lane holds up only itself', async () => {
  const { add, shown } = await start((payload) => (payload === 'a1' ? never() : Promise.resolve()))
  add('a1')
  add('a2')
  add('b1', 'b')
  await settle()
  expect(shown()).toEqual([
    ['a1', 'sending'],
    ['a2', 'waiting'],
  ])
})

test('killed mid-send, a write resumes with its client id and saved progress', async () => {
  const first = await start((_, { save }) => save('uploaded').then(never))
  const id = first.add('picked')
  await settle()
  first.disk.set('write.torn', '{"id":')

  const send = jest.fn(() => Promise.resolve())
  const second = await start(send, first.disk)
  await settle()
  expect(send.mock.calls).toEqual([['uploaded', expect.objectContaining({ clientId: id })]])
  expect(second.shown()).toEqual([])
})

test('a refusal fails one write, which can be retried or discarded', async () => {
  let refusing = true
  const { queue, add, shown, disk } = await start((payload) =>
    refusing && payload !== 'fine'
      ? Promise.reject(new ApiError('forbidden', 'No'))
      : Promise.resolve(),
  )
  const [kept, dropped] = [add('kept'), add('dropped'), add('fine')]
  await settle(MINUTE)
  expect(shown()).toEqual([
    ['kept', 'failed'],
    ['dropped', 'failed'],
  ])
  queue.discard(dropped)
  refusing = false
  queue.retry(kept)
  await settle()
  expect([shown(), disk.size]).toEqual([[], 0])
})

test('a rate limit is waited out', async () => {
  const retryAt = new Date(Date.now() + 5 * MINUTE).toISOString()
  const send = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('rate_limited', 'Slow down', { retryAt }))
  const { add } = await start(send)
  add('note')
  await settle(5 * MINUTE - 1)
  expect(send).toHaveBeenCalledTimes(1)
  await settle(1)
  expect(send).toHaveBeenCalledTimes(2)
})

test('a newer write replaces a waiting one about the same subject', async () => {
  const sent: unknown[] = []
  const { queue, add, network } = await start((payload) => Promise.resolve(sent.push(payload)))
  network.online = false
  add('like', 'a', 'post')
  add('like another', 'a', 'other post')
  add('unlike', 'a', 'post')
  network.online = true
  queue.flush()
  await settle()
  expect(sent).toEqual(['like another', 'unlike'])
})

test('through lost requests, lost answers and kills, each write arrives and in its order', async () => {
  const steps = fc.array(fc.constantFrom('a', 'b', 'c', 'wait', 'kill', 'network'), {
    maxLength: 40,
  })
  const fates = fc.array(fc.constantFrom('ok', 'lost request', 'lost answer'), { maxLength: 15 })
  const property = fc.asyncProperty(steps, fates, async (plan, luck) => {
    const pending = [...luck]
    const arrived = new Map<string, unknown>()
    const send: Sender['send'] = async (payload, { clientId }) => {
      const fate = pending.shift() ?? 'ok'
      if (fate !== 'lost request') arrived.set(clientId, payload)
      await new Promise((resolve) => setTimeout(resolve, 100))
      if (fate !== 'ok') throw networkError()
    }
    let app = await start(send)
    const made: string[] = []
    for (const step of plan) {
      if (step === 'wait') await settle(150)
      else if (step === 'network') app.network.online = !app.network.online
      else if (step === 'kill') {
        jest.clearAllTimers()
        app = await start(send, new Map(app.disk), app.network)
      } else app.add(`${step}${made.push(`${step}${made.length + 1}`)}`, step)
      await settle()
    }
    app.network.online = true
    app.queue.flush()
    await settle((luck.length + 1) * LONGEST_RETRY_MS)

    for (const lane of 'abc') {
      const inLane = (payload: unknown) => String(payload).startsWith(lane)
      expect([...arrived.values()].filter(inLane)).toEqual(made.filter(inLane))
    }
    expect(app.disk.size).toBe(0)
  })
  await fc.assert(property, { seed: 1, numRuns: 60 })
})
