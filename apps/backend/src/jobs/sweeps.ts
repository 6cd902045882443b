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

/** Returns a function that stops the sweeps and waits for those under way. */
export function startSweeps(ctx: Context, sweeps: Sweep[]): () => Promise<void> {
  let stopped = false
  const loops = sweeps.map((sweep) => {
    const pause = new AbortController()
    const loop = async () => {
      while (!stopped) {
        await sweep.run(ctx, ctx.clock.now()).catch((err: unknown) => {
          metricsOf(ctx).sweepFailures.inc({ sweep: sweep.name })
          ctx.log.error({ err, sweep: sweep.name }, 'A sweep failed')
        })
        await sleep(sweep.everyMs, undefined, { signal: pause.signal }).catch(() => undefined)
      }
    }
    return { pause, done: loop() }
  })
  return async () => {
    stopped = true
    for (const { pause } of loops) pause.abort()
    await Promise.all(loops.map(({ done }) => done))
  }
}
