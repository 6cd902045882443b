import { lt, sql } from 'drizzle-orm'
import { CHARTER_COUNT, FOUNDER_COUNT } from '@romp/shared'
import type { Context } from '../../context'
import { founderCounter } from '../../db/schema/premium'

/** The next number, or null once all are gone. The row's lock makes subscribers take turns. */
export async function takeFounderNumber(ctx: Context): Promise<number | null> {
  const [counter] = await ctx.db
    .insert(founderCounter)
    .values({ issued: 1 })
    .onConflictDoUpdate({
      target: founderCounter.single,
      set: { issued: sql`${founderCounter.issued} + 1` },
      setWhere: lt(founderCounter.issued, FOUNDER_COUNT),
    })
    .returning()
  return counter?.issued ?? null
}

export const isCharter = (founderNo: number | null) =>
  founderNo !== null && founderNo <= CHARTER_COUNT

export async function founderNumbersLeft(ctx: Context) {
  const [counter] = await ctx.db.select().from(founderCounter)
  const issued = counter?.issued ?? 0
  return { foundersLeft: FOUNDER_COUNT - issued, charterLeft: Math.max(0, CHARTER_COUNT - issued) }
}
