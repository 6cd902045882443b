import { and, desc, eq, ilike, isNotNull, isNull } from 'drizzle-orm'
import { id, type AccountStatus } from '@romp/shared'
import { transact, type Context } from '../../context'
import { olderThan, pageOf, type PageRequest } from '../../db/pages'
import { users, type User } from '../../db/schema/accounts'
import type { AdminDetail } from '../../db/schema/admin-log'
import { Refusal } from '../../errors'
import { lockAccount } from '../accounts/account'
import { suspendAccount } from '../accounts/closing'
import { refreshInboxesShowing } from '../chat/threads'
import { signedUrl } from '../media/signing'
import { containing } from '../people/profiles'
import { contactsChanged } from '../presence/contacts'
import { logAdminAction } from './log'

const WITH_STATUS = { active: isNull(users.suspendedAt), suspended: isNotNull(users.suspendedAt) }

/** A hidden account's photo opens only with a signature. */
export const withSignedAvatar = <Row extends Pick<User, 'avatarUrl'>>(ctx: Context, row: Row) => ({
  ...row,
  avatarUrl: row.avatarUrl && signedUrl(ctx, row.avatarUrl),
})

function matching(typed: string) {
  if (!typed) return undefined
  if (id.safeParse(typed).success) return eq(users.id, typed)
  // Anyone can put somebody else's address in their name.
  if (typed.includes('@')) return eq(users.email, typed.toLowerCase())
  return ilike(users.displayName, containing(typed))
}

export async function listAccounts(
  ctx: Context,
  query: PageRequest & { status: AccountStatus; q: string },
) {
  const inStatus = (status: AccountStatus) =>
    and(isNull(users.closedAt), matching(query.q), WITH_STATUS[status])
  const rows = await ctx.db
    .select()
    .from(users)
    .where(and(inStatus(query.status), olderThan(query, users.createdAt, users.id)))
    .orderBy(desc(users.createdAt), desc(users.id))
    .limit(query.limit + 1)
  const counts = {
    active: await ctx.db.$count(users, inStatus('active')),
    suspended: await ctx.db.$count(users, inStatus('suspended')),
  }
  const items = rows.map((row) => withSignedAvatar(ctx, row))
  return { ...pageOf(items, query, (item) => [item.createdAt, item.id]), counts }
}

export function suspend(ctx: Context, adminId: string, userId: string, why: AdminDetail) {
  return transact(ctx, async (ctx) => {
    const user = await lockAccount(ctx, userId)
    if (user.isAdmin) {
      throw new Refusal('conflict', 'An admin cannot be suspended. Run `romp admin remove` first.')
    }
    if (!user.suspendedAt) await suspendAccount(ctx, userId)
    await logAdminAction(ctx, adminId, 'account.suspend', { type: 'user', id: userId }, why)
  })
}

export function reinstate(ctx: Context, adminId: string, userId: string) {
  return transact(ctx, async (ctx) => {
    const user = await lockAccount(ctx, userId)
    if (!user.suspendedAt) return
    await ctx.db.update(users).set({ suspendedAt: null }).where(eq(users.id, userId))
    contactsChanged.publish(ctx, { userId })
    await refreshInboxesShowing(ctx, userId)
    await logAdminAction(ctx, adminId, 'account.reinstate', { type: 'user', id: userId })
  })
}
