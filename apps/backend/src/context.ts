import type { Db } from './db/open'
import type { Feature } from './features/feature'
import type { Logger } from './log'
import type { Bus } from './realtime/bus'
import type { Settings } from './settings'

export interface Clock {
  now(): Date
}

/** What every service is given. Inside `transact`, `db` is the transaction. */
export interface Context {
  db: Db
  clock: Clock
  bus: Bus
  settings: Settings
  log: Logger
  features: Feature[]
  /** The server's own context, when this one is derived from it. */
  root?: Context
  /** Inside a transaction: what waits for the commit. */
  onCommit?: (() => void)[]
}

const rootOf = (ctx: Context) => ctx.root ?? ctx

/** A context whose clock stands at `time`, to write history through the real services. */
export const at = (ctx: Context, time: Date): Context => ({
  ...ctx,
  root: rootOf(ctx),
  clock: { now: () => time },
})

/**
 * Runs `work` in one transaction, or in the caller's if there is one. Name the inner context `ctx`
 * too: the embedded database has one connection, so using the outer one inside would deadlock.
 */
export async function transact<Result>(
  ctx: Context,
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  if (ctx.onCommit) return work(ctx)
  const onCommit: (() => void)[] = []
  const result = await ctx.db.transaction((db) => work({ ...ctx, db, root: rootOf(ctx), onCommit }))
  for (const action of onCommit) action()
  return result
}

/** Runs `action` once the transaction has committed, or now if there is none. */
export function afterCommit(ctx: Context, action: (outside: Context) => void): void {
  if (ctx.onCommit) ctx.onCommit.push(() => action(rootOf(ctx)))
  else action(rootOf(ctx))
}

/** Something that a server has one of, made on first use. A test can `replace` it. */
export function perServer<Value>(make: (ctx: Context) => Value) {
  const made = new WeakMap<Context, Value>()
  const get = (ctx: Context): Value => {
    const root = rootOf(ctx)
    const value = made.get(root) ?? make(root)
    made.set(root, value)
    return value
  }
  return Object.assign(get, { replace: (ctx: Context, value: Value) => void made.set(ctx, value) })
}
