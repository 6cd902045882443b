/**
 * Durable jobs, kept by pg-boss. A job is fetched, run and deleted in one transaction, so a node
 * that dies leaves it untouched for the next: there is no lease to wait out and no half-done work.
 */
import { sql } from 'drizzle-orm'
import PgBoss from 'pg-boss'
import type { z } from 'zod'
import { SECOND } from '@romp/shared'
import { afterCommit, perServer, transact, type Context } from '../context'
import type { Db } from '../db/open'
import type { Sweep } from './sweeps'

/** How soon a node finds work that was left by another, or is due a retry. */
const POLL_MS = 2 * SECOND
const JOB_OPTIONS = {
  retryLimit: 16,
  retryDelay: 1,
  retryBackoff: true,
  // pg-boss fetches what is strictly past due, and the embedded clock only counts milliseconds.
  startAfter: new Date(0),
}
const INSTALL_LOCK = 7_667_002

/** Lets pg-boss run its `$1` statements on one of our handles, which may be a transaction. */
const handleFor = (db: Db): PgBoss.Db => ({
  executeSql(text, values: unknown[] = []) {
    const parts = text
      .split(/\$(\d+)/)
      .map((part, at) => (at % 2 ? sql.param(values[Number(part) - 1] ?? null) : sql.raw(part)))
    return db.execute(sql.join(parts))
  },
})

const bossOf = perServer(
  (ctx) => new PgBoss({ db: handleFor(ctx.db), supervise: false, schedule: false }),
)

/** Nodes that start together take turns. */
function install(ctx: Context, name: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    await ctx.db.execute(sql`select pg_advisory_xact_lock(${INSTALL_LOCK})`)
    // pg-boss's own script ends with a COMMIT, which would release the lock early.
    const script = PgBoss.getConstructionPlans().replace(/^\s*BEGIN;|COMMIT;\s*$/g, '')
    const installer = new PgBoss({ db: handleFor(ctx.db) })
    if (!(await installer.isInstalled())) await ctx.db.execute(sql.raw(script))
    await installer.createQueue(name)
  })
}

export function defineQueue<Data extends object>(
  name: string,
  schema: z.ZodType<Data>,
  work: (ctx: Context, data: Data) => Promise<void>,
) {
  const workerOf = perServer(() => ({ isOn: false, draining: Promise.resolve() }))

  /** False when no job is due. */
  async function runNext(ctx: Context): Promise<boolean> {
    const boss = bossOf(ctx)
    const taken: string[] = []
    try {
      await transact(ctx, async (ctx) => {
        const db = handleFor(ctx.db)
        for (const job of await boss.fetch(name, { db })) {
          taken.push(job.id)
          await work(ctx, schema.parse(job.data))
          await boss.deleteJob(name, job.id, { db })
        }
      })
    } catch (err) {
      if (taken.length === 0) throw err
      ctx.log.error({ err, queue: name }, 'A job failed')
      await boss.fail(name, taken)
    }
    return taken.length > 0
  }

  /** Runs jobs until none is due. A node runs one at a time, so requests get their turn between. */
  function drain(ctx: Context): Promise<void> {
    const worker = workerOf(ctx)
    worker.draining = worker.draining
      .then(async () => {
        while (worker.isOn && (await runNext(ctx)));
      })
      .catch((err: unknown) => ctx.log.error({ err, queue: name }, 'The queue could not be read'))
    return worker.draining
  }

  return {
    /** Inside a transaction, the job is kept only if that commits. */
    async add(ctx: Context, data: Data): Promise<void> {
      await bossOf(ctx).send(name, data, { ...JOB_OPTIONS, db: handleFor(ctx.db) })
      afterCommit(ctx, (ctx) => void drain(ctx))
    },
    async start(ctx: Context): Promise<void> {
      await install(ctx, name)
      workerOf(ctx).isOn = true
    },
    /** Finishes the job in hand and leaves the rest. */
    async stop(ctx: Context): Promise<void> {
      workerOf(ctx).isOn = false
      await workerOf(ctx).draining
    },
    sweep: { name, everyMs: POLL_MS, run: drain } satisfies Sweep,
  }
}
