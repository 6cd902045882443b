import { MINUTE, presenceAt, SECOND } from '@romp/shared'
import { expect, it } from 'vitest'
import { chatDemo } from '../../src/demo/chat'
import { CHARACTERS, REPLIES } from '../../src/demo/chat-script'
import { seededRandom } from '../../src/demo/random'
import { say } from '../support/chat'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()

const [owner, friend] = await Promise.all([server.signUp(), server.signUp()])
const crowd = await Promise.all(CHARACTERS.map(() => server.signUp()))
const cast = { accounts: { owner, friend }, crowd, random: seededRandom(1) }
await chatDemo.seed(server.ctx, cast)
const simulation = chatDemo.simulate(server.ctx, cast)

async function pass(ms: number) {
  server.clock.advance(ms)
  for (const sweep of simulation) await sweep.run(server.ctx, server.clock.now())
}

it('has threads in all three states at any time, with people coming and going', async () => {
  const pictures = new Set<string>()
  for (let step = 0; step < 20; step++) {
    const now = server.clock.now().getTime()
    const levels = (await owner.call('listThreads')).items.flatMap(({ peer }) =>
      peer.lastActiveAt ? presenceAt(Date.parse(peer.lastActiveAt), now).level : [],
    )
    expect(new Set(levels)).toEqual(new Set(['active', 'recent', 'away']))
    pictures.add(levels.join())
    await pass(7 * MINUTE)
  }
  expect(pictures.size).toBeGreaterThan(3)
})

it('has someone who is written to come online, type and reply', async () => {
  const thread = (await owner.call('listThreads')).items.at(-1)
  const socket = await owner.connect()
  await socket.settle()
  await say(owner, thread?.id ?? '', 'Are you back?')
  for (let second = 0; second < 5; second++) await pass(SECOND)
  await socket.next('presence', ({ userId }) => userId === thread?.peer.id)
  await socket.next('typing')
  const { message } = await socket.next('message', (event) => event.message.senderId !== owner.id)
  expect(REPLIES).toContain(message.body)
})
