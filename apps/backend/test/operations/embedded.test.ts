import path from 'node:path'
import { describe, expect, it } from 'vitest'
import { DurableFS } from '../../src/db/embedded/durable-fs'
import { startPglite } from '../../src/db/embedded/pglite'
import { runRomp } from '../support/command'
import { through } from '../support/nodes'
import { walker } from '../support/parks'
import { addParkAs, dataFolder, serveForTest } from '../support/processes'

describe('the embedded database', () => {
  it('flushes each commit to the disk', async () => {
    const dir = path.join(await dataFolder(), 'database')
    const pglite = await startPglite({ kind: 'embedded', dir })
    const syncs = () => (pglite.fs instanceof DurableFS ? pglite.fs.syncs : NaN)
    await pglite.exec('create table notes (id int)')
    for (const id of [1, 2, 3]) {
      const before = syncs()
      await pglite.query('insert into notes values ($1)', [id])
      expect(syncs()).toBeGreaterThan(before)
    }
    await pglite.close()
  })

  it('keeps a second server out, and every acknowledged check-in through kill -9', async () => {
    const variables = { DATA_DIR: await dataFolder(), RATE_LIMIT_FACTOR: '1000' }
    const first = await serveForTest(variables)
    const second = await runRomp(['serve'], variables)
    expect(second.code).toBe(1)
    expect(second.stderr).toMatch(/^Another process is using the database in /)

    const viewer = await first.signUp()
    const park = await addParkAs(viewer)
    const walkers = await Promise.all(Array.from({ length: 20 }, () => walker(first)))
    const acknowledged: string[] = []
    await Promise.allSettled(
      walkers.map(async (each) => {
        const { id } = await each.checkIn(park.id)
        if (acknowledged.push(id) === 8) await first.stop('SIGKILL')
      }),
    )
    expect(acknowledged.length).toBeGreaterThanOrEqual(8)

    const restarted = await serveForTest(variables)
    const roster = await through(restarted, viewer).call('getRoster', { params: { id: park.id } })
    expect(roster.items.map((item) => item.checkInId)).toEqual(expect.arrayContaining(acknowledged))
    expect(roster.count).toBe(roster.items.length)
    expect(await restarted.stop()).toMatchObject({ code: 0, stderr: '' })
  })
})
