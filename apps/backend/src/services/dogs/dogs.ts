import { and, eq } from 'drizzle-orm'
import type { z } from 'zod'
import { DAY, MAX_DOGS, type dogInput } from '@romp/shared'
import { transact, type Context } from '../../context'
import { only } from '../../db/rows'
import { dogs } from '../../db/schema/dogs'
import { found, invalid, Refusal } from '../../errors'
import { announceProfileChange, lockAccount } from '../accounts/account'
import { replacePhoto } from '../media/attachments'
import { dropFollowersOf } from '../people/follows'

type DogInput = z.output<typeof dogInput>

const OLDEST_DOG_MS = 35 * 365 * DAY

export const dogsOf = (ctx: Context, ownerId: string) =>
  ctx.db.select().from(dogs).where(eq(dogs.ownerId, ownerId)).orderBy(dogs.createdAt, dogs.name)

export async function requireOwnDog(ctx: Context, ownerId: string, dogId: string) {
  const mine = and(eq(dogs.id, dogId), eq(dogs.ownerId, ownerId))
  return found(await ctx.db.select().from(dogs).where(mine), 'dog')
}

function checkBirthDate(ctx: Context, birthDate: string | null | undefined): void {
  if (!birthDate) return
  const age = ctx.clock.now().getTime() - Date.parse(birthDate)
  // It is already tomorrow somewhere.
  if (age < -DAY) throw invalid('birthDate', 'This date is in the future')
  if (age > OLDEST_DOG_MS) throw invalid('birthDate', 'This is over 35 years ago. Check the year.')
}

export function addDog(ctx: Context, ownerId: string, input: DogInput & { clientId?: string }) {
  checkBirthDate(ctx, input.birthDate)
  return transact(ctx, async (ctx) => {
    await lockAccount(ctx, ownerId)
    const owned = await dogsOf(ctx, ownerId)
    const repeated = owned.find(({ clientId }) => clientId === input.clientId)
    if (repeated) return repeated
    if (owned.length >= MAX_DOGS) {
      throw new Refusal('conflict', `An account can have at most ${MAX_DOGS} dogs`)
    }
    const photoUrl = await replacePhoto(ctx, ownerId, null, input.photoUrl)
    const row = { ...input, ownerId, photoUrl, createdAt: ctx.clock.now() }
    return only(await ctx.db.insert(dogs).values(row).returning())
  })
}

export function updateDog(ctx: Context, ownerId: string, dogId: string, change: Partial<DogInput>) {
  checkBirthDate(ctx, change.birthDate)
  return transact(ctx, async (ctx) => {
    await lockAccount(ctx, ownerId)
    const before = await requireOwnDog(ctx, ownerId, dogId)
    const photoUrl = await replacePhoto(ctx, ownerId, before.photoUrl, change.photoUrl)
    const rows = await ctx.db
      .update(dogs)
      .set({ ...change, photoUrl })
      .where(eq(dogs.id, dogId))
      .returning()
    await announceProfileChange(ctx, ownerId)
    return only(rows)
  })
}

export function deleteDog(ctx: Context, ownerId: string, dogId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    await lockAccount(ctx, ownerId)
    const dog = await requireOwnDog(ctx, ownerId, dogId)
    for (const feature of ctx.features) await feature.onDogDeleted?.(ctx, dogId)
    await replacePhoto(ctx, ownerId, dog.photoUrl, null)
    await dropFollowersOf(ctx, dog)
    await ctx.db.delete(dogs).where(eq(dogs.id, dogId))
  })
}
