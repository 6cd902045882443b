import { eq, inArray, isNull, lte, or, type SQL } from 'drizzle-orm'
import { afterCommit, perServer, type Context } from '../../context'
import { uploads } from '../../db/schema/media'
import { fileName, thumbName, uploadIdOf } from './names'
import { storageOf } from './storage'

const BATCH = 200

const underWay = perServer(() => new Set<Promise<void>>())

/** Files first: if the process dies between the two, the row leads the next sweep back here. */
async function erase(ctx: Context, which: SQL | undefined): Promise<void> {
  const storage = storageOf(ctx)
  for (;;) {
    const due = await ctx.db.select().from(uploads).where(which).limit(BATCH)
    if (due.length === 0) return
    const names = due.flatMap((upload) => [fileName(upload), thumbName(upload)])
    await Promise.all(names.map((name) => storage.remove(name)))
    const ids = due.map(({ id }) => id)
    await ctx.db.delete(uploads).where(inArray(uploads.id, ids))
    if (due.length < BATCH) return
  }
}

async function release(ctx: Context, which: SQL): Promise<void> {
  await ctx.db.update(uploads).set({ state: 'released', deleteAt: ctx.clock.now() }).where(which)
  afterCommit(ctx, (ctx) => {
    const erasing = eraseDue(ctx, ctx.clock.now())
      .catch((err: unknown) => ctx.log.warn({ err }, 'Files were left for the next sweep'))
      .finally(() => underWay(ctx).delete(erasing))
    underWay(ctx).add(erasing)
  })
}

/** Stops serving these files when the transaction commits, and then deletes them. */
export async function releaseMedia(ctx: Context, urls: (string | null)[]): Promise<void> {
  const ids = urls.flatMap((url) => (url && uploadIdOf(url)) ?? [])
  if (ids.length > 0) await release(ctx, inArray(uploads.id, ids))
}

/** The same for every file that a person ever uploaded. */
export const releaseAllMediaOf = (ctx: Context, ownerId: string) =>
  release(ctx, eq(uploads.ownerId, ownerId))

/** Deletes what was released, was never attached, or has lost its owner. */
export const eraseDue = (ctx: Context, now: Date) =>
  erase(ctx, or(lte(uploads.deleteAt, now), isNull(uploads.ownerId)))

export async function finishErasing(ctx: Context): Promise<void> {
  await Promise.all(underWay(ctx))
}
