import { afterAll } from 'vitest'
import { startTestServer, type TestServerOptions } from './server'

/** One server for a test file: `const server = await serverForFile()` at its top. */
export async function serverForFile(options?: TestServerOptions) {
  const server = await startTestServer(options)
  afterAll(() => server.stop())
  return server
}
