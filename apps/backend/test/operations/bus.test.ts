import fc from 'fast-check'
import { afterAll, describe, expect, it, onTestFinished } from 'vitest'
import { pieceJoiner, toPieces } from '../../src/realtime/notify-pieces'
import { PostgresBus } from '../../src/realtime/postgres-bus'
import { silentLog } from '../support/database'
import { hasPostgres, startPostgres, withClient } from '../support/postgres'

it('cuts any JSON into distinct pieces that PostgreSQL takes, and joins them again', () => {
  const repeats = fc.integer({ min: 1, max: 8_000 })
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 5 }), repeats, (text, times) => {
      const pieces = toPieces(JSON.stringify(text.repeat(times)))
      expect(Math.max(...pieces.map((piece) => Buffer.byteLength(piece)))).toBeLessThan(8_000)
      expect(new Set(pieces).size).toBe(pieces.length)
      const [whole = '', ...more] = pieces.map(pieceJoiner()).filter((json) => json !== undefined)
      expect([JSON.parse(whole), ...more]).toEqual([text.repeat(times)])
    }),
    { seed: 1 },
  )
})

describe.runIf(hasPostgres)('the bus between nodes', async () => {
  if (!hasPostgres) return
  const postgres = await startPostgres()
  afterAll(postgres.remove)

  async function node() {
    const bus = new PostgresBus(postgres.url, silentLog)
    const seen = { bus, heard: [] as unknown[], gaps: 0 }
    bus.subscribe('news', (payload) => void seen.heard.push(payload))
    bus.onGap(() => seen.gaps++)
    await bus.start()
    onTestFinished(() => bus.close())
    return seen
  }

  const cutNewestLink = () =>
    withClient(postgres.url, (client) =>
      client.query(`select pg_terminate_backend(pid) from (select pid from pg_stat_activity
        where application_name = 'romp-bus' order by backend_start desc limit 1) newest`),
    )

  it("brings each node's events to all, once and in order, whatever their size", async () => {
    const [a, b, c] = [await node(), await node(), await node()]
    const news = (from: string) =>
      Array.from({ length: 3_000 }, (_, n) => `${from}${'🐕'.repeat(n % 1_000 ? 1 : 20_000)}${n}`)
    for (const each of news('a')) a.bus.publish('news', each)
    for (const each of news('b')) b.bus.publish('news', each)

    for (const { heard } of [a, b, c]) {
      await expect.poll(() => heard.length).toBe(6_000)
      for (const from of ['a', 'b']) {
        expect(heard.filter((each) => String(each).startsWith(from))).toEqual(news(from))
      }
    }
    expect([a.gaps, b.gaps, c.gaps]).toEqual([0, 0, 0])
  })

  it('tells both sides of a gap when a link is cut, and carries on', async () => {
    const [steady, cut] = [await node(), await node()]
    await cutNewestLink()
    await expect.poll(() => steady.gaps > 0 && cut.gaps > 0 && cut.bus.isLive).toBe(true)
    steady.bus.publish('news', 'there')
    cut.bus.publish('news', 'back')
    await expect.poll(() => cut.heard).toEqual(['back', 'there'])
    await expect.poll(() => steady.heard).toEqual(['there', 'back'])
  })

  it('owns up to events that overflowed, and takes an orderly stop for no gap', async () => {
    const [steady, leaver] = [await node(), await node()]
    leaver.bus.publish('news', 'last words')
    await leaver.bus.close()
    await new Promise((resolve) => setTimeout(resolve, 1_500))
    expect(steady).toMatchObject({ heard: ['last words'], gaps: 0 })

    const flooder = await node()
    for (let n = 0; n <= 50_000; n++) flooder.bus.publish('other', n)
    await expect.poll(() => steady.gaps).toBe(1)
  })
})
