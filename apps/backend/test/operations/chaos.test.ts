import { setTimeout as sleep } from 'node:timers/promises'
import { expect, it, onTestFinished } from 'vitest'
import { MINUTE } from '@romp/shared'
import { openDatabase } from '../../src/db/open'
import { seededRandom } from '../../src/demo/random'
import { BUS_CONNECTION_NAME } from '../../src/realtime/bus-link'
import { Viewer } from '../support/chaos/viewer'
import { Writer } from '../support/chaos/writer'
import { silentLog } from '../support/database'
import { healthOf } from '../support/nodes'
import { walker } from '../support/parks'
import { freePort } from '../support/ports'
import { hasPostgres, startPostgres } from '../support/postgres'
import { addParkAs, dataFolder, serveForTest } from '../support/processes'

// `npm run chaos` is the long run. CHAOS_SEED picks another order of faults and writes.
const isLong = process.env.npm_lifecycle_event === 'chaos'
const SIZE = isLong ? { pairs: 15, kills: 20, others: 5 } : { pairs: 4, kills: 2, others: 1 }
const random = seededRandom(Number(process.env.CHAOS_SEED ?? 1))
const times = <Item>(count: number, item: Item) => Array.from({ length: count }, () => item)

async function startCluster() {
  const postgres = await startPostgres({ durable: true })
  onTestFinished(postgres.remove)
  const DATA_DIR = await dataFolder({ withDatabase: false })
  const variables = { DATA_DIR, DATABASE_URL: postgres.url, RATE_LIMIT_FACTOR: '100000' }
  async function startNode() {
    const PORT = String(await freePort())
    let node = await serveForTest({ ...variables, PORT })
    return {
      ...node,
      async killAndRestart() {
        await node.stop('SIGKILL')
        node = await serveForTest({ ...variables, PORT })
      },
    }
  }
  const nodes = await Promise.all([startNode(), startNode()])
  const { pool, close } = await openDatabase({ kind: 'postgres', url: postgres.url }, silentLog)
  onTestFinished(close)
  const column = async (query: string, ...values: string[]) =>
    (await pool.query<[string]>({ text: query, values, rowMode: 'array' })).rows.flat().sort()
  return { postgres, nodes, column }
}

it.runIf(hasPostgres)(
  'loses and doubles nothing, and leaves every client equal to the database',
  { timeout: 20 * MINUTE },
  async () => {
    const { postgres, nodes, column } = await startCluster()
    const pickUrl = () => random.pick(nodes).url
    const writers: Writer[] = []
    const viewers: Viewer[] = []
    const parkIds: string[] = []
    onTestFinished(async () => void (await Promise.all(viewers.map((each) => each.stop()))))

    for (let pair = 0; pair < SIZE.pairs; pair++) {
      const [a, b] = [await walker(nodes[0]), await walker(nodes[1])]
      if (pair < 4) parkIds.push((await addParkAs(a, pair)).id)
      const { id: threadId } = await a.call('openThread', { body: { userId: b.id } })
      const pickPark = () => random.pick(parkIds)
      const pickAction = () => random.pick(['check in', 'check in', 'leave', 'message'] as const)
      for (const { token, dog } of [a, b]) {
        viewers.push(new Viewer({ token, threadId, placeId: pickPark() }, pickUrl))
        writers.push(new Writer({ token, threadId, dogId: dog.id, pickUrl, pickPark, pickAction }))
      }
    }

    const faults = {
      kill: () => random.pick(nodes).killAndRestart(),
      restartPostgres: () => postgres.stop().then(postgres.start),
      cutListen: () =>
        column(
          `select pg_terminate_backend(min(pid)) from pg_stat_activity where application_name = $1`,
          BUS_CONNECTION_NAME,
        ),
      reconnectAll: async () => viewers.forEach((each) => each.hangUp()),
    }
    const { kill, ...others } = faults
    const plan = [
      ...times(SIZE.kills, kill),
      ...Object.values(others).flatMap((fault) => times(SIZE.others, fault)),
    ]

    async function expectClientsToAgree() {
      const active = 'from check_ins where ended_at is null'
      const placeIds = await column(`select place_id ${active}`)
      const counts = Object.fromEntries(
        placeIds.map((id) => [id, placeIds.filter((each) => each === id).length]),
      )
      for (const viewer of viewers) {
        const { placeId, threadId } = viewer.interests
        await expect
          .poll(() => viewer.picture)
          .toEqual({
            counts,
            checkInIds: await column(`select id ${active} and place_id = $1`, placeId),
            messageIds: await column('select id from messages where thread_id = $1', threadId),
          })
      }
    }

    // Clients are compared after each fault, since the next one's snapshots would hide a miss.
    for (const fault of random.shuffled(plan)) {
      for (const each of writers) each.start()
      await sleep(random.pick([200, 400, 600]))
      await fault()
      for (const node of nodes) await expect.poll(() => healthOf(node)).toBe(200)
      await sleep(300)
      await Promise.all(writers.map((each) => each.stop()))
      await expectClientsToAgree()
    }

    const checkInIds = writers.flatMap((each) => each.checkInIds).sort()
    const messageIds = writers.flatMap((each) => each.messageIds).sort()
    expect(await column('select id from check_ins')).toEqual(checkInIds)
    expect(await column('select id from messages')).toEqual(messageIds)
    expect(await column('select id from check_ins where ended_at is null')).toEqual(
      writers.flatMap((each) => each.activeCheckInId ?? []).sort(),
    )
    const retries = writers.reduce((sum, each) => sum + each.retries, 0)
    const connects = viewers.reduce((sum, each) => sum + each.connects, 0)
    expect(Math.min(checkInIds.length, messageIds.length, retries)).toBeGreaterThan(0)
    console.log(
      `${plan.length} faults: ${checkInIds.length} check-ins, ${messageIds.length} messages, ${retries} retries, ${connects} connects`,
    )
  },
)
