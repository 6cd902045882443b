import { and, eq, ne } from 'drizzle-orm'
import type { Context } from '../../context'
import { uploads } from '../../db/schema/media'
import { found, notFound } from '../../errors'
import { isListed } from '../visibility/visibility'
import { uploadIdOf } from './names'
import { isSigned } from './signing'

/** An image tag sends no token, so the URL itself must be public or carry a signature. */
export async function requireServable(ctx: Context, path: string, query: unknown): Promise<void> {
  const id = uploadIdOf(path)
  if (!id) throw notFound('file')
  const allowed = isSigned(ctx, id, query)
    ? ne(uploads.state, 'released')
    : and(eq(uploads.state, 'public'), isListed(uploads.ownerId))
  const mine = and(eq(uploads.id, id), allowed)
  found(await ctx.db.select({ id: uploads.id }).from(uploads).where(mine), 'file')
}
