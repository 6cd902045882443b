import { and, desc, eq, gt, inArray, isNotNull, isNull, type SQL } from 'drizzle-orm'
import { ACTIVE_FOR_MS } from '@romp/shared'
import { transact, type Context } from '../../context'
import { olderThan, pageOf, type PageRequest } from '../../db/pages'
import { only } from '../../db/rows'
import { users } from '../../db/schema/accounts'
import { messages, threadMembers, threads } from '../../db/schema/chat'
import { found, invalid } from '../../errors'
import { tell } from '../../realtime/tell'
import { personColumns } from '../people/person'
import { activityOf } from '../presence/activity'
import { MAX_CONTACTS, sharesActivity } from '../presence/contacts'
import { requireVisible } from '../visibility/visibility'
import { memberOf, usableBy } from './membership'
import { shownMessage } from './shown'

/** Enough to make a badge read "99+". */
const MAX_UNREAD_HIGHLIGHTS = 100
const MAX_ACTIVE_HIGHLIGHTS = 30

const INBOX_ORDER = [desc(threadMembers.listedAt), desc(threadMembers.threadId)]

async function readThreads(ctx: Context, userId: string, which: SQL | undefined, limit: number) {
  const rows = await ctx.db
    .select({
      thread: threads,
      member: threadMembers,
      peer: { ...personColumns, savedActiveAt: users.lastActiveAt },
      showsActivity: sharesActivity(userId),
      last: messages,
    })
    .from(threadMembers)
    .innerJoin(threads, eq(threads.id, threadMembers.threadId))
    .innerJoin(users, eq(users.id, threadMembers.peerId))
    .leftJoin(messages, and(eq(messages.threadId, threads.id), eq(messages.seq, threads.lastSeq)))
    .where(and(usableBy(userId), which))
    .orderBy(...INBOX_ORDER)
    .limit(limit)
  return rows.map(({ thread, member, peer, showsActivity, last }) => ({
    ...thread,
    ...member,
    memberIds: [thread.lowId, thread.highId],
    peer: {
      ...peer,
      lastActiveAt: showsActivity ? activityOf(ctx).latest(peer.id, peer.savedActiveAt) : null,
    },
    lastMessage: last && shownMessage(ctx, last),
    lastMessageAt: last?.createdAt ?? null,
  }))
}

export const getThread = async (ctx: Context, userId: string, threadId: string) =>
  found(await readThreads(ctx, userId, eq(threadMembers.threadId, threadId), 1), 'chat')

export async function listThreads(ctx: Context, userId: string, page: PageRequest) {
  const { listedAt, threadId } = threadMembers
  const listed = and(isNotNull(listedAt), olderThan(page, listedAt, threadId))
  const rows = await readThreads(ctx, userId, listed, page.limit + 1)
  return pageOf(rows, page, (row) => [row.listedAt, row.id])
}

/** Reads little of each thread, since only this node's memory can finish the choice. */
async function activeThreadIds(ctx: Context, userId: string): Promise<string[]> {
  const rows = await ctx.db
    .select({ threadId: threads.id, peerId: users.id, saved: users.lastActiveAt })
    .from(threadMembers)
    .innerJoin(threads, eq(threads.id, threadMembers.threadId))
    .innerJoin(users, eq(users.id, threadMembers.peerId))
    .where(and(eq(threadMembers.userId, userId), sharesActivity(userId)))
    .orderBy(...INBOX_ORDER)
    .limit(MAX_CONTACTS)
  const since = new Date(ctx.clock.now().getTime() - ACTIVE_FOR_MS)
  return rows
    .filter(({ peerId, saved }) => (activityOf(ctx).latest(peerId, saved) ?? since) > since)
    .map(({ threadId }) => threadId)
}

export async function listHighlights(ctx: Context, userId: string) {
  const isUnread = gt(threadMembers.unreadCount, 0)
  const unread = await readThreads(ctx, userId, isUnread, MAX_UNREAD_HIGHLIGHTS)
  const isActive = inArray(threadMembers.threadId, await activeThreadIds(ctx, userId))
  const active = await readThreads(ctx, userId, isActive, MAX_ACTIVE_HIGHLIGHTS)
  return { items: [...new Map([...unread, ...active].map((each) => [each.id, each])).values()] }
}

export async function openThread(ctx: Context, userId: string, peerId: string) {
  if (peerId === userId) throw invalid('userId', 'You cannot message yourself')
  await requireVisible(ctx, userId, peerId)
  const now = ctx.clock.now()
  const [lowId, highId] = userId < peerId ? [userId, peerId] : [peerId, userId]
  return transact(ctx, async (ctx) => {
    const { id: threadId } = only(
      await ctx.db
        .insert(threads)
        .values({ lowId, highId, createdAt: now })
        .onConflictDoUpdate({ target: [threads.lowId, threads.highId], set: { lowId } })
        .returning({ id: threads.id }),
    )
    await ctx.db
      .insert(threadMembers)
      .values([
        { threadId, userId, peerId },
        { threadId, userId: peerId, peerId: userId },
      ])
      .onConflictDoNothing()
    await ctx.db
      .update(threadMembers)
      .set({ listedAt: now })
      .where(and(memberOf(threadId, userId), isNull(threadMembers.listedAt)))
    return getThread(ctx, userId, threadId)
  })
}

/** Has everyone with this person in their Inbox read it again. */
export async function refreshInboxesShowing(ctx: Context, userId: string): Promise<void> {
  const rows = await ctx.db
    .select({ peerId: threadMembers.peerId })
    .from(threadMembers)
    .innerJoin(threads, eq(threads.id, threadMembers.threadId))
    .where(and(eq(threadMembers.userId, userId), gt(threads.lastSeq, 0)))
    .orderBy(...INBOX_ORDER)
    .limit(MAX_CONTACTS)
  for (const { peerId } of rows) tell(ctx, [peerId], { type: 'refresh' })
}
