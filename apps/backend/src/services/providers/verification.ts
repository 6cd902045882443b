import { and, count, desc, eq } from 'drizzle-orm'
import type { AdminAction, VerificationStatus } from '@romp/shared'
import { transact, type Context } from '../../context'
import { olderThan, pageOf, type PageRequest } from '../../db/pages'
import { providerProfiles } from '../../db/schema/providers'
import { tell } from '../../realtime/tell'
import { lockAccount } from '../accounts/account'
import { logAdminAction } from '../admin/log'
import { notify } from '../notifications/notifications'
import { isListed } from '../visibility/visibility'
import { asApplication, requireApplication, selectProviders } from './profiles'

const { userId, verification, verificationChangedAt } = providerProfiles

export async function listApplications(
  ctx: Context,
  { status, ...page }: PageRequest & { status: VerificationStatus },
) {
  const rows = await selectProviders(ctx)
    .where(
      and(
        eq(verification, status),
        isListed(userId),
        olderThan(page, verificationChangedAt, userId),
      ),
    )
    .orderBy(desc(verificationChangedAt), desc(userId))
    .limit(page.limit + 1)
  const tallies = await ctx.db
    .select({ verification, count: count() })
    .from(providerProfiles)
    .where(isListed(userId))
    .groupBy(verification)
  const counts = { draft: 0, pending: 0, verified: 0, rejected: 0 }
  for (const tally of tallies) counts[tally.verification] = tally.count
  const applications = rows.map((row) => asApplication(ctx, row))
  return { ...pageOf(applications, page, (row) => [row.verificationChangedAt, row.userId]), counts }
}

interface Decision {
  verification: 'verified' | 'rejected'
  rejectionReason: string | null
  action: AdminAction
  title: string
  body: string
}

function decide(ctx: Context, adminId: string, providerId: string, decision: Decision) {
  const { action, title, body, ...change } = decision
  return transact(ctx, async (ctx) => {
    await lockAccount(ctx, providerId)
    const before = await requireApplication(ctx, providerId)
    const { rejectionReason: reason } = change
    if (before.verification === change.verification && before.rejectionReason === reason) {
      return before
    }
    await ctx.db
      .update(providerProfiles)
      .set({ ...change, verificationChangedAt: ctx.clock.now() })
      .where(eq(userId, providerId))
    const target = { type: 'user', id: providerId }
    await logAdminAction(ctx, adminId, action, target, reason ? { reason } : {})
    await notify(ctx, [providerId], { kind: 'booking', title, body, target: {} })
    tell(ctx, [providerId], { type: 'refresh' })
    return requireApplication(ctx, providerId)
  })
}

export const verifyProvider = (ctx: Context, adminId: string, providerId: string) =>
  decide(ctx, adminId, providerId, {
    verification: 'verified',
    rejectionReason: null,
    action: 'provider.verify',
    title: 'You are verified',
    body: 'Owners near you can now find and book you.',
  })

export const rejectProvider = (ctx: Context, adminId: string, providerId: string, reason: string) =>
  decide(ctx, adminId, providerId, {
    verification: 'rejected',
    rejectionReason: reason,
    action: 'provider.reject',
    title: 'We could not verify you',
    body: reason,
  })
