import { and, desc, eq, getTableColumns, lt, type SQL } from 'drizzle-orm'
import type { Context } from '../../context'
import { pageOf, type PageRequest } from '../../db/pages'
import { users } from '../../db/schema/accounts'
import { comments } from '../../db/schema/posts'
import { found } from '../../errors'
import { personColumns } from '../people/person'
import { canSeePerson } from '../visibility/visibility'
import { removeComment } from './moderation'
import { requireAuthor } from './ownership'
import { requirePostVisible } from './reading'
import { seqBound, seqOf } from './sequence'

const readComments = (ctx: Context, viewerId: string, which: SQL | undefined, limit = 1) =>
  ctx.db
    .select({ ...getTableColumns(comments), author: personColumns })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(and(which, canSeePerson(viewerId, comments.authorId)))
    .orderBy(desc(comments.seq))
    .limit(limit)

export async function getComment(ctx: Context, viewerId: string, commentId: string) {
  const comment = found(await readComments(ctx, viewerId, eq(comments.id, commentId)), 'comment')
  await requirePostVisible(ctx, viewerId, comment.postId)
  return comment
}

export async function listComments(
  ctx: Context,
  viewerId: string,
  postId: string,
  page: PageRequest,
) {
  await requirePostVisible(ctx, viewerId, postId)
  const onPage = and(eq(comments.postId, postId), lt(comments.seq, seqBound(page)))
  return pageOf(await readComments(ctx, viewerId, onPage, page.limit + 1), page, seqOf)
}

export async function addComment(
  ctx: Context,
  authorId: string,
  postId: string,
  input: { clientId: string; body: string },
) {
  await requirePostVisible(ctx, authorId, postId)
  const row = { ...input, postId, authorId, createdAt: ctx.clock.now() }
  await ctx.db.insert(comments).values(row).onConflictDoNothing()
  const written = and(eq(comments.authorId, authorId), eq(comments.clientId, input.clientId))
  return found(await readComments(ctx, authorId, written), 'post')
}

export async function updateComment(ctx: Context, userId: string, commentId: string, body: string) {
  const comment = await getComment(ctx, userId, commentId)
  requireAuthor(userId, comment)
  if (body === comment.body) return comment
  await ctx.db.update(comments).set({ body, edited: true }).where(eq(comments.id, commentId))
  return { ...comment, body, edited: true }
}

export async function deleteComment(ctx: Context, userId: string, commentId: string) {
  requireAuthor(userId, await getComment(ctx, userId, commentId))
  await removeComment(ctx, commentId)
}
