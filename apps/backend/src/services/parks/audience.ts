import { and, eq, inArray, type SQL } from 'drizzle-orm'
import type { Audience } from '@romp/shared'
import { transact, type Context } from '../../context'
import { users, type User } from '../../db/schema/accounts'
import { checkIns } from '../../db/schema/parks'
import { found, invalid } from '../../errors'
import { lockAccount } from '../accounts/account'
import { withdrawArrivalAlerts } from './alerts'
import { recordChange } from './changes'
import { lockOpen } from './ending'
import { requirePark } from './park'

/** The audience that was asked for, which is then remembered, or else the remembered one. */
export async function audienceOf(ctx: Context, locked: User, asked?: Audience) {
  const audience = asked ?? locked.audience
  if (!audience) throw invalid('audience', 'Choose who may see that you are at this park')
  if (audience !== locked.audience) {
    await ctx.db.update(users).set({ audience }).where(eq(users.id, locked.id))
  }
  return audience
}

/** The same, locking the account first, so that in a transaction the person's other writes wait. */
export const settleAudience = async (ctx: Context, userId: string, asked?: Audience) =>
  audienceOf(ctx, await lockAccount(ctx, userId), asked)

/** A visit has one audience, for its history as much as for now. */
export async function setVisitAudience(ctx: Context, visitIds: string[], audience: Audience) {
  if (visitIds.length === 0) return
  const changed = await ctx.db
    .update(checkIns)
    .set({ audience })
    .where(inArray(checkIns.visitId, visitIds))
    .returning()
  if (audience === 'anonymous') await withdrawArrivalAlerts(ctx, changed)
}

const openRows = (ctx: Context, which: SQL) =>
  ctx.db
    .select()
    .from(checkIns)
    .where(inArray(checkIns.id, lockOpen(ctx.db, which)))

export function changeAudience(ctx: Context, userId: string, id: string, audience: Audience) {
  return transact(ctx, async (ctx) => {
    await settleAudience(ctx, userId, audience)
    const mine = and(eq(checkIns.id, id), eq(checkIns.userId, userId))
    const row = found(await ctx.db.select().from(checkIns).where(mine), 'check-in')
    const ended = await openRows(ctx, eq(checkIns.visitId, row.visitId))
    await setVisitAudience(ctx, [row.visitId], audience)
    await recordChange(ctx, { ended, started: ended.map((open) => ({ ...open, audience })) })
    return { ...row, audience, place: await requirePark(ctx, row.placeId) }
  })
}

/** Shows a new name, photo or temperament on the rosters that a person's dogs are in. */
export async function reshowCheckIns(ctx: Context, userId: string): Promise<void> {
  const open = await openRows(ctx, eq(checkIns.userId, userId))
  await recordChange(ctx, { ended: open, started: open })
}
