import { httpClient } from './client'
import type { TestUser } from './server'
import { TestSocket } from './socket'

/** The same signed-in person, talking to another server. */
export const through = ({ url }: { url: string }, { token }: Pick<TestUser, 'token'>) => ({
  call: httpClient(url, token),
  connect: () => TestSocket.open(url, token),
})

export const healthOf = async ({ url }: { url: string }) => (await fetch(`${url}/health`)).status
