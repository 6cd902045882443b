import { eq } from 'drizzle-orm'
import { transact, type Context } from '../../context'
import { users, type User } from '../../db/schema/accounts'
import { lockAccount } from './account'
import { endSessions } from './sessions'

function hideAccount(ctx: Context, userId: string, marks: Partial<User>): Promise<void> {
  return transact(ctx, async (ctx) => {
    await lockAccount(ctx, userId)
    for (const feature of ctx.features) await feature.onAccountHidden?.(ctx, userId)
    await ctx.db.update(users).set(marks).where(eq(users.id, userId))
    await endSessions(ctx, userId)
  })
}

/** Hides the account at once. The purge removes its content later. */
export const closeAccount = (ctx: Context, userId: string) =>
  hideAccount(ctx, userId, {
    closedAt: ctx.clock.now(),
    email: null,
    passwordHash: null,
    homeLat: null,
    homeLng: null,
    homeName: null,
  })

export const suspendAccount = (ctx: Context, userId: string) =>
  hideAccount(ctx, userId, { suspendedAt: ctx.clock.now() })
