import { migratedImage } from './database'
import { startPostgres } from './postgres'

/** With TEST_ENGINE=postgres the whole run shares one private PostgreSQL server. */
export async function setup() {
  if (process.env.TEST_DATABASE_URL) return
  if (process.env.TEST_ENGINE !== 'postgres') {
    await migratedImage()
    return
  }
  const server = await startPostgres()
  process.env.TEST_DATABASE_URL = server.url
  return server.remove
}
