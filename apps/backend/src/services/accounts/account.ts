import { and, eq, isNull } from 'drizzle-orm'
import type { z } from 'zod'
import type { accountChange } from '@romp/shared'
import { transact, type Context } from '../../context'
import { only } from '../../db/rows'
import { prepared, type Slot } from '../../db/prepared'
import { users, type User } from '../../db/schema/accounts'
import { found } from '../../errors'
import { topic } from '../../realtime/topic'
import { replacePhoto } from '../media/attachments'

/** A person turned "Hide my activity" on or off. */
export const activityHidingChanged = topic<{ userId: string; hidden: boolean }>('activity-hiding')

export const isPremium = (user: Pick<User, 'premiumUntil'>, now: Date) =>
  user.premiumUntil !== null && user.premiumUntil > now

export const accountOf = (ctx: Context, user: User) => ({
  ...user,
  email: user.email ?? '',
  isPremium: isPremium(user, ctx.clock.now()),
})

// A write that waited for the lock must not go on in an account that closed meanwhile.
const lockOpenAccount = prepared((db, slot: Slot<{ userId: string }>) =>
  db
    .select()
    .from(users)
    .where(and(eq(users.id, slot('userId')), isNull(users.closedAt)))
    .for('no key update'),
)

/** Makes one person's writes take turns until the transaction ends, and gives their current row. */
export async function lockAccount(ctx: Context, userId: string): Promise<User> {
  return found(await lockOpenAccount(ctx, { userId }), 'person')
}

export async function announceProfileChange(ctx: Context, userId: string): Promise<void> {
  for (const feature of ctx.features) await feature.onProfileChanged?.(ctx, userId)
}

export function updateAccount(
  ctx: Context,
  userId: string,
  change: z.output<typeof accountChange>,
) {
  return transact(ctx, async (ctx) => {
    const before = await lockAccount(ctx, userId)
    const avatarUrl = await replacePhoto(ctx, userId, before.avatarUrl, change.avatarUrl)
    // A home that moves without a name must not keep the old one.
    const homeName = change.homeLat === undefined ? before.homeName : null
    const user = only(
      await ctx.db
        .update(users)
        .set({ homeName, ...change, avatarUrl })
        .where(eq(users.id, userId))
        .returning(),
    )
    if (user.hideActivity !== before.hideActivity) {
      activityHidingChanged.publish(ctx, { userId, hidden: user.hideActivity })
    }
    if (user.displayName !== before.displayName || avatarUrl !== before.avatarUrl) {
      await announceProfileChange(ctx, userId)
    }
    return accountOf(ctx, user)
  })
}
