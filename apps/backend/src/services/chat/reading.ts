import { and, desc, eq, gt, isNull, lt, lte } from 'drizzle-orm'
import { z } from 'zod'
import { transact, type Context } from '../../context'
import { pageOf, readCursor, type PageRequest } from '../../db/pages'
import { only } from '../../db/rows'
import { users } from '../../db/schema/accounts'
import { messages, threadMembers } from '../../db/schema/chat'
import { found } from '../../errors'
import { tell } from '../../realtime/tell'
import { lockThread, memberOf } from './membership'
import { shownMessage } from './shown'
import { getThread } from './threads'

/** A reported message is kept with this many of those before it. */
const MESSAGES_OF_CONTEXT = 3

/** The thread is read first, so the messages are at least as new as its version says. */
export async function listMessages(
  ctx: Context,
  userId: string,
  threadId: string,
  page: PageRequest,
) {
  const thread = await getThread(ctx, userId, threadId)
  const before = page.cursor ? readCursor(page.cursor, z.int32()) : thread.lastSeq + 1
  const rows = await ctx.db
    .select()
    .from(messages)
    .where(and(eq(messages.threadId, threadId), lt(messages.seq, before)))
    .orderBy(desc(messages.seq))
    .limit(page.limit + 1)
  const shown = rows.map((row) => shownMessage(ctx, row))
  return { ...pageOf(shown, page, ({ seq }) => seq), thread }
}

/** Never moves back, so a slow device cannot make a thread unread again. */
export function markThreadRead(ctx: Context, userId: string, threadId: string, seq: number) {
  return transact(ctx, async (ctx) => {
    const { peerId, lastSeq, version } = await lockThread(ctx, userId, threadId)
    const member = only(await ctx.db.select().from(threadMembers).where(memberOf(threadId, userId)))
    const readSeq = Math.min(seq, lastSeq)
    if (readSeq <= member.readSeq) return { ...member, version }
    const stillUnread = and(
      eq(messages.threadId, threadId),
      gt(messages.seq, readSeq),
      eq(messages.senderId, peerId),
      isNull(messages.deletedAt),
    )
    const unreadCount = readSeq === lastSeq ? 0 : await ctx.db.$count(messages, stillUnread)
    await ctx.db
      .update(threadMembers)
      .set({ readSeq, unreadCount })
      .where(memberOf(threadId, userId))
    tell(ctx, [userId], { type: 'thread.read', threadId, version, readSeq, unreadCount })
    return { version, readSeq, unreadCount }
  })
}

/** A message for an admin to judge. A member may still report it after blocking its sender. */
export async function quoteMessage(ctx: Context, viewerId: string, messageId: string) {
  const { message } = found(
    await ctx.db
      .select({ message: messages })
      .from(messages)
      .innerJoin(threadMembers, memberOf(messages.threadId, viewerId))
      .where(and(eq(messages.id, messageId), isNull(messages.deletedAt))),
    'message',
  )
  const lines = await ctx.db
    .select({ name: users.displayName, body: messages.body })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(
      and(
        eq(messages.threadId, message.threadId),
        lte(messages.seq, message.seq),
        isNull(messages.deletedAt),
      ),
    )
    .orderBy(desc(messages.seq))
    .limit(MESSAGES_OF_CONTEXT + 1)
  // One line each, so that a message cannot pass part of itself off as the other person's.
  const excerpt = lines
    .reverse()
    .map(({ name, body }) => `${name}: ${body ?? '(photo)'}`.replace(/\s+/g, ' '))
    .join('\n')
  return { authorId: message.senderId, excerpt, photoUrl: message.photoUrl }
}
