import { randomUUID } from 'node:crypto'
import type { TestServer, TestUser } from './server'
import type { TestSocket } from './socket'

export const say = (user: Pick<TestUser, 'call'>, id: string, body: string) =>
  user.call('sendMessage', { params: { id }, body: { clientId: randomUUID(), body } })

/** Opens the thread of two people, and has the first say hello in it. */
export async function greet(from: TestUser, to: { id: string }, body = 'Hello') {
  const { id } = await from.call('openThread', { body: { userId: to.id } })
  await say(from, id, body)
  return id
}

/** Two people whose thread holds one message, from Kim. */
export async function chatPair(server: Pick<TestServer, 'signUp'>) {
  const [sam, kim] = await Promise.all([server.signUp('Sam'), server.signUp('Kim')])
  return { sam, kim, threadId: await greet(kim, sam) }
}

export async function ping(socket: TestSocket): Promise<void> {
  socket.send({ type: 'presence.ping' })
  await socket.settle()
}
