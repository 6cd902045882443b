import { expect, it, onTestFinished } from 'vitest'
import { MINUTE } from '@romp/shared'
import { ALERT_BATCH } from '../../src/services/rescue/alerts'
import { launchRomp } from '../support/command'
import { testDatabase } from '../support/database'
import { through } from '../support/nodes'
import { hasPostgres } from '../support/postgres'
import { addHomes, reportBody } from '../support/rescue'
import { HOME, startTestServer } from '../support/server'

it.runIf(hasPostgres)('another node finishes the alerts of one killed in mid-batch', async () => {
  const database = await testDatabase('postgres')
  const survivor = await startTestServer({ database })
  onTestFinished(() => survivor.stop())
  if (database.source.kind !== 'postgres') throw new Error('This needs PostgreSQL')
  const { DATA_DIR } = survivor.ctx.settings
  const doomed = await launchRomp(['serve'], { DATA_DIR, DATABASE_URL: database.source.url })
  onTestFinished(async () => void (await doomed.stop('SIGKILL')))
  const { pool } = survivor.database
  const rowsOf = async (query: string) => (await pool.query(query)).rowCount
  const patiently = { timeout: MINUTE }

  // The killed node runs on the real clock.
  survivor.clock.set(new Date())
  const poster = await survivor.signUp()
  const homes = 3 * ALERT_BATCH
  await addHomes(survivor.ctx, homes, HOME)
  // Locking the northernmost home stalls the last batch while it is writing.
  const holder = await pool.connect()
  await holder.query('begin; select from users order by home_lat desc limit 1 for update')
  await through(doomed, poster).call('addLostReport', { body: await reportBody(survivor, poster) })
  await expect
    .poll(
      () =>
        rowsOf(
          `select from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()`,
        ),
      patiently,
    )
    .toBe(1)
  await doomed.stop('SIGKILL')
  expect(await rowsOf('select from notifications')).toBe(homes - 1)
  holder.release(true)

  await expect
    .poll(() => survivor.sweep().then(() => rowsOf('select from pgboss.job')), patiently)
    .toBe(0)
  expect(await rowsOf('select distinct user_id from notifications')).toBe(homes)
  expect(await rowsOf('select from notifications')).toBe(homes)
})
