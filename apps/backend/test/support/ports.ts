import { once } from 'node:events'
import { createServer } from 'node:net'

/** For a server that must come back on the same port. Anything else listens on port 0. */
export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const address = server.address()
  await once(server.close(), 'close')
  if (address === null || typeof address === 'string') throw new Error('No free port')
  return address.port
}
