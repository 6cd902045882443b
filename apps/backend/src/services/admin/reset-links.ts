import { and, eq, gt } from 'drizzle-orm'
import { RESET_LINK_LIFE_MS } from '@romp/shared'
import { transact, type Context } from '../../context'
import { users, type User } from '../../db/schema/accounts'
import { resetLinks } from '../../db/schema/admin'
import { Refusal } from '../../errors'
import { lockAccount } from '../accounts/account'
import { hashPassword, setPassword } from '../accounts/credentials'
import { hashToken, newToken } from '../accounts/sessions'
import { logAdminAction } from './log'

const passwordMarkOf = (user: User) => hashToken(user.passwordHash ?? '')

export function makeResetLink(ctx: Context, adminId: string, userId: string) {
  return transact(ctx, async (ctx) => {
    const user = await lockAccount(ctx, userId)
    if (user.suspendedAt) throw new Refusal('conflict', 'Lift the suspension first')
    const token = newToken()
    const expiresAt = new Date(ctx.clock.now().getTime() + RESET_LINK_LIFE_MS)
    await voidResetLink(ctx, userId)
    await ctx.db
      .insert(resetLinks)
      .values({ userId, tokenHash: hashToken(token), replaces: passwordMarkOf(user), expiresAt })
    await logAdminAction(ctx, adminId, 'account.reset_link', { type: 'user', id: userId })
    return { token, expiresAt }
  })
}

export async function voidResetLink(ctx: Context, userId: string): Promise<void> {
  await ctx.db.delete(resetLinks).where(eq(resetLinks.userId, userId))
}

/** Gives the account that a working token belongs to. */
export async function checkResetLink(ctx: Context, token: string): Promise<User> {
  const { tokenHash, expiresAt, replaces } = resetLinks
  const [link] = await ctx.db
    .select({ user: users, replaces })
    .from(resetLinks)
    .innerJoin(users, eq(users.id, resetLinks.userId))
    .where(and(eq(tokenHash, hashToken(token)), gt(expiresAt, ctx.clock.now())))
  if (link && link.replaces === passwordMarkOf(link.user)) return link.user
  throw new Refusal('not_found', 'This link has been used or has expired. Ask for a new one.')
}

export async function resetPassword(ctx: Context, token: string, password: string) {
  const { id } = await checkResetLink(ctx, token)
  const hashed = await hashPassword(password)
  await transact(ctx, async (ctx) => {
    await lockAccount(ctx, id)
    // Another request may have spent it while this one was hashing.
    await checkResetLink(ctx, token)
    await voidResetLink(ctx, id)
    await setPassword(ctx, id, hashed)
  })
}
