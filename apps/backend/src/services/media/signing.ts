import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto'
import { eq } from 'drizzle-orm'
import { z } from 'zod'
import { HOUR } from '@romp/shared'
import { perServer, type Context } from '../../context'
import { only } from '../../db/rows'
import { signingKeys } from '../../db/schema/media'
import { uploadIdOf } from './names'

/** A URL lasts one to two of these, and is the same throughout one, so that browsers can cache it. */
const SIGNATURE_PERIOD_MS = 6 * HOUR

const keyOf = perServer((): { secret?: string } => ({}))

export async function loadSigningKey(ctx: Context): Promise<void> {
  const offered = { name: 'media', secret: randomBytes(32).toString('base64url') }
  await ctx.db.insert(signingKeys).values(offered).onConflictDoNothing()
  const kept = await ctx.db.select().from(signingKeys).where(eq(signingKeys.name, offered.name))
  keyOf(ctx).secret = only(kept).secret
}

function signatureOf(ctx: Context, uploadId: string, expires: number): string {
  const { secret } = keyOf(ctx)
  if (!secret) throw new Error('The media feature has not been started')
  return createHmac('sha256', secret).update(`${uploadId}:${expires}`).digest('base64url')
}

/** Opens a stored URL, and its thumbnail, to whoever is given the result. Check access first. */
export function signedUrl(ctx: Context, url: string): string {
  const uploadId = uploadIdOf(url)
  if (!uploadId) return url
  const period = Math.floor(ctx.clock.now().getTime() / SIGNATURE_PERIOD_MS)
  const expires = (period + 2) * SIGNATURE_PERIOD_MS
  return `${url}?expires=${expires}&signature=${signatureOf(ctx, uploadId, expires)}`
}

const signedQuery = z.object({
  expires: z.coerce.number(),
  signature: z.string().regex(/^[\w-]{43}$/),
})

export function isSigned(ctx: Context, uploadId: string, query: unknown): boolean {
  const { data } = signedQuery.safeParse(query)
  if (!data || data.expires <= ctx.clock.now().getTime()) return false
  const expected = signatureOf(ctx, uploadId, data.expires)
  return timingSafeEqual(Buffer.from(expected), Buffer.from(data.signature))
}
