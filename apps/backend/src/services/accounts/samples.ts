import { and, eq, inArray } from 'drizzle-orm'
import type { Point } from '@romp/shared'
import { perServer, type Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { found } from '../../errors'
import { isListed } from '../visibility/visibility'
import { startSession } from './sessions'

interface Demo {
  town: string
  centre: Point
  /** The one-tap accounts, each with a line about it. */
  accounts: { id: string; about: string }[]
}

/** Only `romp demo` replaces this, so no other server has a sign-in without a password. */
export const runningDemo = perServer<Demo | null>(() => null)

const sampleUsers = (ctx: Context, ids: string[]) =>
  ctx.db
    .select()
    .from(users)
    .where(and(inArray(users.id, ids), eq(users.isSample, true), isListed(users.id)))

export async function describeDemo(ctx: Context) {
  const demo = runningDemo(ctx)
  if (!demo) return null
  const ids = demo.accounts.map(({ id }) => id)
  const rows = await sampleUsers(ctx, ids)
  const accounts = demo.accounts.flatMap(({ id, about }) =>
    rows.filter((user) => user.id === id).map((user) => ({ ...user, about })),
  )
  return { ...demo, accounts }
}

export async function signInAsSample(ctx: Context, userId: string) {
  const offered = runningDemo(ctx)?.accounts.some(({ id }) => id === userId)
  return startSession(ctx, found(offered ? await sampleUsers(ctx, [userId]) : [], 'sample account'))
}
