import fc from 'fast-check'
import { SECOND } from '@romp/shared'
import { expect, it, onTestFinished, vi } from 'vitest'
import { greet } from '../support/chat'
import { Refused } from '../support/client'
import { testDatabase } from '../support/database'
import { through } from '../support/nodes'
import { hasPostgres } from '../support/postgres'
import { startTestServer, type TestServer, type TestUser } from '../support/server'
import type { TestSocket } from '../support/socket'

const PEOPLE = 4
const ACTS = [
  'ping',
  'ping',
  'greet',
  'greet',
  'hide',
  'show',
  'block',
  'unblock',
  'visit',
] as const

const act = fc.record({
  kind: fc.constantFrom(...ACTS),
  who: fc.nat(PEOPLE - 1),
  whom: fc.nat(PEOPLE - 1),
  node: fc.nat(1),
})
type Act = typeof act extends fc.Arbitrary<infer Value> ? Value : never
type Person = TestUser & { socket: TestSocket }

async function perform(kind: Act['kind'], server: TestServer, who: Person, whom: Person) {
  const { call, connect } = through(server, who)
  if (kind === 'ping') return who.socket.send({ type: 'presence.ping' })
  if (kind === 'visit') return (await connect()).close()
  if (kind === 'greet') return greet({ ...who, call }, whom)
  if (kind === 'block' || kind === 'unblock') return call(kind, { params: { userId: whom.id } })
  return call('updateMe', { body: { hideActivity: kind === 'hide' } })
}

/** The dots of an app that had only its socket's events to go by. */
function dotsHeardBy({ socket }: Person) {
  const dots = new Map<string, string>()
  for (const { userId, lastActiveAt } of socket.all('presence')) {
    if (lastActiveAt === null) dots.delete(userId)
    else {
      expect(lastActiveAt >= (dots.get(userId) ?? ''), 'a time moved back').toBe(true)
      dots.set(userId, lastActiveAt)
    }
  }
  return dots
}

async function dotsAnsweredTo({ call }: Person) {
  const { items } = await call('listThreads')
  return new Map(
    items.flatMap(({ peer }) => (peer.lastActiveAt ? [[peer.id, peer.lastActiveAt]] : [])),
  )
}

it.runIf(hasPostgres)(
  'whatever races on two nodes, the dots that sockets were told end equal to the Inbox',
  async () => {
    const { source, drop } = await testDatabase('postgres')
    const database = { source, drop: async () => {} }
    const [a, b] = [await startTestServer({ database }), await startTestServer({ database })]
    onTestFinished(async () => {
      await Promise.all([a.stop(), b.stop()])
      await drop()
    })
    const nodeAt = (index: number) => (index % 2 === 0 ? a : b)
    const people = await Promise.all(
      Array.from({ length: PEOPLE }, async (_, index): Promise<Person> => {
        const user = await a.signUp()
        return { ...user, socket: await through(nodeAt(index), user).connect() }
      }),
    )

    let dotsCompared = 0
    const bursts = fc.sample(fc.array(act, { minLength: 4, maxLength: 8 }), {
      seed: 4,
      numRuns: 40,
    })
    for (const burst of bursts) {
      for (const node of [a, b]) node.clock.advance(SECOND)
      const running = burst.map(async ({ kind, who, whom, node }) => {
        const [actor, other] = [people[who], people[whom]]
        if (!actor || !other) return
        await perform(kind, nodeAt(node), actor, other).catch((error: unknown) => {
          if (!(error instanceof Refused) || error.status >= 500) throw error
        })
      })
      await Promise.all(running)
      for (const person of people) {
        const agree = async () => expect(dotsHeardBy(person)).toEqual(await dotsAnsweredTo(person))
        await vi.waitFor(agree, { timeout: 20 * SECOND, interval: 5 })
        dotsCompared += dotsHeardBy(person).size
      }
    }
    expect(dotsCompared).toBeGreaterThan(20)
  },
)
