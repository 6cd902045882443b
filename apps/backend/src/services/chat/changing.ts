import { and, eq, inArray, isNotNull, lt, notExists, sql } from 'drizzle-orm'
import { hasContactDetails } from '@romp/shared'
import { transact, type Context } from '../../context'
import { only } from '../../db/rows'
import { messages, threadMembers, threads, type MessageRow } from '../../db/schema/chat'
import { reports } from '../../db/schema/reports'
import { found, notFound } from '../../errors'
import { tell } from '../../realtime/tell'
import { releaseMedia } from '../media/removal'
import { canSeePerson } from '../visibility/visibility'
import { memberOf } from './membership'
import { shownMessage } from './shown'

const RELEASE_BATCH = 200

/** Takes the thread's lock, and only then reads the sender's message. */
async function lockOwnMessage(ctx: Context, senderId: string, messageId: string) {
  const own = and(eq(messages.id, messageId), eq(messages.senderId, senderId))
  const { peerId, peerSees } = found(
    await ctx.db
      .select({
        peerId: threadMembers.peerId,
        peerSees: canSeePerson(senderId, threadMembers.peerId),
      })
      .from(messages)
      .innerJoin(threads, eq(threads.id, messages.threadId))
      .innerJoin(threadMembers, memberOf(threads.id, senderId))
      .where(own)
      .for('no key update', { of: threads }),
    'message',
  )
  return { row: only(await ctx.db.select().from(messages).where(own)), peerId, peerSees }
}

async function revise(
  ctx: Context,
  { row, peerId, peerSees }: Awaited<ReturnType<typeof lockOwnMessage>>,
  change: Partial<MessageRow>,
) {
  const { version } = only(
    await ctx.db
      .update(threads)
      .set({ version: sql`${threads.version} + 1` })
      .where(eq(threads.id, row.threadId))
      .returning(),
  )
  await ctx.db
    .update(messages)
    .set({ ...change, version })
    .where(eq(messages.id, row.id))
  const message = shownMessage(ctx, { ...row, ...change, version })
  const audience = peerSees ? [row.senderId, peerId] : [row.senderId]
  tell(ctx, audience, { type: 'message.changed', message })
  return message
}

export function editMessage(ctx: Context, senderId: string, messageId: string, body: string) {
  return transact(ctx, async (ctx) => {
    const own = await lockOwnMessage(ctx, senderId, messageId)
    if (own.row.deletedAt || !own.peerSees) throw notFound('message')
    if (own.row.body === body) return shownMessage(ctx, own.row)
    const flaggedContact = hasContactDetails(body)
    return revise(ctx, own, { body, flaggedContact, editedAt: ctx.clock.now() })
  })
}

/** Works despite a block, so it also serves an admin who removes a reported message. */
export function deleteMessage(ctx: Context, senderId: string, messageId: string) {
  return transact(ctx, async (ctx) => {
    const own = await lockOwnMessage(ctx, senderId, messageId)
    const { threadId, seq, photoUrl, deletedAt } = own.row
    if (deletedAt) return shownMessage(ctx, own.row)
    await ctx.db
      .update(threadMembers)
      .set({ unreadCount: sql`${threadMembers.unreadCount} - 1` })
      .where(and(memberOf(threadId, own.peerId), lt(threadMembers.readSeq, seq)))
    const emptied = { body: null, flaggedContact: false, deletedAt: ctx.clock.now() }
    const message = await revise(ctx, own, emptied)
    if (photoUrl) await releaseDeletedPhotos(ctx, messageId)
    return message
  })
}

/** For the purge: a person's threads go with them, and so must the photos that were sent to them. */
export async function releasePhotosSentTo(ctx: Context, userId: string): Promise<void> {
  const sent = await ctx.db
    .select({ photoUrl: messages.photoUrl })
    .from(threadMembers)
    .innerJoin(messages, eq(messages.threadId, threadMembers.threadId))
    .where(and(eq(threadMembers.userId, userId), isNotNull(messages.photoUrl)))
  const urls = sent.map(({ photoUrl }) => photoUrl)
  while (urls.length > 0) await releaseMedia(ctx, urls.splice(0, RELEASE_BATCH))
}

/** Deletes the photos of deleted messages, except those that an admin has yet to judge. */
export function releaseDeletedPhotos(ctx: Context, messageId?: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const openReport = ctx.db
      .select({ id: reports.id })
      .from(reports)
      .where(and(eq(reports.targetId, messages.id), eq(reports.state, 'open')))
    const due = await ctx.db
      .select({ id: messages.id, photoUrl: messages.photoUrl })
      .from(messages)
      .where(
        and(
          messageId ? eq(messages.id, messageId) : undefined,
          isNotNull(messages.deletedAt),
          isNotNull(messages.photoUrl),
          notExists(openReport),
        ),
      )
      .limit(RELEASE_BATCH)
      .for('no key update', { skipLocked: true })
    if (due.length === 0) return
    const ids = due.map(({ id }) => id)
    await ctx.db.update(messages).set({ photoUrl: null }).where(inArray(messages.id, ids))
    await releaseMedia(
      ctx,
      due.map(({ photoUrl }) => photoUrl),
    )
  })
}
