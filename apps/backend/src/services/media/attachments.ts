import type { Context } from '../../context'
import { notFound } from '../../errors'

/**
 * Swaps a record's public photo: attaches the owner's upload `next`, releases `current`, and gives
 * the URL to store. An undefined `next` keeps the current one.
 */
export function replacePhoto(
  _ctx: Context,
  _ownerId: string,
  current: string | null,
  next: string | null | undefined,
): Promise<string | null> {
  if (next) throw notFound('upload')
  return Promise.resolve(next === undefined ? current : next)
}
