import type { Context } from '../../context'
import type { MessageRow } from '../../db/schema/chat'
import { signedUrl } from '../media/signing'

/** A message as its thread's members get it. Only they are given a URL that opens its photo. */
export const shownMessage = (ctx: Context, row: MessageRow) => ({
  ...row,
  photoUrl: row.photoUrl && !row.deletedAt ? signedUrl(ctx, row.photoUrl) : null,
})
