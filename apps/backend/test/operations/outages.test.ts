import { execFileSync } from 'node:child_process'
import { sql } from 'drizzle-orm'
import { describe, expect, it, onTestFinished } from 'vitest'
import { CLOSE_CODE } from '@romp/shared'
import { uploadPhoto } from '../support/media'
import { healthOf } from '../support/nodes'
import { walker } from '../support/parks'
import { hasPostgres, startPostgres } from '../support/postgres'
import { addParkAs, dataFolder, serveForTest } from '../support/processes'
import { startTestServer } from '../support/server'

describe.runIf(process.platform === 'linux')('a disk that takes no more', () => {
  it('refuses writes clearly, loses nothing, and recovers without a restart', async () => {
    const server = await serveForTest({ DATA_DIR: await dataFolder() })
    // The kernel fails every write past this size, and setting it needs no privileges.
    const limitFiles = (bytes: string) =>
      execFileSync('prlimit', ['--pid', String(server.pid), `--fsize=${bytes}:`])
    const [sam, kim] = [await walker(server), await walker(server)]
    const park = await addParkAs(sam)
    const before = await sam.checkIn(park.id)

    limitFiles('0')
    await expect(uploadPhoto(server, kim)).rejects.toMatchObject({ status: 503 })
    await expect(kim.checkIn(park.id)).rejects.toMatchObject({ status: 503, code: 'unavailable' })
    expect((await fetch(`${server.url}/health/live`)).status).toBe(200)

    limitFiles('unlimited')
    await expect.poll(() => healthOf(server)).toBe(200)
    const after = await kim.checkIn(park.id)
    await uploadPhoto(server, kim)
    const { items } = await sam.roster(park.id)
    expect(items.map((item) => item.checkInId).sort()).toEqual([before.id, after.id].sort())
  })
})

describe.runIf(hasPostgres)('a PostgreSQL that is down', () => {
  it('answers 503, lets no socket think it is live, and recovers by itself', async () => {
    const postgres = await startPostgres()
    const server = await startTestServer({
      database: { source: { kind: 'postgres', url: postgres.url }, drop: postgres.remove },
      settings: { LOG_LEVEL: 'silent' },
    })
    onTestFinished(server.stop)
    const sam = await walker(server)
    const park = await server.addPlace()
    const socket = await sam.connect()
    const { db, pool } = server.database
    const transactions = Array.from({ length: 10 }, async () => {
      for (;;) await db.transaction((tx) => tx.execute(sql`select 1`))
    })

    await Promise.allSettled([postgres.stop(), ...transactions])
    expect(await socket.closed).toBe(CLOSE_CODE.resync)
    expect(await healthOf(server)).toBe(503)
    await expect(sam.checkIn(park.id)).rejects.toMatchObject({
      status: 503,
      message: expect.stringContaining('cannot use its database'),
    })
    await expect.poll(() => pool.totalCount, { message: 'no connection leaks' }).toBe(0)

    await postgres.start()
    await expect.poll(() => healthOf(server)).toBe(200)
    const again = await sam.connect()
    again.send({ type: 'watch', placeId: park.id })
    await again.next('roster')
    await sam.checkIn(park.id)
    await again.next('checkin.started')
  })
})
