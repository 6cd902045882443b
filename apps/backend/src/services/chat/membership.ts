import { and, eq, sql, type SQLWrapper } from 'drizzle-orm'
import type { Context } from '../../context'
import { threadMembers, threads } from '../../db/schema/chat'
import { found } from '../../errors'
import { canSeePerson } from '../visibility/visibility'

/** The rows of `threadMembers` that this person may use: their own, with someone they can see. */
export const usableBy = (userId: string | SQLWrapper) =>
  sql`${threadMembers.userId} = ${userId} and ${canSeePerson(userId, threadMembers.peerId)}`

export const memberOf = (threadId: string | SQLWrapper, userId: string) =>
  and(eq(threadMembers.threadId, threadId), eq(threadMembers.userId, userId))

const membership = (ctx: Context, userId: string, threadId: string) =>
  ctx.db
    .select({ peerId: threadMembers.peerId, lastSeq: threads.lastSeq, version: threads.version })
    .from(threads)
    .innerJoin(threadMembers, eq(threadMembers.threadId, threads.id))
    .where(and(eq(threads.id, threadId), usableBy(userId)))

export const requireMember = async (ctx: Context, userId: string, threadId: string) =>
  found(await membership(ctx, userId, threadId), 'chat')

/** The same, and makes the thread's writers take turns until the transaction ends. */
export const lockThread = async (ctx: Context, userId: string, threadId: string) =>
  found(await membership(ctx, userId, threadId).for('no key update', { of: threads }), 'chat')
