import { and, eq, getTableColumns } from 'drizzle-orm'
import { MAX_SAVED_PARKS, type ParkPreferences } from '@romp/shared'
import { transact, type Context } from '../../context'
import { only } from '../../db/rows'
import { savedParks } from '../../db/schema/parks'
import { places } from '../../db/schema/places'
import { Refusal } from '../../errors'
import { lockAccount } from '../accounts/account'
import { parkColumns, requirePark } from './park'

const isAnyOn = ({ favourite, alertWhenQuiet, alertOnFriend }: ParkPreferences) =>
  favourite || alertWhenQuiet || alertOnFriend

export async function savedParksOf(ctx: Context, userId: string) {
  const rows = await ctx.db
    .select({ ...getTableColumns(savedParks), place: parkColumns })
    .from(savedParks)
    .innerJoin(places, eq(places.id, savedParks.placeId))
    .where(eq(savedParks.userId, userId))
    .orderBy(places.name)
  return rows.filter(isAnyOn)
}

export function savePark(
  ctx: Context,
  userId: string,
  placeId: string,
  change: Partial<ParkPreferences>,
) {
  return transact(ctx, async (ctx) => {
    await lockAccount(ctx, userId)
    await requirePark(ctx, placeId)
    const saved = only(
      await ctx.db
        .insert(savedParks)
        .values({ userId, placeId, ...change })
        .onConflictDoUpdate({
          target: [savedParks.userId, savedParks.placeId],
          set: { placeId, ...change },
        })
        .returning(),
    )
    if (!isAnyOn(saved)) {
      await ctx.db
        .delete(savedParks)
        .where(and(eq(savedParks.userId, userId), eq(savedParks.placeId, placeId)))
    } else if ((await savedParksOf(ctx, userId)).length > MAX_SAVED_PARKS) {
      throw new Refusal('conflict', `You can save at most ${MAX_SAVED_PARKS} parks`)
    }
    return saved
  })
}
