/** Call these in the transaction that writes the record which holds the URLs. */
import { and, eq, gt, inArray } from 'drizzle-orm'
import type { MediaItem } from '@romp/shared'
import { transact, type Context } from '../../context'
import { uploads } from '../../db/schema/media'
import { Refusal } from '../../errors'
import { mediaItemOf, uploadIdOf } from './names'
import { releaseMedia } from './removal'

/** A public file is served to whoever knows its URL; a private one only through `signedUrl`. */
type Access = 'public' | 'private'

/** Another person's upload, a used one and a missing one all look the same. */
const unusable = () =>
  new Refusal('not_found', 'A photo or video could not be found. Add it again.', {
    reason: 'upload_missing',
  })

/** Attaches the owner's uploads, each of which can be attached once, and gives what to store. */
export async function attachMedia(ctx: Context, ownerId: string, urls: string[], access: Access) {
  if (urls.length === 0) return []
  const ids = urls.map(uploadIdOf).filter((id) => id !== undefined)
  return transact(ctx, async (ctx): Promise<MediaItem[]> => {
    const attached = await ctx.db
      .update(uploads)
      .set({ state: access, deleteAt: null })
      .where(
        and(
          inArray(uploads.id, ids),
          eq(uploads.ownerId, ownerId),
          eq(uploads.state, 'unattached'),
          gt(uploads.deleteAt, ctx.clock.now()),
        ),
      )
      .returning()
    if (attached.length !== urls.length) throw unusable()
    return attached.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)).map(mediaItemOf)
  })
}

/**
 * Swaps a record's list of photos: keeps those of `current` that `next` still names, attaches the
 * new ones, releases the rest, and gives the URLs to store.
 */
export function replacePhotos(
  ctx: Context,
  ownerId: string,
  change: { current: string[]; next: string[]; access: Access },
): Promise<string[]> {
  const { current, next, access } = change
  const sameIn = (urls: string[], url: string) =>
    urls.find((other) => uploadIdOf(other) === uploadIdOf(url))
  return transact(ctx, async (ctx) => {
    const fresh = next.filter((url) => !sameIn(current, url))
    const added = await attachMedia(ctx, ownerId, fresh, access)
    if (added.some(({ type }) => type !== 'photo')) {
      throw new Refusal('unsupported_media', 'Only a photo can go here')
    }
    await releaseMedia(
      ctx,
      current.filter((url) => !sameIn(next, url)),
    )
    const stored = [...current, ...added.map(({ url }) => url)]
    return next.flatMap((url) => sameIn(stored, url) ?? [])
  })
}

/** Attaches the owner's uploads, which must be photos, and gives the URLs to store. */
export const attachPhotos = (ctx: Context, ownerId: string, urls: string[], access: Access) =>
  replacePhotos(ctx, ownerId, { current: [], next: urls, access })

/**
 * Swaps a record's public photo: attaches the owner's upload `next`, releases `current`, and gives
 * the URL to store. An undefined `next` keeps the current one.
 */
export async function replacePhoto(
  ctx: Context,
  ownerId: string,
  current: string | null,
  next: string | null | undefined,
): Promise<string | null> {
  if (next === undefined) return current
  const change = { current: current ? [current] : [], next: next ? [next] : [] }
  const [url] = await replacePhotos(ctx, ownerId, { ...change, access: 'public' })
  return url ?? null
}
