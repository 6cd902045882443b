import { setTimeout as sleep } from 'node:timers/promises'
import type { Context } from '../context'
import { metricsOf } from '../metrics'

/**
 * Acts on deadlines that have passed by `now`. Every node runs every sweep, from its start, so a
 * sweep must catch up after downtime and be harmless when it runs twice at once.
 */
export interface Sweep {
  name: string
  everyMs: number
  run(ctx: Context, now: Date): Promise<unknown>
}

async function repeat(ctx: Context, sweep: Sweep, signal: AbortSignal): Promise<void> {
  let isFailing = false
  while (!signal.aborted) {
    try {
      await sweep.run(ctx, ctx.clock.now())
      if (isFailing) ctx.log.info({ sweep: sweep.name }, 'A sweep works again')
      isFailing = false
    } catch (err) {
      metricsOf(ctx).sweepFailures.inc({ sweep: sweep.name })
      // Once, or an outage would log the same thing twice a second.
      if (!isFailing) ctx.log.error({ err, sweep: sweep.name }, 'A sweep is failing')
      isFailing = true
    }
    await sleep(sweep.everyMs, undefined, { signal }).catch(() => undefined)
  }
}

/** Returns a function that stops the sweeps and waits for those under way. */
export function startSweeps(ctx: Context, sweeps: Sweep[]): () => Promise<void> {
  const loops = sweeps.map((sweep) => {
    const stopper = new AbortController()
    return { stopper, done: repeat(ctx, sweep, stopper.signal) }
  })
  return async () => {
    for (const { stopper } of loops) stopper.abort()
    await Promise.all(loops.map(({ done }) => done))
  }
}
