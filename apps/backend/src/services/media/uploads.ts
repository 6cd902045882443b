import { copyFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { and, eq, ne, sql } from 'drizzle-orm'
import pLimit from 'p-limit'
import { DAY, MAX_VIDEO_BYTES, type MediaItem } from '@romp/shared'
import type { Context } from '../../context'
import { only } from '../../db/rows'
import { uploads } from '../../db/schema/media'
import { found, notFound, Refusal } from '../../errors'
import { fileName, mediaItemOf, thumbName, uploadIdOf } from './names'
import { preparePhoto } from './photo'
import { requireWithinLimits, typeOf, type Incoming, type Prepared } from './prepared'
import { signedUrl } from './signing'
import { sizeOf, storageOf, withScratch } from './storage'
import { prepareVideo } from './video'

/** Long enough for a write that waits offline after its files went up. */
export const UNATTACHED_LIFE_MS = 7 * DAY
/** Three posts of ten full-size videos. */
const MAX_UNATTACHED_BYTES = 30 * MAX_VIDEO_BYTES

/** Decoding is what takes memory, so only a few files are in hand at once. */
const inTurn = pLimit(3)

async function prepare(ctx: Context, incoming: Incoming): Promise<Prepared> {
  const { folder, file } = incoming
  const type = await typeOf(file)
  requireWithinLimits({ type, bytes: await sizeOf(file) })
  return type === 'photo' ? preparePhoto(file, folder) : prepareVideo(ctx, incoming)
}

async function requireRoom(ctx: Context, ownerId: string): Promise<void> {
  const { held } = only(
    await ctx.db
      .select({ held: sql`coalesce(sum(${uploads.bytes}), 0)`.mapWith(Number) })
      .from(uploads)
      .where(and(eq(uploads.ownerId, ownerId), eq(uploads.state, 'unattached'))),
  )
  if (held < MAX_UNATTACHED_BYTES) return
  throw new Refusal(
    'conflict',
    'You have too many uploads that were never posted. Try in a few days.',
  )
}

/** Checks, cleans and stores a file. The answer's URLs are signed, since it is not attached yet. */
export async function storeIncoming(ctx: Context, ownerId: string, incoming: Incoming) {
  await requireRoom(ctx, ownerId)
  const { file, thumb, ...facts } = await inTurn(() => prepare(ctx, incoming))
  const createdAt = ctx.clock.now()
  const upload = only(
    await ctx.db
      .insert(uploads)
      .values({
        ...facts,
        ownerId,
        state: 'unattached',
        bytes: await sizeOf(file),
        hasThumb: thumb !== undefined,
        deleteAt: new Date(createdAt.getTime() + UNATTACHED_LIFE_MS),
        createdAt,
      })
      .returning(),
  )
  const storage = storageOf(ctx)
  await Promise.all([
    storage.put(fileName(upload), file),
    thumb && storage.put(thumbName(upload), thumb),
  ])
  const item = mediaItemOf(upload)
  const thumbUrl = item.thumbUrl && signedUrl(ctx, item.thumbUrl)
  return { ...item, url: signedUrl(ctx, item.url), thumbUrl }
}

/** Uploads a file's bytes, or the file at a path, as `POST /media` would. */
export function storeUpload(
  ctx: Context,
  ownerId: string,
  source: Uint8Array | string,
  frameBytes?: Uint8Array,
): Promise<MediaItem> {
  return withScratch(ctx, async (folder) => {
    const file = path.join(folder, 'file')
    const frame = path.join(folder, 'frame')
    await (typeof source === 'string' ? copyFile(source, file) : writeFile(file, source))
    if (frameBytes) await writeFile(frame, frameBytes)
    return storeIncoming(ctx, ownerId, { folder, file, frame: frameBytes && frame })
  })
}

/** A new, unattached upload of one of the owner's files, so that a second record can hold it. */
export async function copyUpload(ctx: Context, ownerId: string, url: string): Promise<MediaItem> {
  const id = uploadIdOf(url)
  if (!id) throw notFound('photo')
  const mine = and(eq(uploads.id, id), eq(uploads.ownerId, ownerId), ne(uploads.state, 'released'))
  const original = found(await ctx.db.select().from(uploads).where(mine), 'photo')
  return withScratch(ctx, async (folder) => {
    const file = path.join(folder, 'file')
    await storageOf(ctx).get(fileName(original), file)
    return storeIncoming(ctx, ownerId, { folder, file })
  })
}
