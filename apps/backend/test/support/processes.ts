import { execFileSync } from 'node:child_process'
import { mkdir, rm } from 'node:fs/promises'
import path from 'node:path'
import { onTestFinished } from 'vitest'
import { launchRomp, temporaryFolder } from './command'
import { migratedImage } from './database'
import { HOME, signUpAt, type TestUser } from './server'

/** A DATA_DIR for this test. Its embedded database is already made, which saves seconds. */
export async function dataFolder({ withDatabase = true } = {}): Promise<string> {
  const dir = await temporaryFolder()
  onTestFinished(() => rm(dir, { recursive: true, force: true, maxRetries: 3 }))
  if (withDatabase) {
    const database = path.join(dir, 'database')
    await mkdir(database)
    execFileSync('tar', ['-xf', await migratedImage(), '-C', database], { stdio: 'ignore' })
  }
  return dir
}

/** `romp serve` in a process of its own, for this test. */
export async function serveForTest(variables: Record<string, string>, nodeFlags?: string[]) {
  const server = await launchRomp(['serve'], variables, nodeFlags)
  onTestFinished(async () => void (await server.stop('SIGKILL')))
  return { ...server, signUp: signUpAt(server.url) }
}

/** Parks with different numbers are too far apart to be taken for one. */
export function addParkAs(user: TestUser, number = 0) {
  const point = { ...HOME, lat: HOME.lat + number / 100 }
  return user.call('addPark', {
    body: { clientId: crypto.randomUUID(), name: 'Elm Run', ...point },
  })
}
